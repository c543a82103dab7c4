import type { MarkerText } from '@/domain/catalog/definition';

export const HORMONES_TEXTS: Record<string, MarkerText> = {
  testosterone: {
    about: 'A sex hormone that supports muscle, bone and energy. Levels depend on sex and age.',
    inRange: {
      causes: 'The body is making a usual amount. It is highest in the morning.',
      lifestyle: 'Good sleep and regular exercise support it.',
    },
    low: {
      meaning: 'There is less of it than usual.',
      causes:
        'An afternoon test, illness, poor sleep and some medicines lower it. Sometimes the glands make too little.',
      adultCauses: 'It also falls with age and extra weight.',
      lifestyle: 'Sleep well, stay active and repeat the test early in the morning. Avoid hormone boosters.',
      warningSigns: 'lasting tiredness, headaches or changes in sight',
    },
    high: {
      meaning: 'There is more of it than usual.',
      causes: 'Hormone medicines or supplements raise it. The ovaries, testes or adrenal glands can also make extra.',
      lifestyle: 'Check gels and supplements for hormones, and list them for the doctor.',
      warningSigns: 'fast-growing body hair, severe acne or a changing voice',
    },
  },
  testosterone_free: {
    about: 'The small part of testosterone that is not bound to proteins and is ready to act.',
    inRange: {
      causes: 'Testosterone and its carrier protein are in balance.',
      lifestyle: 'Good sleep and regular exercise support it.',
    },
    low: {
      meaning: 'Less of the hormone is available to the body.',
      causes: 'Total testosterone is low, or its carrier, SHBG, is high. Illness and an afternoon test lower it too.',
      lifestyle: 'Sleep well, stay active and repeat the test early in the morning.',
      warningSigns: 'lasting tiredness or loss of strength',
    },
    high: {
      meaning: 'More of the hormone is available to the body.',
      causes: 'Total testosterone is high, or SHBG is low. Hormone medicines also raise it.',
      lifestyle: 'Check supplements for hormones, and be active every day.',
      warningSigns: 'fast-growing body hair, severe acne or a changing voice',
    },
  },
  shbg: {
    about: 'A protein that carries sex hormones and controls how much of them is active.',
    inRange: {
      causes: 'The liver is making a usual amount.',
      lifestyle: 'Regular meals and activity help to keep it here.',
    },
    low: {
      meaning: 'More of the sex hormones are left active.',
      causes: 'A weaker response to insulin, a slow thyroid and steroid medicines lower it.',
      adultCauses: 'So does extra weight.',
      lifestyle: 'Be active every day and cut back on sweet drinks.',
      warningSigns: 'severe acne, extra body hair or strong thirst',
    },
    high: {
      meaning: 'Less of the sex hormones is left active.',
      causes: 'A fast thyroid, liver trouble or eating too little raises it.',
      adultCauses: 'So do age, pregnancy and the contraceptive pill.',
      lifestyle: 'Eat regular meals with enough protein.',
      warningSigns: 'a racing heart or lasting tiredness',
    },
  },
  estradiol: {
    about: 'The main oestrogen. It matters for bones and for the reproductive system.',
    inRange: {
      causes: 'It fits the range given. Levels vary widely with age, sex and the day of the monthly cycle.',
      lifestyle: 'Regular meals and exercise support hormones and bones.',
    },
    low: {
      meaning: 'There is less of it than the range given.',
      causes: 'It is low before puberty and early in the cycle. Very hard training or eating too little lowers it.',
      adultCauses: 'It is naturally low after the menopause.',
      lifestyle: 'Eat enough, and look after the bones with calcium and exercise.',
      warningSigns: 'missed periods or bone pain',
    },
    high: {
      meaning: 'There is more of it than the range given.',
      causes: 'It peaks in the middle of the cycle. Hormone medicines and liver trouble raise it.',
      adultCauses: 'So do pregnancy and extra weight.',
      lifestyle: 'Note any hormone medicines and, if it applies, the day of the cycle.',
      warningSigns: 'unusual bleeding, pelvic pain or breast changes',
    },
  },
  progesterone: {
    about: 'A hormone that rises after an egg is released and prepares the womb.',
    inRange: {
      causes: 'It fits the range given. The level depends mostly on sex and the day of the monthly cycle.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'There is less of it than the range given.',
      causes: 'It is low in the first half of the cycle and when no egg was released.',
      adultCauses: 'It is naturally low after the menopause.',
      lifestyle: 'Note the day of the cycle, if it applies, since timing matters most.',
      warningSigns: 'irregular bleeding or pelvic pain',
    },
    high: {
      meaning: 'There is more of it than the range given.',
      causes:
        'It is high in the second half of the cycle and with hormone medicines. Rarely, the adrenal glands make extra.',
      adultCauses: 'It rises in pregnancy.',
      lifestyle: 'Note any hormone medicines and, if it applies, the day of the cycle.',
      warningSigns: 'unusual bleeding or pelvic pain',
    },
  },
  fsh: {
    about: 'A signal from the brain that tells the ovaries or testes to ripen eggs or sperm.',
    inRange: {
      causes: 'It fits the range given. Levels vary with age, sex and the day of the monthly cycle.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'The brain is sending a weak signal.',
      causes: 'It is low before puberty. Stress, eating too little, hormone medicines or a pituitary problem lower it.',
      adultCauses: 'So does pregnancy.',
      lifestyle: 'Eat enough and allow rest between hard workouts.',
      warningSigns: 'headaches, changes in sight or missed periods',
    },
    high: {
      meaning: 'The brain is signalling harder than usual.',
      causes: 'It rises when the ovaries or testes respond less, and briefly in mid-cycle.',
      adultCauses: 'It is naturally high around and after the menopause.',
      lifestyle: 'Diet does not change it. Calcium and exercise protect the bones.',
      warningSigns: 'hot flushes, missed periods or concerns about development',
    },
  },
  lh: {
    about: 'A signal from the brain that triggers the release of an egg or the making of testosterone.',
    inRange: {
      causes: 'It fits the range given. It comes in pulses and peaks in mid-cycle.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'The brain is sending a weak signal.',
      causes:
        'It is low before puberty. Stress, hard training, eating too little, hormone medicines or a pituitary problem lower it.',
      lifestyle: 'Eat enough and allow rest between hard workouts.',
      warningSigns: 'headaches, changes in sight or missed periods',
    },
    high: {
      meaning: 'The brain is signalling harder than usual.',
      causes: 'It surges in mid-cycle, and stays up when the ovaries or testes respond less.',
      adultCauses: 'It is naturally high after the menopause.',
      lifestyle: 'Diet does not change it. Note the day of the cycle, if it applies.',
      warningSigns: 'irregular periods or concerns about development',
    },
  },
  prolactin: {
    about: 'A hormone from the pituitary gland, best known for starting milk production.',
    inRange: {
      causes: 'The gland is releasing a usual amount. It rises with sleep and stress.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low level seldom matters.',
      causes: 'Some medicines lower it. Rarely, the pituitary gland is underactive.',
      lifestyle: 'No change in diet is needed.',
      warningSigns: 'lasting tiredness or dizziness',
    },
    high: {
      meaning: 'The gland is releasing more than usual.',
      causes:
        'Stress, exercise, some medicines and a slow thyroid raise it. Sometimes a small, benign pituitary growth is the cause.',
      adultCauses: 'It is naturally high in pregnancy and breastfeeding.',
      lifestyle: 'Rest before a repeat test, and list all medicines for the doctor.',
      warningSigns: 'headaches, changes in sight or milky discharge from the nipples',
    },
  },
  dhea_s: {
    about: 'A hormone from the adrenal glands that the body turns into sex hormones.',
    inRange: {
      causes: 'The adrenal glands are making a usual amount. It peaks in early adulthood and then falls.',
      lifestyle: 'No special diet or supplement is needed.',
    },
    low: {
      meaning: 'The adrenal glands are making less of it.',
      causes: 'Age and steroid medicines are the usual reasons. Rarely, the glands are underactive.',
      lifestyle: 'Take DHEA supplements only on a doctor’s advice.',
      warningSigns: 'marked tiredness, dizziness or craving salt',
    },
    high: {
      meaning: 'The adrenal glands are making more of it.',
      causes: 'DHEA supplements, puberty and some ovarian or adrenal conditions raise it.',
      lifestyle: 'Check supplements for DHEA, and list them for the doctor.',
      warningSigns: 'fast-growing body hair, severe acne or a changing voice',
    },
  },
  cortisol: {
    about: 'The body’s main stress hormone. It is highest in the morning and lowest at night.',
    inRange: {
      causes: 'It fits the range given, which depends on the time of the test.',
      lifestyle: 'Regular sleep keeps its daily rhythm steady.',
    },
    low: {
      meaning: 'There is less of it than expected.',
      causes:
        'A test late in the day or steroid medicines are common reasons. Less often, the adrenal glands make too little.',
      lifestyle: 'Note the time of the test. Never stop steroid medicine suddenly.',
      warningSigns: 'marked tiredness, dizziness or craving salt',
      emergencySigns: 'vomiting with severe weakness, confusion or collapse',
    },
    high: {
      meaning: 'There is more of it than expected.',
      causes: 'Stress, illness, poor sleep and some steroid medicines raise it. Rarely, the body overproduces it.',
      adultCauses: 'Pregnancy and the contraceptive pill raise it too.',
      lifestyle: 'Keep regular sleep times, and rest before a repeat test.',
      warningSigns: 'easy bruising, weak muscles or purple stretch marks',
    },
  },
  pth: {
    about: 'The hormone that keeps the level of calcium in the blood steady.',
    inRange: {
      causes: 'The parathyroid glands are working at a usual pace. It is read together with calcium.',
      lifestyle: 'Enough calcium and vitamin D help to keep it here.',
    },
    low: {
      meaning: 'The glands are releasing little of it.',
      causes: 'High calcium switches it off. Neck surgery or low magnesium can also lower it.',
      lifestyle: 'Review calcium and vitamin D supplements with a doctor.',
      warningSigns: 'tingling around the mouth or muscle cramps',
    },
    high: {
      meaning: 'The glands are working harder than usual.',
      causes:
        'Low vitamin D, little calcium in the diet or slower kidneys raise it. With high calcium, a gland may be overactive.',
      lifestyle: 'Get calcium from food, and have vitamin D checked.',
      warningSigns: 'bone pain, kidney stones or strong thirst',
    },
  },
};
