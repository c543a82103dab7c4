import type { ReactElement } from 'react';

import { Badge } from './Badge';
import { type DisplayGrade, getGradeTone, GRADE_ICONS, GRADE_LABELS } from './grades';

interface GradeBadgeProps {
  grade: DisplayGrade;
  detail?: string | number | null;
}

/** Shows a grade as a word and an icon as well as a colour. */
export function GradeBadge({ grade, detail }: GradeBadgeProps): ReactElement {
  const label = detail ? `${GRADE_LABELS[grade]} · ${detail}` : GRADE_LABELS[grade];
  return <Badge label={label} tone={getGradeTone(grade)} icon={GRADE_ICONS[grade]} />;
}
