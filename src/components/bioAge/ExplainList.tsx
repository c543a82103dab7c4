import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { BioAgeEstimate } from '@/domain/bioAge/bioAge';
import type { Contribution } from '@/domain/bioAge/contributions';
import { formatFixed } from '@/format/numbers';
import { useBodyUnits } from '@/hooks/useBodyUnits';

import { ContributionRow } from './ContributionRow';
import { describeSource, LIMIT_TEXTS } from './contributionText';

/** Orders from the most years added to the most subtracted, followed by the inputs that add nothing. */
function compareByYears(first: Contribution, second: Contribution): number {
  return Number(first.years === 0) - Number(second.years === 0) || second.years - first.years;
}

/** Returns the screen on which a missing input can be supplied. */
function getInputHref({ input, source }: Contribution, memberId: string): Href {
  const reason = source.kind === 'missing' ? source.reason : null;
  if (input === 'blood_pressure') return `/member/${memberId}/blood-pressure`;
  if (reason === 'not_measured') return `/scan?memberId=${memberId}`;
  return reason === 'no_height' || reason === 'no_goal' ? `/member/${memberId}/edit` : `/member/${memberId}/log`;
}

export function ExplainList({ estimate, memberId }: { estimate: BioAgeEstimate; memberId: string }): ReactElement {
  const { contributions, adjustments, deltaYears, chronoAge, bioAge } = estimate;
  const units = useBodyUnits();
  const countedInputs = contributions.filter(({ source }) => source.kind !== 'missing').sort(compareByYears);
  const missingInputs = contributions.filter(({ source }) => source.kind === 'missing');
  return (
    <>
      <SectionHeader title="Explain" />
      <ListGroup>
        {countedInputs.map(({ input, label, source, years }) => (
          <ContributionRow key={input} label={label} detail={describeSource(source, units)} years={years} hasBar />
        ))}
        {adjustments.map(({ limit, years }) => (
          <ContributionRow key={limit} label="Limit" detail={LIMIT_TEXTS[limit]} years={years} />
        ))}
        <ContributionRow
          label="Total"
          detail={`From ${formatFixed(chronoAge, 1)} to ${formatFixed(bioAge, 1)}`}
          years={deltaYears}
        />
      </ListGroup>
      {missingInputs.length > 0 && (
        <>
          <SectionHeader title="Not counted" />
          <ListGroup>
            {missingInputs.map((contribution) => (
              <ListRow
                key={contribution.input}
                title={contribution.label}
                subtitle={describeSource(contribution.source, units)}
                onPress={() => router.navigate(getInputHref(contribution, memberId))}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
