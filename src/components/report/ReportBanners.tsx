import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { URGENCY_TITLES } from '@/components/marker/markerText';
import { Banner } from '@/components/ui/Banner';
import { formatMarkerNames } from '@/domain/coach/answers/wording';
import type { AssessedMarker } from '@/domain/lab/assessment';
import { isCritical } from '@/domain/lab/attention';
import { CRITICAL_NOTES } from '@/domain/lab/notes';
import { sortBySeverity } from '@/domain/lab/summary';
import type { ReportDetailData } from '@/storage/queries/reportDetail';

function describeConsultation(markers: AssessedMarker[]): string {
  const names = formatMarkerNames(sortBySeverity(markers));
  const areHarmless = markers.every(({ assessment }) => assessment.isUsuallyHarmless);
  return `Ask about the ${names}${areHarmless ? ', although this is usually harmless' : ''}. Take this report with you.`;
}

export function ReportBanners({ report, markers, localPageCount, hasUnsavedEdits }: ReportDetailData): ReactElement {
  const criticalMarkers = markers.filter(isCritical);
  const consultationMarkers = markers.filter(({ assessment }) => assessment.urgency === 'consultation_required');
  const openEditor = (): void => router.navigate(`/report/${report.id}/review`);
  const openPages = (): void => router.navigate(`/report/${report.id}/pages`);
  return (
    <>
      {criticalMarkers.length > 0 && (
        <Banner
          tone="severe"
          isStrong
          title={criticalMarkers.length > 1 ? 'Check these results now' : URGENCY_TITLES.critical}
          message={`The ${formatMarkerNames(criticalMarkers)} reached a critical level. ${CRITICAL_NOTES.lab}`}
          actions={[
            ...(localPageCount > 0 ? [{ label: 'See the page', onPress: openPages }] : []),
            { label: 'Correct a number', onPress: openEditor },
          ]}
        />
      )}
      {consultationMarkers.length > 0 && (
        <Banner
          tone="severe"
          title={URGENCY_TITLES.consultation_required}
          message={describeConsultation(consultationMarkers)}
        />
      )}
      {hasUnsavedEdits && (
        <Banner
          tone="mild"
          icon="create"
          title="Edits not saved yet"
          message="The results below are from before your edits."
          onPress={openEditor}
        />
      )}
    </>
  );
}
