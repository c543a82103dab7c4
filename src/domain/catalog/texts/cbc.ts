import type { MarkerText } from '@/domain/catalog/definition';

const RED_CELL_VARIATION_TEXT: MarkerText = {
  about: 'How much the red blood cells differ from each other in size.',
  inRange: {
    causes: 'The marrow is making cells of an even size.',
    lifestyle: 'Iron, B12 and folate from a varied diet help to keep it here.',
  },
  low: {
    meaning: 'The cells are very even in size, which is not a concern.',
    causes: 'It is a normal variation and differs between analysers.',
    lifestyle: 'Nothing needs to change.',
    warningSigns: 'unusual tiredness or paleness',
  },
  high: {
    meaning: 'The cells vary in size more than usual.',
    causes: 'It is often an early sign of low iron, B12 or folate. It also rises during recovery from anaemia.',
    lifestyle: 'Eat a varied diet with beans, greens, eggs, fish or lean meat.',
    warningSigns: 'tiredness, paleness or breathlessness',
  },
};

export const CBC_TEXTS: Record<string, MarkerText> = {
  wbc: {
    about: 'The cells that fight infection.',
    inRange: {
      causes: 'The bone marrow is making a usual number. The count moves from day to day.',
      lifestyle: 'Sleep, varied meals and vaccinations support the immune system.',
    },
    low: {
      meaning: 'There are fewer of them than usual.',
      causes:
        'A recent virus is the most common reason. Some medicines, low B12 or folate and marrow problems also lower it, and some healthy people run low.',
      lifestyle: 'Wash hands often and keep away from people who are ill.',
      warningSigns: 'mouth ulcers or repeated infections',
      emergencySigns: 'a high fever with shivering, confusion or fast breathing',
    },
    high: {
      meaning: 'The body is making more of them than usual.',
      causes: 'Infection, inflammation, stress and steroid medicines raise it. Rarely, the marrow is overproducing.',
      adultCauses: 'Smoking raises it too.',
      lifestyle: 'Rest during any illness, and repeat the test once it has passed.',
      warningSigns: 'a lasting fever, night sweats or swollen glands',
      emergencySigns: 'a high fever with shivering, confusion or fast breathing',
    },
  },
  rbc: {
    about: 'The number of cells that carry oxygen around the body.',
    inRange: {
      causes: 'The bone marrow is replacing red cells as they wear out.',
      lifestyle: 'Foods with iron, B12 and folate keep the supply going.',
    },
    low: {
      meaning: 'There are fewer red cells than usual.',
      causes:
        'Blood loss, low iron, B12 or folate, and long-term illness lower it. Haemoglobin shows how much it matters.',
      lifestyle: 'Eat beans, leafy greens, eggs, fish or lean meat.',
      warningSigns: 'breathlessness, paleness or unusual tiredness',
    },
    high: {
      meaning: 'There are more red cells than usual.',
      causes:
        'Too little fluid, high altitude or low oxygen during sleep raise it. Many small cells can be an inherited trait.',
      adultCauses: 'Smoking raises it too.',
      lifestyle: 'Keep up usual drinks, and take iron only on a doctor’s advice.',
      warningSigns: 'headaches, dizziness or itching after a bath',
    },
  },
  hemoglobin: {
    about: 'The protein in red blood cells that carries oxygen.',
    inRange: {
      causes: 'The body has the iron and vitamins that it needs to make enough.',
      lifestyle: 'Beans, leafy greens, eggs, fish and lean meat help to keep it here.',
    },
    low: {
      meaning: 'The blood carries less oxygen, which can cause tiredness.',
      causes:
        'Low iron is the most common reason, from diet or blood loss. Low B12 or folate, long-term illness and inherited traits also lower it.',
      lifestyle:
        'Eat iron-rich food with fruit or vegetables, and keep tea away from meals. Find the cause before starting iron tablets.',
      warningSigns: 'breathlessness, a racing heart or heavy bleeding',
      emergencySigns: 'chest pain, fainting or black stools',
    },
    high: {
      meaning: 'The blood is more concentrated than usual.',
      causes:
        'Too little fluid, high altitude, lung trouble or low oxygen during sleep raise it. Rarely, the marrow is overproducing.',
      adultCauses: 'Smoking and testosterone raise it too.',
      lifestyle: 'Keep up usual drinks, and take iron only on a doctor’s advice.',
      warningSigns: 'headaches, blurred sight or itching after a bath',
      emergencySigns: 'chest pain, fainting or black stools',
    },
  },
  hematocrit: {
    about: 'The share of the blood that is made up of red cells.',
    inRange: {
      causes: 'Red cells and fluid are in their usual balance.',
      lifestyle: 'Iron-rich food and regular drinks help to keep it here.',
    },
    low: {
      meaning: 'Red cells make up less of the blood than usual.',
      causes: 'It falls with haemoglobin, through low iron or vitamins, blood loss or long-term illness.',
      adultCauses: 'It also falls in pregnancy.',
      lifestyle: 'Eat beans, leafy greens, eggs, fish or lean meat.',
      warningSigns: 'breathlessness, dizziness or paleness',
    },
    high: {
      meaning: 'The blood is thicker than usual.',
      causes:
        'Too little fluid is the usual reason. High altitude, lung trouble or an overactive marrow also raise it.',
      adultCauses: 'So does smoking.',
      lifestyle: 'Keep up usual drinks, especially before a repeat test.',
      warningSigns: 'headaches, blurred sight or a painful, swollen leg',
    },
  },
  mcv: {
    about: 'The average size of the red blood cells.',
    inRange: {
      causes: 'The cells are forming with enough iron, B12 and folate.',
      lifestyle: 'A varied diet keeps those nutrients topped up.',
    },
    low: {
      meaning: 'The cells are smaller than usual.',
      causes: 'Low iron is the most common reason. An inherited trait such as thalassaemia also makes small cells.',
      lifestyle: 'Eat iron-rich food, and have ferritin checked before taking iron.',
      warningSigns: 'tiredness, breathlessness or heavy bleeding',
    },
    high: {
      meaning: 'The cells are larger than usual.',
      causes: 'Low B12 or folate, a slow thyroid, liver trouble and some medicines enlarge them.',
      adultCauses: 'Alcohol is a common reason.',
      lifestyle: 'Eat eggs, dairy or fortified food for B12, and greens for folate.',
      adultLifestyle: 'Drink less alcohol.',
      warningSigns: 'tingling in the hands or feet, a sore tongue or poor balance',
    },
  },
  mch: {
    about: 'The average amount of haemoglobin in each red blood cell.',
    inRange: {
      causes: 'Each cell carries a usual amount. It tends to follow cell size.',
      lifestyle: 'A varied diet with iron helps to keep it here.',
    },
    low: {
      meaning: 'Each cell carries less than usual.',
      causes: 'Low iron or an inherited trait such as thalassaemia is the usual reason. It is read with haemoglobin.',
      lifestyle: 'Eat beans, greens or lean meat together with food rich in vitamin C.',
      warningSigns: 'tiredness, paleness or breathlessness',
    },
    high: {
      meaning: 'Each cell carries more than usual, mostly because it is larger.',
      causes: 'Low B12 or folate, a slow thyroid and some medicines enlarge the cells.',
      adultCauses: 'So does alcohol.',
      lifestyle: 'Eat eggs, dairy or fortified food for B12, and greens for folate.',
      warningSigns: 'tingling in the hands or feet, or a sore tongue',
    },
  },
  mchc: {
    about: 'How densely haemoglobin is packed into the red cells. Its range is narrow, so small shifts stand out.',
    inRange: {
      causes: 'The cells are filled to their usual density.',
      lifestyle: 'A varied diet with iron helps to keep it here.',
    },
    low: {
      meaning: 'The cells are paler than usual.',
      causes: 'Low iron is the usual reason. A small dip with normal haemoglobin often means little.',
      lifestyle: 'Eat beans, greens or lean meat together with food rich in vitamin C.',
      warningSigns: 'tiredness, paleness or breathlessness',
    },
    high: {
      meaning: 'The cells appear more densely filled than usual.',
      causes:
        'It is often an effect of the sample, such as fat in the blood. Rarely, the cells have an inherited round shape.',
      lifestyle: 'Diet does not change it. A repeat test often settles it.',
      warningSigns: 'yellow skin or dark urine',
    },
  },
  rdw_cv: RED_CELL_VARIATION_TEXT,
  rdw_sd: RED_CELL_VARIATION_TEXT,
  platelets: {
    about: 'Tiny cells that plug cuts and start a clot.',
    inRange: {
      causes: 'The marrow is replacing them as they are used.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'With fewer of them, bleeding can take longer to stop.',
      causes:
        'Viral infections, medicines, and immune, liver or marrow trouble lower them. Clumping in the tube gives a falsely low count.',
      adultCauses: 'Alcohol lowers them too.',
      lifestyle: 'Ask before using aspirin or ibuprofen, and avoid contact sports until it has been checked.',
      warningSigns: 'easy bruising, nosebleeds or tiny red spots on the skin',
      emergencySigns: 'bleeding that will not stop, a sudden severe headache or chest pain',
    },
    high: {
      meaning: 'There are more of them than usual.',
      causes:
        'Infection, inflammation, low iron or recent surgery usually explain it. Less often, the marrow is overproducing.',
      lifestyle: 'Stay active and eat iron-rich food. Repeat the test after any illness.',
      warningSigns: 'headaches, burning hands or feet, or a painful, swollen leg',
      emergencySigns: 'bleeding that will not stop, a sudden severe headache or chest pain',
    },
  },
  mpv: {
    about: 'The average size of the platelets. Younger platelets are larger.',
    inRange: {
      causes: 'Platelets are being replaced at a usual pace.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'The platelets are smaller than usual.',
      causes: 'With a normal platelet count it seldom matters. Inflammation or slower production can lower it.',
      lifestyle: 'Diet does not change it. Read it with the platelet count.',
      warningSigns: 'easy bruising or bleeding',
    },
    high: {
      meaning: 'The platelets are larger than usual.',
      causes: 'The body may be replacing them faster, or it is a family trait. They also swell when a sample waits.',
      lifestyle: 'Diet does not change it. Read it with the platelet count.',
      warningSigns: 'easy bruising or bleeding',
    },
  },
  pdw: {
    about: 'How much the platelets differ from each other in size.',
    inRange: {
      causes: 'The platelets are of a fairly even size.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'The platelets are very even in size, which seldom matters.',
      causes: 'It is usually a normal variation and differs between analysers.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'easy bruising or bleeding',
    },
    high: {
      meaning: 'The platelets vary in size more than usual.',
      causes: 'Faster turnover, inflammation or a sample that waited can raise it. Alone it means little.',
      lifestyle: 'Diet does not change it. Read it with the platelet count.',
      warningSigns: 'easy bruising or bleeding',
    },
  },
  plateletcrit: {
    about: 'The share of the blood that is made up of platelets.',
    inRange: {
      causes: 'The number and size of the platelets are in balance.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'Platelets make up less of the blood than usual.',
      causes: 'It follows a low platelet count, as after a virus or when platelets clump in the tube.',
      lifestyle: 'Diet does not change it. Read it with the platelet count.',
      warningSigns: 'easy bruising or nosebleeds',
    },
    high: {
      meaning: 'Platelets make up more of the blood than usual.',
      causes: 'It follows a high platelet count, as with infection, inflammation or low iron.',
      lifestyle: 'Eat iron-rich food, and read it with the platelet count.',
      warningSigns: 'headaches or a painful, swollen leg',
    },
  },
  reticulocytes_pct: {
    about: 'The share of red blood cells that are newly made.',
    inRange: {
      causes: 'The marrow is replacing red cells at a steady pace.',
      lifestyle: 'Iron, B12 and folate from a varied diet keep it going.',
    },
    low: {
      meaning: 'The marrow is releasing few new red cells.',
      causes: 'Low iron, B12 or folate, kidney trouble or a recent virus can slow it.',
      lifestyle: 'Eat beans, greens, eggs, fish or lean meat.',
      warningSigns: 'paleness, breathlessness or unusual tiredness',
    },
    high: {
      meaning: 'The marrow is making red cells faster than usual.',
      causes:
        'It is expected after blood loss or treatment for anaemia. It also rises when red cells break down early.',
      lifestyle: 'Eat food with iron and folate to support the new cells.',
      warningSigns: 'yellow skin, dark urine or bleeding',
    },
  },
  platelet_large_cell_ratio: {
    about: 'The share of platelets that are large, which are mostly the young ones.',
    inRange: {
      causes: 'Young and older platelets are in their usual mix.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'There are few large platelets.',
      causes: 'It is common when the platelet count is high, and seldom matters alone.',
      lifestyle: 'Diet does not change it. Read it with the platelet count.',
      warningSigns: 'easy bruising or bleeding',
    },
    high: {
      meaning: 'There are more large platelets than usual.',
      causes: 'Faster turnover, a family trait or a sample that waited can raise it.',
      lifestyle: 'Diet does not change it. Read it with the platelet count.',
      warningSigns: 'easy bruising or bleeding',
    },
  },
};
