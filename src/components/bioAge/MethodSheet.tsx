import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Column';
import { IconParagraph } from '@/components/ui/IconParagraph';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_DELTA_YEARS, MIN_AGE_YEARS } from '@/domain/bioAge/bioAge';
import { spacing } from '@/theme/metrics';

export function MethodSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="How it is estimated" onClose={onClose}>
      <Column gap={spacing.lg}>
        <IconParagraph
          icon="flask-outline"
          title="Results add years"
          text="Blood pressure, LDL cholesterol, glucose, HbA1c, uric acid and BMI each add half a year when mild, a year and a half when moderate, and 3 years when severe."
        />
        <IconParagraph
          icon="walk-outline"
          title="Habits take years off"
          text="Steps, water, sleep and the logging streak each take off up to 2 years, once 3 of the last 7 days are logged."
        />
        <IconParagraph
          icon="resize-outline"
          title="It has limits"
          text={`The estimate stays within ${MAX_DELTA_YEARS} years of actual age and never goes below ${MIN_AGE_YEARS}.`}
        />
        <IconParagraph
          icon="medkit-outline"
          title="It is not a medical test"
          text="This points system shows where a change could help most. It does not predict illness or length of life."
        />
      </Column>
    </Sheet>
  );
}
