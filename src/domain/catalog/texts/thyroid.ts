import type { MarkerText } from '@/domain/catalog/definition';

export const THYROID_TEXTS: Record<string, MarkerText> = {
  tsh: {
    about: 'The brain’s signal to the thyroid. It rises when the thyroid is slow and falls when it is fast.',
    inRange: {
      causes: 'The thyroid is making about as much hormone as the body asks for.',
      lifestyle: 'Dairy, fish, eggs or iodised salt supply the iodine that it needs.',
    },
    low: {
      meaning: 'The thyroid may be running fast.',
      causes:
        'An overactive thyroid or more thyroid medicine than needed lowers it. Recent illness and biotin supplements can too.',
      adultCauses: 'It also dips in early pregnancy.',
      lifestyle: 'Avoid kelp supplements and mention any biotin. Change thyroid medicine only with a doctor.',
      warningSigns: 'a racing or uneven heartbeat, trembling or feeling hot',
    },
    high: {
      meaning: 'The thyroid may be running slow.',
      causes:
        'Often the immune system has slowed the thyroid. Missed thyroid tablets or recovery from illness also raise it, and small rises often settle.',
      lifestyle: 'Diet seldom corrects it. Avoid kelp supplements, and take any thyroid medicine as prescribed.',
      adultLifestyle: 'Tell a doctor early if pregnant or planning to be.',
      warningSigns: 'marked tiredness, feeling cold or a swelling in the neck',
    },
  },
  free_t4: {
    about: 'The main thyroid hormone, in the form that the body can use.',
    inRange: {
      causes: 'The thyroid is releasing a usual amount. It is read together with TSH.',
      lifestyle: 'Dairy, fish, eggs or iodised salt supply the iodine that it needs.',
    },
    low: {
      meaning: 'With less of it, the body slows down.',
      causes:
        'An underactive thyroid is the usual reason. Serious illness, some medicines or a weak signal from the brain also lower it.',
      lifestyle: 'Food cannot replace the hormone. Take any thyroid medicine as prescribed.',
      warningSigns: 'marked tiredness, feeling cold or a slow pulse',
    },
    high: {
      meaning: 'With more of it, the body speeds up.',
      causes:
        'An overactive or inflamed thyroid, or thyroid medicine, raises it. Biotin supplements can give a falsely high result.',
      lifestyle: 'Avoid kelp supplements, go easy on caffeine and mention any biotin.',
      warningSigns: 'a racing or uneven heartbeat, trembling or fever',
    },
  },
  free_t3: {
    about: 'The most active thyroid hormone, in the form that the body can use.',
    inRange: {
      causes: 'The body is converting enough T4 into T3.',
      lifestyle: 'Regular meals with enough iodine support it.',
    },
    low: {
      meaning: 'Less of the active hormone is available.',
      causes: 'Any illness or eating very little lowers it for a while. An underactive thyroid can too.',
      lifestyle: 'Eat regular meals, and repeat the test after any illness.',
      warningSigns: 'marked tiredness or feeling cold',
    },
    high: {
      meaning: 'With more of it, the body speeds up.',
      causes:
        'An overactive thyroid or medicine that contains T3 raises it. Biotin supplements can give a falsely high result.',
      lifestyle: 'Avoid kelp supplements, go easy on caffeine and mention any biotin.',
      warningSigns: 'a racing or uneven heartbeat, trembling or fever',
    },
  },
  total_t4: {
    about: 'All of the main thyroid hormone, including the part bound to proteins.',
    inRange: {
      causes: 'The hormone and its carrier proteins are at usual levels.',
      lifestyle: 'Dairy, fish, eggs or iodised salt supply the iodine that it needs.',
    },
    low: {
      meaning: 'There is less hormone, or less protein to carry it.',
      causes: 'An underactive thyroid, low blood protein or illness lowers it. TSH and free T4 tell which.',
      lifestyle: 'Food cannot replace the hormone. Take any thyroid medicine as prescribed.',
      warningSigns: 'marked tiredness, feeling cold or constipation',
    },
    high: {
      meaning: 'There is more hormone, or more protein to carry it.',
      causes: 'An overactive thyroid or thyroid medicine raises it.',
      adultCauses: 'Pregnancy and oestrogen raise it harmlessly.',
      lifestyle: 'Avoid kelp supplements and mention any biotin.',
      warningSigns: 'a racing heartbeat, trembling or feeling hot',
    },
  },
  total_t3: {
    about: 'All of the most active thyroid hormone, including the part bound to proteins.',
    inRange: {
      causes: 'The body is converting enough T4 into T3.',
      lifestyle: 'Regular meals with enough iodine support it.',
    },
    low: {
      meaning: 'There is less of the hormone than usual.',
      causes: 'Illness, eating very little, low blood protein or an underactive thyroid lowers it.',
      lifestyle: 'Eat regular meals, and repeat the test after any illness.',
      warningSigns: 'marked tiredness or feeling cold',
    },
    high: {
      meaning: 'There is more hormone, or more protein to carry it.',
      causes: 'An overactive thyroid is the main reason.',
      adultCauses: 'Pregnancy and oestrogen raise it harmlessly.',
      lifestyle: 'Avoid kelp supplements, go easy on caffeine and mention any biotin.',
      warningSigns: 'a racing heartbeat, trembling or feeling hot',
    },
  },
  tpo_ab: {
    about: 'Antibodies against an enzyme that the thyroid uses to make its hormones.',
    inRange: {
      causes: 'There is no sign here that the immune system is reacting to the thyroid.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low level is what is hoped for.',
      causes: 'Most people have few or none.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'a swelling in the neck',
    },
    high: {
      meaning: 'The immune system is reacting to the thyroid.',
      causes:
        'It often runs in families. Many people with these antibodies have a normal thyroid, but it is more likely to slow down later.',
      lifestyle: 'No diet removes them. Avoid kelp supplements, and have TSH checked from time to time.',
      warningSigns: 'tiredness, feeling cold, a racing heart or a swelling in the neck',
    },
  },
  tg_ab: {
    about: 'Antibodies against the protein in which the thyroid stores its hormones.',
    inRange: {
      causes: 'There is no sign here that the immune system is reacting to this protein.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low level is what is hoped for.',
      causes: 'Most people have few or none.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'a swelling in the neck',
    },
    high: {
      meaning: 'The immune system is reacting to a thyroid protein.',
      causes:
        'It is seen with thyroid inflammation and in some healthy people. TSH shows whether the thyroid is affected.',
      lifestyle: 'No diet removes them. Avoid kelp supplements.',
      warningSigns: 'tiredness, a racing heart or a swelling in the neck',
    },
  },
  thyroglobulin: {
    about: 'A protein made only by the thyroid, mostly measured to follow up thyroid treatment.',
    inRange: {
      causes: 'This is usual with a whole thyroid. After its removal, the doctor sets a much lower target.',
      lifestyle: 'Enough iodine from food is all that is needed.',
    },
    low: {
      meaning: 'Little of the protein is in the blood.',
      causes: 'It is expected after thyroid surgery or with thyroid medicine. Antibodies can make it read low.',
      lifestyle: 'Diet does not need to change.',
      warningSigns: 'a new lump in the neck',
    },
    high: {
      meaning: 'The thyroid is releasing more than usual.',
      causes: 'An enlarged, inflamed or overactive thyroid raises it, as does too little iodine.',
      lifestyle: 'Get iodine from food rather than from kelp supplements.',
      warningSigns: 'a lump in the neck, hoarseness or trouble swallowing',
    },
  },
};
