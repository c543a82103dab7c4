import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { AssessedMarker } from '@/domain/lab/assessment';
import { CRITICAL_NOTES, UNGRADED_NOTES, USUALLY_HARMLESS_NOTE } from '@/domain/lab/notes';

import { URGENCY_TITLES } from './markerText';

const CONSULTATION_NOTE = 'One test is not a diagnosis. A doctor can confirm it.';

export function MarkerNotices({ marker }: { marker: AssessedMarker }): ReactElement {
  const { grade, urgency, ungradedReason, isUsuallyHarmless, differsFromExpected } = marker.assessment;
  return (
    <>
      {urgency === 'critical' && (
        <Banner tone="severe" isStrong title={URGENCY_TITLES[urgency]} message={CRITICAL_NOTES[marker.reportKind]} />
      )}
      {urgency === 'consultation_required' && (
        <Banner
          tone="severe"
          title={URGENCY_TITLES[urgency]}
          message={
            grade === 'severe' ? CONSULTATION_NOTE : `This level matters whatever its grade. ${CONSULTATION_NOTE}`
          }
        />
      )}
      {differsFromExpected && <Banner tone="mild" icon="flag" title="Differs from expected" />}
      {isUsuallyHarmless && <Banner tone="neutral" message={USUALLY_HARMLESS_NOTE} />}
      {ungradedReason && <Banner tone="neutral" message={UNGRADED_NOTES[ungradedReason]} />}
    </>
  );
}
