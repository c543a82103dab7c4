import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SyncAttentionBanner } from '@/components/account/SyncAttentionBanner';
import { ReceivedNudges } from '@/components/linking/ReceivedNudges';
import { NudgeSheet } from '@/components/reminders/NudgeSheet';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { LocalDate } from '@/domain/records';
import type { FamilyOverview } from '@/storage/queries/familyOverview';
import type { FamilyMember } from '@/storage/repositories/members';

import { FamilyBanners } from './FamilyBanners';
import { MemberCard } from './MemberCard';

export function FamilyList({ statuses, unsavedReports, today }: FamilyOverview & { today: LocalDate }): ReactElement {
  const [nudgeRecipient, setNudgeRecipient] = useState<FamilyMember | null>(null);
  const ownStatus = statuses.find(({ member }) => member.isOwn);
  return (
    <>
      <FamilyBanners statuses={statuses} />
      <SyncAttentionBanner />
      {ownStatus && <ReceivedNudges ownStatus={ownStatus} />}
      {statuses.map((status) => (
        <MemberCard
          key={status.member.id}
          status={status}
          today={today}
          unsavedReports={unsavedReports.filter(({ memberId }) => memberId === status.member.id)}
          onNudge={() => setNudgeRecipient(status.member)}
        />
      ))}
      {statuses.length === 1 && (
        <Card isPadded={false}>
          <EmptyState
            icon="people"
            title="Who else do you look after?"
            message="Parents, a partner and children each get their own reports, scores and advice."
            action={{ label: 'Add a family member', icon: 'add', onPress: () => router.navigate('/member/new') }}
          />
        </Card>
      )}
      {nudgeRecipient && <NudgeSheet member={nudgeRecipient} onClose={() => setNudgeRecipient(null)} />}
    </>
  );
}
