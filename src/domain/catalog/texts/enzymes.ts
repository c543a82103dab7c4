import type { MarkerText } from '@/domain/catalog/definition';

export const ENZYMES_TEXTS: Record<string, MarkerText> = {
  ldh: {
    about: 'An enzyme found in nearly all cells, released when they are damaged.',
    inRange: {
      causes: 'Only the amount from normal cell renewal is present.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low level is rarely a concern.',
      causes: 'It is usually a normal variation. A lot of vitamin C can lower the reading.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'muscle cramps with exercise',
    },
    high: {
      meaning: 'Cells somewhere are releasing more, though this test cannot say where.',
      causes:
        'Red cells damaged in the tube are a common reason. Hard exercise, infection, and liver or blood conditions also raise it.',
      lifestyle: 'Avoid hard exercise for a few days before a repeat test.',
      warningSigns: 'yellow skin, night sweats or lasting tiredness',
    },
  },
  ck: {
    about: 'An enzyme that leaks from muscles when they are worked hard or injured.',
    inRange: {
      causes: 'There is no sign of muscle damage. More muscle means a higher level.',
      lifestyle: 'Build up new exercise gradually.',
    },
    low: {
      meaning: 'A low level is rarely a concern.',
      causes: 'It usually reflects little muscle or little recent activity.',
      lifestyle: 'Regular activity helps to keep muscle.',
      warningSigns: 'growing weakness',
    },
    high: {
      meaning: 'Muscle has been under strain.',
      causes:
        'Hard exercise, a fall or an injection raises it for days. Statins, a slow thyroid and muscle conditions can too.',
      lifestyle: 'Rest from hard exercise for several days and keep up usual drinks.',
      warningSigns: 'muscle pain or weakness',
      emergencySigns: 'cola-coloured urine or chest pain',
    },
  },
  amylase: {
    about: 'An enzyme from the pancreas and salivary glands that digests starch.',
    inRange: {
      causes: 'Only the usual small amount is reaching the blood.',
      lifestyle: 'A balanced diet looks after the pancreas.',
    },
    low: {
      meaning: 'A low level seldom matters alone.',
      causes: 'It is often a normal variation. Sometimes the pancreas is making less.',
      lifestyle: 'No change is needed if digestion is normal.',
      warningSigns: 'greasy stools, or getting thinner without trying',
    },
    high: {
      meaning: 'The pancreas or a salivary gland may be irritated.',
      causes: 'Gallstones, an inflamed pancreas, swollen salivary glands or slower kidneys raise it.',
      lifestyle: 'Choose light, low-fat meals until it has been checked.',
      adultLifestyle: 'Avoid alcohol.',
      warningSigns: 'belly pain, nausea or a swollen cheek',
      emergencySigns: 'severe belly pain with vomiting',
    },
  },
  lipase: {
    about: 'An enzyme from the pancreas that digests fat.',
    inRange: {
      causes: 'Only the usual small amount is reaching the blood.',
      lifestyle: 'A balanced diet looks after the pancreas.',
    },
    low: {
      meaning: 'A low level seldom matters alone.',
      causes: 'It is often a normal variation. Sometimes the pancreas is making less.',
      lifestyle: 'No change is needed if digestion is normal.',
      warningSigns: 'greasy stools, or getting thinner without trying',
    },
    high: {
      meaning: 'The pancreas may be irritated.',
      causes: 'Gallstones, an inflamed pancreas, slower kidneys and some medicines raise it.',
      lifestyle: 'Choose light, low-fat meals until it has been checked.',
      adultLifestyle: 'Avoid alcohol.',
      warningSigns: 'pain in the upper belly or nausea',
      emergencySigns: 'severe belly pain with vomiting',
    },
  },
};
