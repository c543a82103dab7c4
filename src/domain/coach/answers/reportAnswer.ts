import { BLOOD_PRESSURE_CODES } from '@/domain/catalog/catalog';
import { formatCount, joinSentences } from '@/format/text';

import type { ChangeKind } from '@/domain/lab/change';
import { getBuiltInExplanation } from '@/domain/lab/explanation';
import { isFlagged, isUrgent } from '@/domain/lab/attention';
import { selectLatestReportMarkers, type TrackedMarker } from '@/domain/lab/tracking';
import { formatBulletList, HABITS_SOURCE, type Answer, type AnswerData } from './answer';
import { describeBloodPressure } from './bloodPressureAnswer';
import {
  describeCounts,
  describeListedMarker,
  describeMissingReport,
  formatDate,
  formatMarkerNames,
  getPossessive,
} from './wording';

export function answerWithOverview(data: AnswerData): Answer {
  const reportMarkers = selectLatestReportMarkers(data.markers);
  const reportDate = reportMarkers[0]?.reportDate;
  const bloodPressure = describeBloodPressure(data.markers, data);
  const isBloodPressure = ({ code }: TrackedMarker): boolean =>
    bloodPressure !== '' && BLOOD_PRESSURE_CODES.includes(code);
  const urgentMarker = data.markers.find(isUrgent);
  const flaggedMarkers = data.markers.filter((marker) => isFlagged(marker) && !isBloodPressure(marker));
  return {
    paragraphs: [
      reportDate
        ? `${getPossessive(data)} latest report is from ${formatDate(reportDate, data)}. ${describeCounts(reportMarkers)}`
        : describeMissingReport(data),
      formatBulletList(
        'Worth a look:',
        flaggedMarkers.map((marker) => describeListedMarker(marker, reportDate, data)),
      ),
      bloodPressure,
      urgentMarker &&
        `**Start with ${formatMarkerNames([urgentMarker])}.** ${getBuiltInExplanation(urgentMarker).seeDoctor}`,
      data.vitality && `This week’s habits give a Vitality Score of **${data.vitality.score} of 100**.`,
    ],
    markers: [...flaggedMarkers, ...data.markers.filter(isBloodPressure), ...reportMarkers],
    sources: data.vitality ? [HABITS_SOURCE] : [],
  };
}

export function answerAboutChanges(data: AnswerData): Answer {
  const markers = selectLatestReportMarkers(data.markers);
  const reportDate = markers[0]?.reportDate;
  if (!reportDate) return { paragraphs: [describeMissingReport(data)] };

  const report = `${getPossessive(data)} report of ${formatDate(reportDate, data)}`;
  const selectMarkers = (kind: ChangeKind): TrackedMarker[] => markers.filter(({ change }) => change.kind === kind);
  const formatGroup = (heading: string, kind: ChangeKind): string =>
    formatBulletList(
      heading,
      selectMarkers(kind).map((marker) => describeListedMarker(marker, reportDate, data)),
    );
  const newMarkers = selectMarkers('new');
  const incomparableMarkers = selectMarkers('not_comparable');
  if (newMarkers.length === markers.length) {
    return {
      paragraphs: [
        `${report} is the first with these tests, so there is nothing to compare yet. ${describeCounts(markers)}`,
      ],
      markers,
    };
  }
  return {
    paragraphs: [
      `${report}, against each test’s previous result: **${selectMarkers('further_out').length} further out**, **${selectMarkers('improved').length} improved** and ${selectMarkers('steady').length} steady.`,
      formatGroup('Further out:', 'further_out'),
      formatGroup('Improved:', 'improved'),
      joinSentences(
        newMarkers.length > 0 && `Measured for the first time: ${formatMarkerNames(newMarkers)}.`,
        incomparableMarkers.length > 0 && `${formatCount(incomparableMarkers.length, 'result')} could not be compared.`,
      ),
    ],
    markers,
    sources: ['Previous results'],
  };
}
