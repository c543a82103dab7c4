import { assessMarker, type AssessedMarker, type DatedMarker } from '@/domain/lab/assessment';
import type { Member } from '@/domain/records';

let markerCount = 0;

/** Builds a result dated 2026-06-01 and assesses it, by default for a man of 46. */
export function buildAssessedMarker(
  fields: Partial<DatedMarker>,
  member: Partial<Pick<Member, 'sex' | 'birthDate'>> = {},
): AssessedMarker {
  markerCount += 1;
  const reportDate = fields.reportDate ?? '2026-06-01';
  const marker: DatedMarker = {
    id: `marker-${markerCount}`,
    memberId: 'member',
    reportId: `report-${reportDate}`,
    code: 'custom:blood:example',
    name: 'Example',
    value: null,
    fractionDigitCount: String(fields.value).split('.')[1]?.length ?? 0,
    comparator: null,
    textValue: null,
    unit: '',
    refLow: null,
    refHigh: null,
    rangeSex: null,
    otherSexRefLow: null,
    otherSexRefHigh: null,
    expectedText: null,
    sortIndex: markerCount,
    reportDate,
    reportKind: 'lab',
    reportCreatedAt: 0,
    acknowledgedAt: null,
    ...fields,
  };
  return { ...marker, assessment: assessMarker(marker, { sex: 'm', birthDate: '1980-01-01', ...member }, reportDate) };
}
