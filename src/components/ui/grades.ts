import type { Tone } from '@/theme/colors';

import type { IconName } from './Icon';

export type DisplayGrade = 'normal' | 'mild' | 'moderate' | 'severe' | 'ungraded';

export const GRADE_LABELS: Record<DisplayGrade, string> = {
  normal: 'Normal',
  mild: 'Mild',
  moderate: 'Moderate',
  severe: 'Severe',
  ungraded: 'Not graded',
};

export const GRADE_ICONS: Record<DisplayGrade, IconName> = {
  normal: 'checkmark-circle',
  mild: 'information-circle',
  moderate: 'warning',
  severe: 'alert-circle',
  ungraded: 'remove-circle',
};

export function getGradeTone(grade: DisplayGrade): Tone {
  return grade === 'ungraded' ? 'neutral' : grade;
}
