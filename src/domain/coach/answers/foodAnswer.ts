import { isActionable } from '@/domain/coach/coachData';
import type { Answer, AnswerData } from './answer';
import { formatMarkerNames, getMemberName } from './wording';

interface FoodNote {
  pattern: RegExp;
  text: string;
  childText?: string;
  /** The results that the food can raise. */
  codePattern: RegExp;
}

const FOOD_NOTES: FoodNote[] = [
  {
    pattern: /\b(alcohol|beer|wine|whisky|spirits)\b/,
    text: '**Alcohol:** the less the better. It raises blood pressure, triglycerides and uric acid, and interferes with many medicines.',
    childText: '**Alcohol** is not safe for children.',
    codePattern: /^(alt|ast|ggt|uric_acid|triglycerides)$|_bp$/,
  },
  {
    pattern: /\b(coffee|caffeine|tea)\b/,
    text: '**Coffee and tea:** two or three unsweetened cups before mid-afternoon suit most adults. They can raise blood pressure for a few hours.',
    childText: '**Caffeine** is best left out for children, and it shortens their sleep.',
    codePattern: /^pulse$|_bp$/,
  },
  {
    pattern: /\beggs?\b/,
    text: '**Eggs:** about one a day suits most people. The butter and bacon served with them raise cholesterol more.',
    codePattern: /^(ldl|total_cholesterol)$/,
  },
  {
    pattern: /\b(fruits?|bananas?|apples?|mango(es)?|grapes|juice)\b/,
    text: '**Fruit:** whole fruit, one portion at a time, suits most people. Juice and dried fruit raise blood sugar much faster.',
    codePattern: /^(glucose_|hba1c|potassium)/,
  },
  {
    pattern: /\b(rice|bread|pasta|potato(es)?|carbs)\b/,
    text: '**Rice, bread and potatoes:** keep them to a quarter of the plate, and choose wholegrain, which raises blood sugar more slowly.',
    childText: '**Rice, bread and potatoes** belong in a child’s meals. Mix in some wholegrain.',
    codePattern: /^(glucose_|hba1c|triglycerides)/,
  },
  {
    pattern: /\b(sweets|cake|desserts?|chocolate|soda|(eat|have|less) sugar)\b/,
    text: '**Sweet food:** keep it small and occasional, after a meal. Sweet drinks matter most.',
    codePattern: /^(glucose_|hba1c|triglycerides|uric_acid)/,
  },
  {
    pattern: /\b(meat|steak|bacon|sausages?)\b/,
    text: '**Meat:** poultry and fish are better everyday choices than red or processed meat.',
    codePattern: /^(ldl|total_cholesterol|uric_acid)$/,
  },
];

/** Returns a note on each common food that the question names, with the member's results that it affects. */
export function describeNamedFoods(data: AnswerData): Answer[] {
  return FOOD_NOTES.filter(({ pattern }) => pattern.test(data.normalizedQuestion)).map((note) => {
    if (data.isChild) return { paragraphs: [note.childText ?? note.text] };
    const markers = data.markers.filter(
      (marker) => isActionable(marker) && marker.assessment.direction === 'high' && note.codePattern.test(marker.code),
    );
    const relevance =
      markers.length > 0
        ? ` This matters more for ${getMemberName(data)}, with high ${formatMarkerNames(markers)}.`
        : '';
    return { paragraphs: [note.text + relevance], markers };
  });
}
