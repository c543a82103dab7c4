import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatPressure } from '@/domain/bloodPressure/reading';
import { getMarkerName } from '@/domain/catalog/catalog';
import { isFlagged } from '@/domain/lab/attention';
import {
  describeReadings,
  describeUnlistedResults,
  HABIT_DAY_COUNT,
  listHabitAverages,
  type DoctorSummary,
} from '@/domain/summary/doctorSummary';
import { formatMeasurement } from '@/format/markers';
import { formatCount, joinSentences } from '@/format/text';
import { useBodyUnits } from '@/hooks/useBodyUnits';

import { PreviewCard } from './PreviewCard';

const PREVIEW_RESULT_COUNT = 5;

/** Shows what the PDF will hold, and offers to add what is missing. */
export function SummaryPreview({ summary }: { summary: DoctorSummary }): ReactElement {
  const { member, markers, readings, logs } = summary;
  const flaggedMarkers = markers.filter(isFlagged);
  const hiddenCount = flaggedMarkers.length - PREVIEW_RESULT_COUNT;
  const averages = listHabitAverages(logs, useBodyUnits());
  return (
    <>
      <PreviewCard
        icon="flask"
        title={flaggedMarkers.length > 0 ? `${formatCount(flaggedMarkers.length, 'result')} to review` : 'Lab results'}
        rows={flaggedMarkers
          .slice(0, PREVIEW_RESULT_COUNT)
          .map((marker) => ({ label: getMarkerName(marker), text: formatMeasurement(marker) }))}
        note={joinSentences(
          hiddenCount > 0 && `And ${hiddenCount} more.`,
          flaggedMarkers.length > 0 && 'The PDF adds ranges and earlier values.',
          describeUnlistedResults(markers),
        )}
        action={
          markers.length === 0 && {
            label: 'Scan a report',
            onPress: () => router.navigate({ pathname: '/scan', params: { memberId: member.id } }),
          }
        }
      />
      <PreviewCard
        icon="pulse"
        title="Blood pressure at home"
        rows={readings.slice(0, 1).map((reading) => ({ label: 'Latest', text: `${formatPressure(reading)} mmHg` }))}
        note={describeReadings(readings)}
        action={
          readings.length === 0 && {
            label: 'Add a reading',
            onPress: () => router.navigate(`/member/${member.id}/blood-pressure`),
          }
        }
      />
      <PreviewCard
        icon="walk"
        title={`${HABIT_DAY_COUNT}-day averages`}
        rows={averages}
        note={logs.length > 0 ? `From ${formatCount(logs.length, 'logged day')}.` : 'Nothing was logged.'}
        action={logs.length === 0 && { label: 'Log today', onPress: () => router.navigate(`/member/${member.id}/log`) }}
      />
    </>
  );
}
