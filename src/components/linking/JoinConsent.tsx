import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AccountErrorBanner } from '@/components/account/AccountErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Intro } from '@/components/ui/Intro';
import { StackScreen } from '@/components/ui/StackScreen';
import { showToast } from '@/components/ui/toast';
import { formatCount, formatList } from '@/format/text';
import { useRuntime } from '@/hooks/useRuntime';
import { acceptInvite, type InviteClaim, type InvitePreview } from '@/sync/linking';

import { LinkTerms } from './LinkTerms';

interface JoinConsentProps {
  claim: InviteClaim;
  preview: InvitePreview;
  onBack(): void;
}

function describeSharedRecords({ reportCount, logCount }: InvitePreview): string {
  const counts = { report: reportCount, 'daily log': logCount };
  const records = Object.entries(counts).flatMap(([noun, count]) => (count > 0 ? formatCount(count, noun) : []));
  if (records.length === 0) return 'You have no reports or logs yet. They will see the ones you add.';
  return `They will see your ${formatList(records, 'and')}, and any report or log you add.`;
}

export function JoinConsent({ claim, preview, onBack }: JoinConsentProps): ReactElement {
  const runtime = useRuntime();
  const acceptance = useMutation({
    mutationFn: () => acceptInvite(runtime, claim),
    onSuccess() {
      showToast('You’re linked');
      router.dismissTo('/');
      // Nudges arrive as notifications.
      void runtime.services.notifications.requestPermission();
    },
  });
  return (
    <StackScreen
      title="Join a family"
      onBack={onBack}
      footer={<Button label="Accept and share" isLoading={acceptance.isPending} onPress={() => acceptance.mutate()} />}
    >
      <Intro
        icon="people"
        title={`${preview.inviterName ?? 'A relative'} invited you`}
        message={`${preview.inviterEmail} keeps a profile for you called “${preview.memberName}”. It becomes your profile too.`}
      />
      <AccountErrorBanner error={acceptance.error} />
      <Banner tone="mild" icon="eye" message={describeSharedRecords(preview)} />
      <LinkTerms side="relative" />
    </StackScreen>
  );
}
