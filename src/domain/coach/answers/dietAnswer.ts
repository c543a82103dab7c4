import { isActionable } from '@/domain/coach/coachData';
import { isCritical, isUrgent } from '@/domain/lab/attention';
import { getBuiltInExplanation } from '@/domain/lab/explanation';
import type { Direction } from '@/domain/lab/grade';
import type { TrackedMarker } from '@/domain/lab/tracking';
import { formatBulletList, joinAnswers, type Answer, type AnswerData } from './answer';
import { describeNamedFoods } from './foodAnswer';
import { formatMarkerNames, getMemberName } from './wording';

const MAX_TIP_COUNT = 4;
// With an urgent result for one of these, ordinary healthy food such as beans and fruit can be harmful.
const KIDNEY_CODES = ['egfr', 'creatinine', 'potassium', 'sodium'];

const DIET_TIPS: { codePattern: RegExp; direction: Direction; text: string }[] = [
  {
    codePattern: /^(glucose_|hba1c)/,
    direction: 'high',
    text: 'fill half the plate with vegetables, choose whole grains and beans over white rice and bread, and drop sweet drinks and juice.',
  },
  {
    codePattern: /^(ldl|total_cholesterol|non_hdl|apo_b|chol_hdl_ratio)$/,
    direction: 'high',
    text: 'more oats, beans, nuts and olive oil; less butter, cheese, pastry and fatty or processed meat.',
  },
  {
    codePattern: /^(triglycerides|vldl)$/,
    direction: 'high',
    text: 'less sugar, white flour and alcohol, and oily fish twice a week.',
  },
  {
    codePattern: /_bp$/,
    direction: 'high',
    text: 'under a teaspoon of salt a day, counting sauces, cured meat and ready meals, and plenty of vegetables.',
  },
  {
    codePattern: /^uric_acid$/,
    direction: 'high',
    text: 'less beer, sweet drinks, organ meat and shellfish. Low-fat dairy is a good swap.',
  },
  {
    codePattern: /^(alt|ast|ggt)$/,
    direction: 'high',
    text: 'a break from alcohol, and fewer sweet drinks and fried foods.',
  },
  {
    codePattern: /^(ferritin|iron|transferrin_saturation|hemoglobin)$/,
    direction: 'low',
    text: 'lentils, tofu, eggs, greens or lean meat, with fruit or peppers at the same meal. Keep tea and coffee for between meals.',
  },
  {
    codePattern: /^vitamin_d$/,
    direction: 'low',
    text: 'oily fish, eggs and fortified milk or cereal. Food alone may not be enough, so ask a pharmacist.',
  },
  {
    codePattern: /^vitamin_b12$/,
    direction: 'low',
    text: 'fish, eggs, dairy or fortified cereal. Poor absorption is common, so ask a doctor too.',
  },
  { codePattern: /^folate$/, direction: 'low', text: 'leafy greens, beans, lentils and oranges.' },
];

const BALANCED_DIET = [
  'Vegetables and fruit on half the plate',
  'Whole grains, and beans, fish, eggs or lean meat',
  'Little salt, sugar and processed meat',
];

/** Groups `markers` by the tip that applies to them. A marker without one uses its built-in lifestyle text. */
function listTips(markers: TrackedMarker[], isChild: boolean): string[] {
  const markersByTip = new Map<string, TrackedMarker[]>();
  for (const marker of markers) {
    const markerDirection = marker.assessment.limitDirection ?? marker.assessment.direction;
    const tip = isChild
      ? undefined
      : DIET_TIPS.find(({ codePattern, direction }) => codePattern.test(marker.code) && direction === markerDirection);
    const text = tip?.text ?? getBuiltInExplanation(marker).lifestyle;
    markersByTip.set(text, [...(markersByTip.get(text) ?? []), marker]);
  }
  return [...markersByTip]
    .slice(0, MAX_TIP_COUNT)
    .map(([text, tipMarkers]) => `**For ${formatMarkerNames(tipMarkers)}:** ${text}`);
}

/** Returns food advice for the results among `markers` that need it. */
export function answerAboutDiet(markers: TrackedMarker[], data: AnswerData): Answer {
  if (data.ageYears < 2) {
    return { paragraphs: ['What a child under 2 should eat changes month by month, so ask their doctor or nurse.'] };
  }

  const restrictingMarkers = data.markers.filter(
    (marker) => isCritical(marker) || (isUrgent(marker) && isActionable(marker) && KIDNEY_CODES.includes(marker.code)),
  );
  if (restrictingMarkers.length > 0) {
    return {
      paragraphs: [
        `With this result for ${formatMarkerNames(restrictingMarkers)}, the usual food advice may not be safe. Ask the doctor what to eat and drink before changing anything.`,
      ],
      markers: restrictingMarkers,
    };
  }

  const actionableMarkers = markers.filter(isActionable);
  const balancedHeading =
    markers.length === 0
      ? 'With no results to go on, the basics apply:'
      : 'These results call for no special diet, so the basics apply:';
  return joinAnswers(...describeNamedFoods(data), {
    paragraphs: [
      actionableMarkers.length > 0
        ? formatBulletList(
            `The food changes most likely to help ${getMemberName(data)}:`,
            listTips(actionableMarkers, data.isChild),
          )
        : formatBulletList(balancedHeading, BALANCED_DIET),
      data.isChild
        ? 'A growing child should not cut down on food without a doctor’s advice.'
        : 'Allergies and any diet set by a doctor come first.',
    ],
    markers: actionableMarkers.length > 0 ? actionableMarkers : markers,
  });
}
