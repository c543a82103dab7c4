import type { MarkerText } from '@/domain/catalog/definition';

const UREA_TEXT: MarkerText = {
  about: 'A waste product of protein, made in the liver and removed by the kidneys.',
  inRange: {
    causes: 'Protein intake, fluids and the kidneys are in balance.',
    lifestyle: 'Regular drinks and moderate portions of protein help to keep it here.',
  },
  low: {
    meaning: 'A low level is seldom a problem.',
    causes: 'Eating little protein or drinking a lot lowers it. Rarely, the liver is making less.',
    adultCauses: 'It also falls in pregnancy.',
    lifestyle: 'Include some protein, such as beans, eggs or fish, at each meal.',
    warningSigns: 'a poor appetite or yellow skin',
  },
  high: {
    meaning: 'More of it is staying in the blood than usual.',
    causes:
      'Too little fluid and a high-protein diet are common reasons. Slower kidneys or bleeding in the gut also raise it.',
    lifestyle: 'Drink enough, unless a doctor has limited fluids, and skip protein supplements.',
    warningSigns: 'much less urine, swelling or ongoing vomiting',
    emergencySigns: 'black stools, vomiting blood or confusion',
  },
};

export const KIDNEY_TEXTS: Record<string, MarkerText> = {
  creatinine: {
    about: 'A waste product of muscle that the kidneys filter out.',
    inRange: {
      causes: 'The kidneys are clearing it at a usual rate. More muscle means a slightly higher level.',
      lifestyle: 'Healthy blood pressure and blood sugar protect the kidneys.',
    },
    low: {
      meaning: 'A low level seldom points to the kidneys.',
      causes: 'It usually reflects a small build or little muscle.',
      adultCauses: 'It also falls in pregnancy.',
      lifestyle: 'Enough protein and regular activity help to keep muscle.',
      warningSigns: 'growing weakness, or getting thinner without trying',
    },
    high: {
      meaning: 'The kidneys may be filtering more slowly.',
      causes:
        'Too little fluid, hard exercise, a large meat meal or creatine supplements raise it briefly. Some medicines and kidney conditions keep it up.',
      lifestyle: 'Drink enough, unless a doctor has limited fluids. Ask before using painkillers such as ibuprofen.',
      warningSigns: 'swollen ankles, much less urine or breathlessness',
    },
  },
  egfr: {
    about: 'An estimate of how much blood the kidneys filter each minute.',
    inRange: {
      causes: 'The kidneys are filtering at a usual rate. The figure drifts down slowly with age.',
      lifestyle: 'Healthy blood pressure, steady blood sugar and little salt protect the kidneys.',
    },
    low: {
      meaning: 'The kidneys appear to be filtering more slowly.',
      causes:
        'Too little fluid, illness and some medicines lower it for a while. Age, high blood pressure and high blood sugar lower it over years. A repeat test tells which.',
      lifestyle: 'Go easy on salt, and ask before using painkillers such as ibuprofen.',
      warningSigns: 'swollen ankles, much less urine or breathlessness',
    },
    high: {
      meaning: 'A high figure is rarely a concern.',
      causes: 'It is common in young people and in those with little muscle.',
      adultCauses: 'It also rises in pregnancy.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'strong thirst or frequent urination',
    },
  },
  bun: UREA_TEXT,
  urea: UREA_TEXT,
  bun_creatinine_ratio: {
    about: 'Two kidney waste products compared. It helps to explain why either is out of range.',
    inRange: {
      causes: 'The two are in their usual proportion.',
      lifestyle: 'Regular drinks and moderate portions of protein help to keep it here.',
    },
    low: {
      meaning: 'Urea is low compared with creatinine.',
      causes:
        'Eating little protein or having a lot of muscle lowers it. It means little when both results are in range.',
      lifestyle: 'Include some protein at each meal.',
      warningSigns: 'a poor appetite or swelling',
    },
    high: {
      meaning: 'Urea is high compared with creatinine.',
      causes:
        'Too little fluid is the usual reason. A high-protein diet, little muscle or bleeding in the gut also raise it.',
      lifestyle: 'Drink enough, unless a doctor has limited fluids.',
      warningSigns: 'dizziness, much less urine or dark stools',
    },
  },
  uric_acid: {
    about: 'A waste product made when the body breaks down purines, found in cells and some foods.',
    inRange: {
      causes: 'The kidneys are removing it as fast as it is made.',
      lifestyle: 'Water, vegetables and few sweet drinks help to keep it here.',
    },
    low: {
      meaning: 'A low level is seldom a problem.',
      causes: 'Gout medicine, a diet with little meat and family traits lower it.',
      lifestyle: 'No change in diet is usually needed.',
      warningSigns: 'pain in the side or frequent urination',
    },
    high: {
      meaning: 'At high levels it can form crystals in joints or kidneys.',
      causes: 'Family traits, red meat, shellfish, sweet drinks and water tablets raise it.',
      adultCauses: 'So do beer, spirits and extra weight.',
      lifestyle: 'Choose water over sweet drinks, and eat less red meat, offal and shellfish.',
      adultLifestyle: 'Drink less alcohol, especially beer.',
      warningSigns: 'a hot, swollen joint or sharp pain in the side',
    },
  },
  cystatin_c: {
    about: 'A small protein that the kidneys filter out. Unlike creatinine, it barely depends on muscle.',
    inRange: {
      causes: 'The kidneys are clearing it at a usual rate. It rises slowly with age.',
      lifestyle: 'Healthy blood pressure and blood sugar protect the kidneys.',
    },
    low: {
      meaning: 'A low level is seldom a problem.',
      causes: 'The kidneys are filtering briskly. A slow thyroid can also lower it.',
      lifestyle: 'No change in diet is needed.',
      warningSigns: 'unusual tiredness or feeling cold',
    },
    high: {
      meaning: 'The kidneys may be filtering more slowly.',
      causes: 'Age and kidney conditions raise it. So do steroid medicines, a fast thyroid and inflammation.',
      lifestyle: 'Go easy on salt, and ask before using painkillers such as ibuprofen.',
      warningSigns: 'swollen ankles or much less urine',
    },
  },
};
