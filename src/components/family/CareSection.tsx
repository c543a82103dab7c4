import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/linking/LinkRow';
import { DoctorSummaryRow } from '@/components/summary/DoctorSummaryRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { findLatestPressure, formatPressure } from '@/domain/bloodPressure/reading';
import type { AssessedMarker } from '@/domain/lab/assessment';
import type { LocalDate } from '@/domain/records';
import { formatRelativeDate } from '@/format/dates';
import type { MemberStatus } from '@/storage/queries/memberStatus';

function describeBloodPressure(latestMarkers: AssessedMarker[], today: LocalDate): string {
  const pressure = findLatestPressure(latestMarkers);
  if (!pressure) return 'Add a reading taken at home';
  return `${formatPressure(pressure)} · ${formatRelativeDate(pressure.date, today)}`;
}

export function CareSection({ status, today }: { status: MemberStatus; today: LocalDate }): ReactElement {
  const { member, latestMarkers } = status;
  return (
    <>
      <SectionHeader title="Care" />
      <ListGroup>
        <ListRow
          icon="pulse"
          title="Blood pressure"
          subtitle={describeBloodPressure(latestMarkers, today)}
          onPress={() => router.navigate(`/member/${member.id}/blood-pressure`)}
        />
        <DoctorSummaryRow memberId={member.id} />
        {(!member.isOwn || member.linkedUserId !== null) && <LinkRow member={member} />}
      </ListGroup>
    </>
  );
}
