import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatYearsDelta, getDeltaTone } from '@/components/bioAge/ageDelta';
import { CheckupRow } from '@/components/reminders/CheckupRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { type BioAge, MIN_AGE_YEARS } from '@/domain/bioAge/bioAge';
import { MIN_LOGGED_DAY_COUNT } from '@/domain/bioAge/contributions';
import { formatLongDate } from '@/format/dates';
import { formatFixed } from '@/format/numbers';
import type { MemberStatus } from '@/storage/queries/memberStatus';

import { getReportBadge, type StatusBadge } from './statusBadges';

function describeBioAge(bioAge: BioAge): { value: string; badge?: StatusBadge } {
  if (bioAge.status === 'child') return { value: `Starts at ${MIN_AGE_YEARS}` };
  if (bioAge.status === 'insufficient_data') return { value: `Needs a report or ${MIN_LOGGED_DAY_COUNT} logs` };
  return {
    value: `${formatFixed(bioAge.bioAge, 1)} years`,
    badge: { label: formatYearsDelta(bioAge.deltaYears), tone: getDeltaTone(bioAge.deltaYears) },
  };
}

export function DashboardHighlights({ status }: { status: MemberStatus }): ReactElement {
  const { member, latestReport, attention, bioAge } = status;
  // Of several reports with the latest date, the row opens the one that its badge is about.
  const worstMarker = attention.markers.find(({ reportKind }) => reportKind === 'lab');
  return (
    <ListGroup>
      {latestReport && (
        <SummaryRow
          label="Latest report"
          value={formatLongDate(latestReport.reportDate)}
          badge={getReportBadge(attention.summary)}
          onPress={() => router.navigate(`/report/${worstMarker?.reportId ?? latestReport.id}`)}
        />
      )}
      <SummaryRow
        label="Biological age"
        {...describeBioAge(bioAge)}
        onPress={() => router.navigate(`/member/${member.id}/bio-age`)}
      />
      <CheckupRow member={member} />
    </ListGroup>
  );
}
