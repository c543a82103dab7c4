import type { MarkerText } from '@/domain/catalog/definition';

const IMMATURE_GRANULOCYTE_TEXT: MarkerText = {
  about: 'Young white cells that have left the bone marrow early.',
  inRange: {
    causes: 'Few or none are in the blood, as expected.',
    lifestyle: 'No special diet is needed.',
  },
  low: {
    meaning: 'Having none is normal.',
    causes: 'These cells usually stay in the marrow until they are mature.',
    lifestyle: 'Nothing needs to change.',
    warningSigns: 'a fever',
  },
  high: {
    meaning: 'The marrow is sending out white cells quickly.',
    causes: 'Infection, inflammation and steroid medicines are the usual reasons. Rarely, it is a marrow problem.',
    adultCauses: 'It also rises in pregnancy.',
    lifestyle: 'Rest during any illness, and repeat the test once it has passed.',
    warningSigns: 'fever, night sweats or easy bruising',
  },
};

export const DIFFERENTIAL_TEXTS: Record<string, MarkerText> = {
  neutrophils_pct: {
    about: 'The share of white cells that fight bacteria. The count tells more than the percentage.',
    inRange: {
      causes: 'They make up their usual part of the white cells.',
      lifestyle: 'Sleep and varied meals support the immune system.',
    },
    low: {
      meaning: 'They make up a smaller part than usual.',
      causes: 'A virus often raises lymphocytes, which lowers this share. It is naturally lower in young children.',
      lifestyle: 'Wash hands often, and repeat the test after any illness.',
      warningSigns: 'fever, mouth ulcers or repeated infections',
    },
    high: {
      meaning: 'They make up a larger part than usual.',
      causes: 'Bacterial infection, stress, hard exercise and steroid medicines raise it.',
      lifestyle: 'Rest during any illness, and repeat the test once it has passed.',
      warningSigns: 'fever or pain that is getting worse',
    },
  },
  lymphocytes_pct: {
    about: 'The share of white cells that fight viruses and make antibodies. The count tells more than the percentage.',
    inRange: {
      causes: 'They make up their usual part of the white cells.',
      lifestyle: 'Sleep and vaccinations support these cells.',
    },
    low: {
      meaning: 'They make up a smaller part than usual.',
      causes: 'Often neutrophils have risen, with infection, stress or steroid medicines.',
      lifestyle: 'Rest and eat well, and repeat the test after any illness.',
      warningSigns: 'fever or repeated infections',
    },
    high: {
      meaning: 'They make up a larger part than usual.',
      causes: 'A recent virus is the usual reason. It is naturally higher in young children.',
      lifestyle: 'Rest during any illness, and repeat the test some weeks later.',
      warningSigns: 'swollen glands, night sweats or a lasting fever',
    },
  },
  monocytes_pct: {
    about: 'The share of white cells that clear away germs and damaged tissue.',
    inRange: {
      causes: 'They make up their usual small part of the white cells.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low share seldom matters alone.',
      causes: 'Stress, steroid medicines or a rise in other white cells lowers it.',
      lifestyle: 'Nothing needs to change if the other counts are in range.',
      warningSigns: 'repeated infections',
    },
    high: {
      meaning: 'They make up a larger part than usual.',
      causes: 'It is common while recovering from an infection, and with lasting inflammation.',
      lifestyle: 'Allow time to recover, then repeat the test.',
      warningSigns: 'a lasting fever or night sweats',
    },
  },
  eosinophils_pct: {
    about: 'The share of white cells that react to allergies and parasites.',
    inRange: {
      causes: 'There is no sign here of an active allergic reaction.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low share is not a concern.',
      causes: 'Healthy people can have almost none. Stress and steroid medicines lower it.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'a fever',
    },
    high: {
      meaning: 'They make up a larger part than usual.',
      causes: 'Hay fever, asthma and eczema are common reasons. Worms and reactions to medicines also raise it.',
      lifestyle: 'Avoid known allergy triggers, and note any travel or new medicine.',
      warningSigns: 'wheezing, a rash or lasting diarrhoea',
    },
  },
  basophils_pct: {
    about: 'The share of white cells that release histamine. They are the rarest kind.',
    inRange: {
      causes: 'They make up their usual tiny part of the white cells.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low share is not a concern.',
      causes: 'Healthy people often have none in a sample.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'hives or a racing heart',
    },
    high: {
      meaning: 'They make up a larger part than usual.',
      causes: 'Allergy, inflammation or a slow thyroid can raise it. So few are counted that the figure jumps about.',
      lifestyle: 'Avoid known allergy triggers. A repeat test often settles it.',
      warningSigns: 'lasting itching or night sweats',
    },
  },
  granulocytes_pct: {
    about: 'The share of white cells that respond first to infection, mostly neutrophils.',
    inRange: {
      causes: 'They make up their usual part of the white cells.',
      lifestyle: 'Sleep and varied meals support the immune system.',
    },
    low: {
      meaning: 'They make up a smaller part than usual.',
      causes: 'A recent virus is the usual reason. The count tells more than the percentage.',
      lifestyle: 'Wash hands often, and repeat the test after any illness.',
      warningSigns: 'fever or repeated infections',
    },
    high: {
      meaning: 'They make up a larger part than usual.',
      causes: 'Bacterial infection, stress and steroid medicines raise it.',
      lifestyle: 'Rest during any illness, and repeat the test once it has passed.',
      warningSigns: 'fever or pain that is getting worse',
    },
  },
  immature_granulocytes_pct: IMMATURE_GRANULOCYTE_TEXT,
  immature_granulocytes_abs: IMMATURE_GRANULOCYTE_TEXT,
  neutrophils_abs: {
    about: 'The number of white cells that fight bacteria.',
    inRange: {
      causes: 'There are enough to deal with everyday germs.',
      lifestyle: 'Sleep and varied meals support the immune system.',
    },
    low: {
      meaning: 'With fewer of them, infections can take hold more easily.',
      causes:
        'Viruses, some medicines, chemotherapy and low B12 lower it. Many healthy people of African or Middle Eastern descent run lower.',
      lifestyle: 'Wash hands often, cook food thoroughly and keep away from people who are ill.',
      warningSigns: 'a sore throat, mouth ulcers or repeated infections',
      emergencySigns: 'a fever of 38 °C or more, or shivering',
    },
    high: {
      meaning: 'The body is responding to something.',
      causes: 'Bacterial infection, injury, stress and steroid medicines raise it.',
      adultCauses: 'So does smoking.',
      lifestyle: 'Rest during any illness, and repeat the test once it has passed.',
      warningSigns: 'fever or pain that is getting worse',
    },
  },
  lymphocytes_abs: {
    about: 'The number of white cells that fight viruses and make antibodies.',
    inRange: {
      causes: 'The immune system has a usual supply. Young children have many more.',
      lifestyle: 'Sleep and vaccinations support these cells.',
    },
    low: {
      meaning: 'There are fewer of them than usual.',
      causes:
        'A recent infection, stress or steroid medicines often lower it briefly. Poor nutrition or an immune condition can keep it low.',
      lifestyle: 'Eat enough protein, sleep well and repeat the test after any illness.',
      warningSigns: 'repeated or unusual infections',
    },
    high: {
      meaning: 'There are more of them than usual.',
      causes: 'A viral infection is the usual reason. A count that stays high for months needs a closer look.',
      lifestyle: 'Rest during any illness, and repeat the test some weeks later.',
      warningSigns: 'swollen glands, night sweats or a lasting fever',
    },
  },
  monocytes_abs: {
    about: 'The number of white cells that clear away germs and damaged tissue.',
    inRange: {
      causes: 'The marrow is making a usual number.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low count seldom matters alone.',
      causes: 'Steroid medicines, a sudden infection or treatment that slows the marrow can lower it.',
      lifestyle: 'Nothing needs to change if the other counts are in range.',
      warningSigns: 'repeated infections',
    },
    high: {
      meaning: 'There are more of them than usual.',
      causes:
        'Recovery from infection and lasting inflammation are common reasons. A count that stays high for months needs a closer look.',
      lifestyle: 'Allow time to recover, then repeat the test.',
      warningSigns: 'a lasting fever or night sweats',
    },
  },
  eosinophils_abs: {
    about: 'The number of white cells that react to allergies and parasites.',
    inRange: {
      causes: 'There is no sign here of an active allergic reaction.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low count is not a concern.',
      causes: 'Healthy people can have almost none. Stress and steroid medicines lower it.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'a fever',
    },
    high: {
      meaning: 'There are more of them than usual.',
      causes: 'Hay fever, asthma and eczema are common reasons. Worms and reactions to medicines also raise it.',
      lifestyle: 'Avoid known allergy triggers, and note any travel or new medicine.',
      warningSigns: 'wheezing, a spreading rash or lasting diarrhoea',
    },
  },
  basophils_abs: {
    about: 'The number of white cells that release histamine. They are the rarest kind.',
    inRange: {
      causes: 'Only a few are present, as expected.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low count is not a concern.',
      causes: 'Healthy people often have none in a sample.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'hives or a racing heart',
    },
    high: {
      meaning: 'There are more of them than usual.',
      causes: 'Allergy, inflammation or a slow thyroid can raise it. Rarely, a lasting rise comes from the marrow.',
      lifestyle: 'Avoid known allergy triggers, and repeat the test.',
      warningSigns: 'lasting itching, night sweats or fullness under the left ribs',
    },
  },
  granulocytes_abs: {
    about: 'The number of white cells that respond first to infection, mostly neutrophils.',
    inRange: {
      causes: 'There are enough to deal with everyday germs.',
      lifestyle: 'Sleep and varied meals support the immune system.',
    },
    low: {
      meaning: 'With fewer of them, infections can take hold more easily.',
      causes: 'Viruses, some medicines and low B12 lower it. Some healthy people run low.',
      lifestyle: 'Wash hands often and keep away from people who are ill.',
      warningSigns: 'a sore throat or mouth ulcers',
      emergencySigns: 'a fever of 38 °C or more, or shivering',
    },
    high: {
      meaning: 'The body is responding to something.',
      causes: 'Bacterial infection, injury, stress and steroid medicines raise it.',
      lifestyle: 'Rest during any illness, and repeat the test once it has passed.',
      warningSigns: 'fever or pain that is getting worse',
    },
  },
};
