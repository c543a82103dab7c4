import type { MarkerText } from '@/domain/catalog/definition';

export const ELECTROLYTES_TEXTS: Record<string, MarkerText> = {
  sodium: {
    about: 'The salt that controls how much water the body holds.',
    inRange: {
      causes: 'Thirst and the kidneys are keeping salt and water in balance.',
      lifestyle: 'Drinking to thirst is usually enough.',
    },
    low: {
      meaning: 'There is too much water for the amount of salt.',
      causes:
        'Water tablets and other medicines, vomiting, diarrhoea or drinking a great deal lower it. So can heart, kidney or hormone trouble.',
      lifestyle: 'Do not force extra water or add salt without advice. List all medicines for the doctor.',
      warningSigns: 'headache, nausea or unsteadiness',
      emergencySigns: 'confusion, unusual drowsiness or a seizure',
    },
    high: {
      meaning: 'There is too little water for the amount of salt.',
      causes: 'Drinking too little, fever, diarrhoea or passing a lot of urine raises it.',
      lifestyle: 'Drink regularly through the day, unless a doctor has limited fluids.',
      warningSigns: 'strong thirst or very little urine',
      emergencySigns: 'confusion, unusual drowsiness or a seizure',
    },
  },
  potassium: {
    about: 'A mineral that keeps the heartbeat, nerves and muscles steady.',
    inRange: {
      causes: 'The kidneys are matching what is lost to what is eaten.',
      lifestyle: 'Fruit, vegetables and beans supply plenty.',
    },
    low: {
      meaning: 'A low level can weaken muscles and unsettle the heartbeat.',
      causes: 'Vomiting, diarrhoea, water tablets and laxatives are the usual reasons.',
      lifestyle: 'Eat bananas, potatoes, beans and greens. Take potassium tablets only if prescribed.',
      warningSigns: 'cramps, weakness or ongoing vomiting',
      emergencySigns: 'an uneven heartbeat, chest pain or severe weakness',
    },
    high: {
      meaning: 'A high level can unsettle the heartbeat.',
      causes:
        'Cells damaged during the blood draw often give a falsely high result. Slower kidneys and some blood pressure medicines truly raise it.',
      lifestyle: 'Avoid salt substitutes and potassium supplements until it has been rechecked.',
      warningSigns: 'weak muscles, nausea or much less urine',
      emergencySigns: 'an uneven heartbeat, chest pain or severe weakness',
    },
  },
  chloride: {
    about:
      'A salt that works with sodium to balance fluid and acidity. Its range is narrow, so small shifts stand out.',
    inRange: {
      causes: 'Fluid and acidity are in their usual balance.',
      lifestyle: 'Drinking to thirst is usually enough.',
    },
    low: {
      meaning: 'There is less of it than usual.',
      causes: 'Vomiting, heavy sweating and water tablets lower it. It usually follows sodium.',
      lifestyle: 'Replace fluids after vomiting, for example with a rehydration drink.',
      warningSigns: 'ongoing vomiting or weakness',
    },
    high: {
      meaning: 'There is more of it than usual.',
      causes: 'Too little fluid or diarrhoea is the usual reason. The kidneys can also hold on to it.',
      lifestyle: 'Keep up usual drinks and go easy on salt.',
      warningSigns: 'ongoing diarrhoea or fast breathing',
    },
  },
  bicarbonate: {
    about: 'The buffer that keeps the blood from becoming too acidic.',
    inRange: {
      causes: 'The lungs and kidneys are keeping acidity steady.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'The blood may be more acidic than usual.',
      causes: 'A sample that waited reads low. Diarrhoea, slower kidneys or very high blood sugar truly lower it.',
      lifestyle: 'Keep up usual drinks. Do not take baking soda to correct it.',
      warningSigns: 'ongoing diarrhoea, vomiting or marked tiredness',
      emergencySigns: 'deep, fast breathing, confusion or unusual drowsiness',
    },
    high: {
      meaning: 'The blood holds more buffer than usual.',
      causes: 'Vomiting, water tablets, many antacids or long-term lung trouble raise it.',
      lifestyle: 'Go easy on antacids, and list all medicines for the doctor.',
      warningSigns: 'cramps, ongoing vomiting or breathlessness',
      emergencySigns: 'deep, fast breathing, confusion or unusual drowsiness',
    },
  },
  anion_gap: {
    about: 'A figure calculated from the blood’s salts that can reveal extra acid.',
    inRange: {
      causes: 'The measured salts balance as expected.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low figure seldom matters.',
      causes: 'Low albumin or the laboratory’s method usually explains it. Rarely, extra antibodies lower it.',
      lifestyle: 'Diet does not need to change. A repeat test often settles it.',
      warningSigns: 'swelling or bone pain',
    },
    high: {
      meaning: 'There may be extra acid in the blood.',
      causes:
        'Fasting, hard exercise or a sample that waited raises it a little. Slower kidneys, very high blood sugar or serious illness raise it more.',
      lifestyle: 'Avoid long fasts and keep up usual drinks.',
      warningSigns: 'vomiting or strong thirst',
      emergencySigns: 'deep, fast breathing or confusion',
    },
  },
  calcium: {
    about: 'A mineral for bones, nerves and muscles. About half of it travels bound to albumin.',
    inRange: {
      causes: 'Hormones are holding it steady. It does not show how strong the bones are.',
      lifestyle: 'Dairy, fortified drinks, tofu and greens supply it.',
    },
    low: {
      meaning: 'There is less in the blood than usual.',
      causes:
        'Low albumin often makes it read low. Low vitamin D or magnesium, and kidney or parathyroid trouble, truly lower it.',
      lifestyle: 'Eat calcium-rich food and get enough vitamin D.',
      warningSigns: 'tingling around the mouth or muscle cramps',
      emergencySigns: 'confusion, muscle spasms, a seizure or an uneven heartbeat',
    },
    high: {
      meaning: 'There is more in the blood than usual.',
      causes:
        'Too little fluid, supplements, some water tablets or an overactive parathyroid gland raise it. A lasting rise needs its cause found.',
      lifestyle: 'Keep up usual drinks, and review calcium, vitamin D and antacids with a doctor.',
      warningSigns: 'strong thirst, constipation or bone pain',
      emergencySigns: 'confusion, muscle spasms, a seizure or an uneven heartbeat',
    },
  },
  calcium_adjusted: {
    about: 'Blood calcium, corrected for the amount of albumin that carries it.',
    inRange: {
      causes: 'Hormones are holding it steady. It does not show how strong the bones are.',
      lifestyle: 'Dairy, fortified drinks, tofu and greens supply it.',
    },
    low: {
      meaning: 'Calcium is low even after allowing for albumin.',
      causes: 'Low vitamin D or magnesium, and kidney or parathyroid trouble, lower it.',
      lifestyle: 'Eat calcium-rich food and get enough vitamin D.',
      warningSigns: 'tingling around the mouth or muscle cramps',
      emergencySigns: 'confusion, muscle spasms, a seizure or an uneven heartbeat',
    },
    high: {
      meaning: 'Calcium is high even after allowing for albumin.',
      causes:
        'Supplements, some water tablets or an overactive parathyroid gland raise it. A lasting rise needs its cause found.',
      lifestyle: 'Keep up usual drinks, and review calcium, vitamin D and antacids with a doctor.',
      warningSigns: 'strong thirst, constipation or bone pain',
      emergencySigns: 'confusion, muscle spasms, a seizure or an uneven heartbeat',
    },
  },
  calcium_ionized: {
    about: 'The free, active part of the calcium in the blood.',
    inRange: {
      causes: 'Parathyroid hormone and vitamin D are holding it steady.',
      lifestyle: 'Dairy, fortified drinks, tofu and greens supply calcium.',
    },
    low: {
      meaning: 'Nerves and muscles have less calcium to work with.',
      causes: 'Low vitamin D or magnesium, parathyroid trouble or fast breathing during the test lowers it.',
      lifestyle: 'Eat calcium-rich food and get enough vitamin D.',
      warningSigns: 'tingling around the mouth or muscle cramps',
      emergencySigns: 'confusion, muscle spasms, a seizure or an uneven heartbeat',
    },
    high: {
      meaning: 'There is more active calcium than usual.',
      causes: 'An overactive parathyroid gland or too much vitamin D raises it. So can a delay in testing the sample.',
      lifestyle: 'Keep up usual drinks, and review supplements with a doctor.',
      warningSigns: 'strong thirst, constipation or bone pain',
      emergencySigns: 'confusion, muscle spasms, a seizure or an uneven heartbeat',
    },
  },
  phosphate: {
    about: 'A mineral that builds bone with calcium and helps cells store energy.',
    inRange: {
      causes: 'The kidneys are removing what is not needed. Children have higher levels.',
      lifestyle: 'A varied diet supplies enough.',
    },
    low: {
      meaning: 'There is less in the blood than usual.',
      causes: 'A recent starchy meal, low vitamin D, antacids or an overactive parathyroid gland lowers it.',
      adultCauses: 'So does heavy use of alcohol.',
      lifestyle: 'Eat dairy, beans, fish and whole grains.',
      warningSigns: 'muscle weakness or bone pain',
    },
    high: {
      meaning: 'There is more in the blood than usual.',
      causes:
        'Slower kidneys, too much vitamin D or a sample that waited raises it. It is naturally higher during growth.',
      lifestyle: 'Cut back on cola and processed food with phosphate additives.',
      warningSigns: 'cramps, itching or much less urine',
    },
  },
  magnesium: {
    about: 'A mineral that muscles, nerves and the heartbeat depend on.',
    inRange: {
      causes: 'Intake and loss through the kidneys are in balance.',
      lifestyle: 'Beans, seeds, greens and whole grains supply it.',
    },
    low: {
      meaning: 'A low level can cause cramps and unsettle the heartbeat.',
      causes: 'Diarrhoea, water tablets and long use of medicines for stomach acid lower it.',
      adultCauses: 'So does alcohol.',
      lifestyle: 'Eat more beans, seeds, greens and whole grains.',
      warningSigns: 'cramps, trembling or weakness',
      emergencySigns: 'an uneven heartbeat, a seizure or unusual drowsiness',
    },
    high: {
      meaning: 'There is more in the blood than usual.',
      causes: 'Supplements, laxatives or antacids with magnesium raise it, mostly when the kidneys are slow.',
      lifestyle: 'Check those products for magnesium, and review them with a doctor.',
      warningSigns: 'nausea, flushing or weakness',
      emergencySigns: 'an uneven heartbeat, a seizure or unusual drowsiness',
    },
  },
};
