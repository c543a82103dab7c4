import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AccountErrorBanner } from '@/components/account/AccountErrorBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Intro } from '@/components/ui/Intro';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { formatDateTime, formatLongDate } from '@/format/dates';
import { useRuntime } from '@/hooks/useRuntime';
import type { FamilyMember } from '@/storage/repositories/members';
import { createInvite, unlinkMember } from '@/sync/linking';

import { LinkTerms } from './LinkTerms';

function composeInviteMessage(code: string): string {
  return `Join me on Labkin. Sign in, choose “Join a family” and enter this code within 48 hours: ${code}`;
}

export function InviteScreen({ member }: { member: FamilyMember }): ReactElement {
  const runtime = useRuntime();
  const creation = useMutation({ mutationFn: () => createInvite(runtime, member.id) });
  const revocation = useMutation({
    mutationFn: () => unlinkMember(runtime, member.id),
    onSuccess: () => creation.reset(),
  });
  const invite = creation.data;

  const footer = invite ? (
    <Button
      label="Share code"
      icon="share-outline"
      onPress={() => runtime.services.fileSharing.shareMessage(composeInviteMessage(invite.code))}
    />
  ) : (
    <Button label="Create invitation" isLoading={creation.isPending} onPress={() => creation.mutate()} />
  );

  return (
    <StackScreen title="Invite" subtitle={member.name} footer={footer}>
      {invite ? (
        <Card>
          <Text variant="overline" color="secondary" align="center">
            Invitation code
          </Text>
          <Text variant="title" align="center" selectable>
            {invite.code}
          </Text>
          <Text variant="subhead" color="secondary" align="center">
            It works once, until {formatDateTime(new Date(invite.expiresAt))}. They also enter their birth date, which
            you saved as {formatLongDate(member.birthDate)}.
          </Text>
          <Button
            label="Cancel invitation"
            variant="neutral"
            size="small"
            isLoading={revocation.isPending}
            onPress={() => revocation.mutate()}
          />
        </Card>
      ) : (
        <Intro
          icon="link"
          title="One profile, two phones"
          message={`${member.name} can log habits, scan reports and get your nudges in their own account.`}
        />
      )}
      <AccountErrorBanner error={creation.error ?? revocation.error} />
      <LinkTerms side="organizer" />
    </StackScreen>
  );
}
