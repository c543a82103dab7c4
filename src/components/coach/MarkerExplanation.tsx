import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Column';
import { IconParagraph, type IconParagraphProps } from '@/components/ui/IconParagraph';
import type { AssessedMarker } from '@/domain/lab/assessment';
import { getBuiltInExplanation, type Explanation } from '@/domain/lab/explanation';
import { useModelExplanation } from '@/hooks/useModelExplanation';
import { spacing } from '@/theme/metrics';

import { ExplanationStatus } from './ExplanationStatus';

const PARTS: (Omit<IconParagraphProps, 'text'> & { field: keyof Explanation })[] = [
  { field: 'meaning', icon: 'bulb-outline', title: 'What it means' },
  { field: 'causes', icon: 'git-branch-outline', title: 'Why it happens' },
  { field: 'lifestyle', icon: 'nutrition-outline', title: 'Diet and lifestyle' },
  { field: 'seeDoctor', icon: 'medkit-outline', title: 'When to see a doctor' },
];

/** Shows the built-in text at once, and the model's text when there is one. */
export function MarkerExplanation({ marker }: { marker: AssessedMarker }): ReactElement {
  const { status, parts, retryRequest } = useModelExplanation(marker);
  const explanation = parts ?? getBuiltInExplanation(marker);
  return (
    <Column gap={spacing.lg}>
      {status && <ExplanationStatus status={status} onRetry={retryRequest} />}
      {PARTS.map(({ field, icon, title }) => (
        <IconParagraph key={field} icon={icon} title={title} text={explanation[field]} />
      ))}
    </Column>
  );
}
