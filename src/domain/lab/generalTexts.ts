import type { DirectionText, MarkerText } from '@/domain/catalog/definition';

const UNKNOWN_DIRECTION_TEXT = {
  causes:
    'Food, medicines, a recent illness and the handling of the sample can all move a result. Whoever ordered the test can say what applies here.',
  lifestyle: 'Do not change diet or medicines because of this result alone.',
  warningSigns: 'any new or worsening symptom',
};

export const UNKNOWN_MARKER_TEXT: MarkerText = {
  about: 'Labkin has no description of this test.',
  inRange: {
    causes: 'A range usually covers the results of most healthy people.',
    lifestyle: 'This result alone gives no reason to change anything.',
  },
  low: { ...UNKNOWN_DIRECTION_TEXT, meaning: 'The result is below the range on the report.' },
  high: { ...UNKNOWN_DIRECTION_TEXT, meaning: 'The result is above the range on the report.' },
};

export const UNEXPECTED_RESULT_TEXT: DirectionText = {
  ...UNKNOWN_DIRECTION_TEXT,
  meaning: 'The result differs from the one that the report expects.',
};

/** Replaces the catalog's causes and advice, which assume solid food and drinks. Extra water can harm an infant. */
export const INFANT_TEXT = {
  causes:
    'A baby’s results change quickly in the first year, and for other reasons than an older child’s. The baby’s doctor can say what applies.',
  lifestyle: 'Keep to the usual feeds. Give a baby no extra water, salt or supplements unless a doctor says so.',
};

/** For a result that is neither known to be in range nor out of it. */
export const UNGRADED_TEXT = {
  numericMeaning: 'Labkin cannot tell whether this result is low, in range or high.',
  textMeaning: 'This result is not a single number, so Labkin shows it as printed and does not judge it.',
  causes: 'What is usual depends on the laboratory’s method, and often on age and sex.',
  lifestyle: UNKNOWN_DIRECTION_TEXT.lifestyle,
  seeDoctor:
    'Ask whoever ordered the test what this result means. Do so soon if the report flags it or there are symptoms.',
};
