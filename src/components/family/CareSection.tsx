import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/linking/LinkRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { AssessedMarker } from '@/domain/lab/assessment';
import type { LocalDate } from '@/domain/records';
import { formatRelativeDate } from '@/format/dates';
import type { MemberStatus } from '@/storage/queries/memberStatus';

function describeBloodPressure(latestMarkers: AssessedMarker[], today: LocalDate): string {
  const systolic = latestMarkers.find(({ code }) => code === 'systolic_bp');
  const diastolic = latestMarkers.find(
    ({ code, reportId }) => code === 'diastolic_bp' && reportId === systolic?.reportId,
  );
  if (!systolic?.value || !diastolic?.value) return 'Add a reading taken at home';
  return `${systolic.value}/${diastolic.value} · ${formatRelativeDate(systolic.reportDate, today)}`;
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
        <ListRow
          icon="document-text-outline"
          title="Summary for the doctor"
          subtitle="Results, habits and questions as a PDF"
          onPress={() => router.navigate(`/member/${member.id}/summary`)}
        />
        {(!member.isOwn || member.linkedUserId !== null) && <LinkRow member={member} />}
      </ListGroup>
    </>
  );
}
