import type { MarkerText } from '@/domain/catalog/definition';

export const GLUCOSE_TEXTS: Record<string, MarkerText> = {
  glucose_fasting: {
    about: 'The sugar in the blood after a night without food.',
    inRange: {
      causes: 'Insulin is keeping sugar steady overnight.',
      lifestyle: 'Whole grains, vegetables and daily movement help to keep it here.',
    },
    low: {
      meaning: 'There was less sugar than the body usually keeps ready.',
      causes:
        'A long fast, hard exercise or diabetes medicine can lower it. A sample that waited too long also reads low.',
      adultCauses: 'So can a test after drinking alcohol.',
      lifestyle: 'Eat regular meals. Shakiness or sweating calls for a sugary drink at once, then a snack.',
      warningSigns: 'shakiness or sweating, or if diabetes medicine is being taken',
      emergencySigns: 'confusion, fainting, or vomiting with deep, fast breathing',
    },
    high: {
      meaning: 'More sugar is staying in the blood than usual.',
      causes:
        'Often the body responds less to insulin, or makes too little. Illness, steroid medicines or eating before the test also raise it.',
      lifestyle: 'Swap sweet drinks for water and walk for ten minutes after meals.',
      adultLifestyle: 'Losing a little weight helps if there is some to lose.',
      warningSigns: 'strong thirst, frequent urination or blurred sight',
      emergencySigns: 'confusion, fainting, or vomiting with deep, fast breathing',
    },
  },
  glucose_random: {
    about: 'The sugar in the blood at the moment of the test. It depends on the last meal.',
    inRange: {
      causes: 'The body is moving sugar from the blood into its cells as it should.',
      lifestyle: 'Regular meals with fibre and few sweet drinks keep it steady.',
    },
    low: {
      meaning: 'There was less sugar than the body usually keeps ready.',
      causes:
        'A missed meal, hard exercise or diabetes medicine can lower it. A sample that waited too long also reads low.',
      lifestyle: 'Eat regular meals. Shakiness or sweating calls for a sugary drink at once, then a snack.',
      warningSigns: 'shakiness or sweating, or if diabetes medicine is being taken',
      emergencySigns: 'confusion, fainting, or vomiting with deep, fast breathing',
    },
    high: {
      meaning: 'There was more sugar in the blood than expected.',
      causes:
        'A recent meal, stress, illness or steroid medicines raise it. A fasting test or HbA1c shows whether it stays high.',
      lifestyle: 'Swap sweet drinks for water and walk for ten minutes after meals.',
      warningSigns: 'strong thirst, frequent urination or blurred sight',
      emergencySigns: 'confusion, fainting, or vomiting with deep, fast breathing',
    },
  },
  glucose_postprandial: {
    about: 'The sugar in the blood about two hours after eating.',
    inRange: {
      causes: 'Insulin cleared the sugar from the meal in good time.',
      lifestyle: 'Meals with vegetables, beans and whole grains keep the rise gentle.',
    },
    low: {
      meaning: 'Sugar fell further than usual after the meal.',
      causes: 'A small meal, exercise or diabetes medicine can cause it. Some people dip after very sweet food.',
      lifestyle: 'Try smaller, regular meals with protein and fibre. Shakiness calls for a sugary drink at once.',
      warningSigns: 'shakiness or sweating after meals',
      emergencySigns: 'confusion, fainting, or vomiting with deep, fast breathing',
    },
    high: {
      meaning: 'Sugar was slow to come down after the meal.',
      causes: 'A large or sweet meal raises it. It also stays up when the body responds less to insulin.',
      lifestyle: 'Take smaller portions of rice, bread and sweets, and walk after eating.',
      warningSigns: 'strong thirst, frequent urination or blurred sight',
      emergencySigns: 'confusion, fainting, or vomiting with deep, fast breathing',
    },
  },
  glucose_2h: {
    about: 'The sugar left in the blood two hours after a measured sugary drink.',
    inRange: {
      causes: 'The body cleared the drink in good time.',
      lifestyle: 'Daily activity keeps the muscles good at taking up sugar.',
    },
    low: {
      meaning: 'Sugar fell further than usual after the drink.',
      causes: 'The body sometimes releases more insulin than the drink needed, especially after stomach surgery.',
      lifestyle: 'Eat regular meals with protein and fibre, and avoid sweet drinks on an empty stomach.',
      warningSigns: 'shakiness or sweating after meals',
      emergencySigns: 'confusion, fainting, or vomiting with deep, fast breathing',
    },
    high: {
      meaning: 'The body was slow to clear the sugar.',
      causes: 'Usually the body responds less to insulin. Recent illness and steroid medicines also raise it.',
      adultCauses: 'Pregnancy has its own limits.',
      lifestyle: 'Cut back on sweet drinks and white starches, and be active every day.',
      adultLifestyle: 'Losing a little weight helps if there is some to lose.',
      warningSigns: 'strong thirst, frequent urination or blurred sight',
      emergencySigns: 'confusion, fainting, or vomiting with deep, fast breathing',
    },
  },
  hba1c: {
    about: 'A picture of the average blood sugar over the last two to three months.',
    inRange: {
      causes: 'Blood sugar has been steady over recent months. One meal does not change it.',
      lifestyle: 'Daily movement, fibre and few sweet drinks help to keep it here.',
    },
    low: {
      meaning: 'The average appears lower than usual.',
      causes:
        'Blood loss, some kinds of anaemia or a transfusion make it read low. Diabetes medicine can truly lower it.',
      lifestyle: 'Eat regular meals. There is no need to eat more sugar.',
      warningSigns: 'shaky or sweaty spells, or unusual tiredness',
    },
    high: {
      meaning: 'Blood sugar has been running high.',
      causes: 'Usually the body responds less to insulin, or makes too little. Low iron can nudge the reading up.',
      lifestyle:
        'Swap sweet drinks for water, choose whole grains and walk after meals. Changes take about three months to show.',
      adultLifestyle: 'Losing a little weight helps if there is some to lose.',
      warningSigns: 'strong thirst, frequent urination, blurred sight or slow-healing sores',
    },
  },
  glucose_average: {
    about: 'HbA1c expressed as an everyday blood sugar figure. It is calculated, not measured.',
    inRange: {
      causes: 'It follows HbA1c, so blood sugar has been steady over recent months.',
      lifestyle: 'Regular meals and daily movement help to keep it here.',
    },
    low: {
      meaning: 'The calculated average is low.',
      causes:
        'Anything that lowers HbA1c lowers it, including blood loss, some kinds of anaemia and diabetes medicine.',
      lifestyle: 'Eat regular meals, and read it together with HbA1c.',
      warningSigns: 'shaky or sweaty spells',
    },
    high: {
      meaning: 'Blood sugar has been running high on average.',
      causes: 'It rises with HbA1c, usually because the body responds less to insulin.',
      lifestyle: 'Cut back on sweet drinks and walk after meals.',
      warningSigns: 'strong thirst, frequent urination or blurred sight',
    },
  },
  fructosamine: {
    about: 'A picture of the average blood sugar over the last two to three weeks.',
    inRange: {
      causes: 'Blood sugar has been steady in recent weeks.',
      lifestyle: 'Regular meals with fibre and daily movement help to keep it here.',
    },
    low: {
      meaning: 'The recent average appears low.',
      causes: 'Low blood protein or a fast thyroid makes it read low, whatever the blood sugar.',
      lifestyle: 'Eat regular meals with enough protein.',
      warningSigns: 'shaky spells or swollen ankles',
    },
    high: {
      meaning: 'Blood sugar has probably been high in recent weeks.',
      causes: 'It rises when the body handles sugar less well, and during illness or steroid treatment.',
      lifestyle: 'Cut back on sweet drinks and walk after meals. Changes show within weeks.',
      warningSigns: 'strong thirst or frequent urination',
    },
  },
  insulin_fasting: {
    about: 'The hormone that moves sugar from the blood into cells, usually measured before breakfast.',
    inRange: {
      causes: 'The pancreas needs only a usual amount to manage sugar. It is read together with glucose.',
      lifestyle: 'Exercise and good sleep keep the body responsive to insulin.',
    },
    low: {
      meaning: 'There is little insulin in the blood.',
      causes:
        'With normal glucose, the body simply needs little. With high glucose, the pancreas may be making too little.',
      lifestyle: 'Nothing needs to change if glucose is in range.',
      warningSigns: 'strong thirst, or getting thinner without trying',
    },
    high: {
      meaning: 'The pancreas is making extra insulin.',
      causes: 'Usually the body is responding less to it. Eating before the test also raises it, and so does puberty.',
      lifestyle: 'Be active every day and cut back on sweet drinks and snacks.',
      adultLifestyle: 'Losing weight around the waist helps.',
      warningSigns: 'shaky spells or dark, velvety patches of skin',
    },
  },
  homa_ir: {
    about: 'A score from fasting glucose and insulin that estimates how well the body responds to insulin.',
    inRange: {
      causes: 'A modest amount of insulin is enough to keep sugar steady.',
      lifestyle: 'Exercise and good sleep help to keep it here.',
    },
    low: {
      meaning: 'The body needs little insulin.',
      causes: 'This is common in active people. The score is unreliable when the pancreas makes little insulin.',
      lifestyle: 'Nothing needs to change if glucose is in range.',
      warningSigns: 'strong thirst or frequent urination',
    },
    high: {
      meaning: 'The body needs extra insulin to keep sugar steady.',
      causes: 'Little exercise, poor sleep, family history and puberty raise it, as does eating before the test.',
      adultCauses: 'Extra weight around the waist is a common reason.',
      lifestyle: 'Mix walking with some strength exercise, and cut back on sweet drinks.',
      warningSigns: 'strong thirst or dark, velvety patches of skin',
    },
  },
  c_peptide: {
    about: 'A by-product of insulin that shows how much the pancreas is making itself.',
    inRange: {
      causes: 'The pancreas is making a usual amount of insulin. It is read together with glucose.',
      lifestyle: 'Daily activity and few sweet drinks ease the work of the pancreas.',
    },
    low: {
      meaning: 'The pancreas was releasing little insulin.',
      causes: 'A long fast or low blood sugar lowers it. With high glucose, the pancreas may be making too little.',
      lifestyle: 'Food cannot raise it lastingly. Keep to any diabetes treatment as prescribed.',
      warningSigns: 'strong thirst, or getting thinner without trying',
    },
    high: {
      meaning: 'The pancreas was releasing extra insulin.',
      causes: 'A recent meal or a weaker response to insulin raises it. Slower kidneys also clear less of it.',
      lifestyle: 'Be active every day and choose whole grains over sweets.',
      warningSigns: 'shaky or sweaty spells',
    },
  },
};
