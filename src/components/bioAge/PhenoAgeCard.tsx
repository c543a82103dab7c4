import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { roundToDecimals } from '@/domain/arithmetic';
import { truncateAge } from '@/domain/bioAge/bioAge';
import { MIN_PHENO_AGE_YEARS, PHENO_AGE_INPUT_COUNT, type PhenoAge } from '@/domain/bioAge/phenoAge';
import { formatLongDate } from '@/format/dates';
import { formatFixed } from '@/format/numbers';
import { formatCount } from '@/format/text';

import { formatYearsDelta, getDeltaTone } from './ageDelta';

function PhenoAgeValue({ phenoAge, chronoAge, date }: Extract<PhenoAge, { status: 'ready' }>): ReactElement {
  const displayedAge = truncateAge(chronoAge);
  const deltaYears = roundToDecimals(phenoAge - displayedAge, 1);
  return (
    <Column gap={2}>
      <Row justify="space-between" isWrapping>
        <Text variant="value">{`${formatFixed(phenoAge, 1)} years`}</Text>
        <Badge label={formatYearsDelta(deltaYears)} tone={getDeltaTone(deltaYears)} />
      </Row>
      <Text variant="caption" color="secondary">
        {`From the results of ${formatLongDate(date)}, at age ${formatFixed(displayedAge, 1)}`}
      </Text>
    </Column>
  );
}

function MissingInputs({ missingLabels, date }: Extract<PhenoAge, { status: 'incomplete' }>): ReactElement {
  const foundCount = PHENO_AGE_INPUT_COUNT - missingLabels.length;
  return (
    <>
      <Column gap={2}>
        <Text variant="cardTitle">{`${formatCount(missingLabels.length, 'result')} still missing`}</Text>
        <Text variant="caption" color="secondary">
          {`PhenoAge needs ${PHENO_AGE_INPUT_COUNT} exact results from the same date.`}
          {date && ` The report of ${formatLongDate(date)} has ${foundCount}.`}
        </Text>
      </Column>
      <Row gap={6} isWrapping>
        {missingLabels.map((label) => (
          <Badge key={label} label={label} />
        ))}
      </Row>
    </>
  );
}

export function PhenoAgeCard({ phenoAge }: { phenoAge: PhenoAge }): ReactElement {
  return (
    <Card>
      {phenoAge.status === 'ready' && <PhenoAgeValue {...phenoAge} />}
      {phenoAge.status === 'incomplete' && <MissingInputs {...phenoAge} />}
      {phenoAge.status === 'too_young' && <Text variant="cardTitle">{`Starts at ${MIN_PHENO_AGE_YEARS}`}</Text>}
      <Divider />
      <Text variant="caption" color="secondary">
        PhenoAge is a separate, published estimate from nine blood results (Levine and others, 2018). It does not change
        the biological age above.
      </Text>
    </Card>
  );
}
