import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { AccountErrorBanner } from '@/components/account/AccountErrorBanner';
import { describeAccountError, getErrorCode } from '@/components/account/errorText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Intro } from '@/components/ui/Intro';
import { StackScreen } from '@/components/ui/StackScreen';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { previewInvite, type InviteClaim, type InvitePreview } from '@/sync/linking';
import { spacing } from '@/theme/metrics';

const claimSchema = z.object({
  code: z
    .string()
    // People paste the whole invitation message, which ends with the code after a colon.
    .transform((text) => text.slice(text.lastIndexOf(':') + 1).trim())
    .pipe(z.string().min(1, 'Enter the code that you were sent.').max(20, 'A code has 10 letters and digits.')),
  birthDate: z.string().min(1, 'Choose your birth date.'),
});

function findRejectedField(error: unknown): keyof InviteClaim | null {
  if (getErrorCode(error) === 'invite_not_found') return 'code';
  return getErrorCode(error) === 'birth_date_mismatch' ? 'birthDate' : null;
}

interface JoinFormProps {
  initialClaim: InviteClaim;
  onPreview(claim: InviteClaim, preview: InvitePreview): void;
}

export function JoinForm({ initialClaim, onPreview }: JoinFormProps): ReactElement {
  const runtime = useRuntime();
  const today = useToday();
  const form = useForm({ resolver: zodResolver(claimSchema), defaultValues: initialClaim });
  const lookup = useMutation({
    mutationFn: (claim: InviteClaim) => previewInvite(runtime, claim),
    onSuccess: (preview, claim) => onPreview(claim, preview),
    onError(error) {
      const fieldName = findRejectedField(error);
      if (fieldName) form.setError(fieldName, { message: describeAccountError(error) });
    },
  });

  return (
    <StackScreen
      title="Join a family"
      footer={
        <>
          {!findRejectedField(lookup.error) && <AccountErrorBanner error={lookup.error} />}
          <Button
            label="Continue"
            isLoading={lookup.isPending}
            onPress={form.handleSubmit((claim) => lookup.mutate(claim))}
          />
        </>
      }
    >
      <Intro
        icon="link"
        title="Enter your invitation"
        message="You’ll see who invited you before anything is shared."
      />
      <Card style={{ gap: spacing.lg }}>
        <FormTextField
          control={form.control}
          name="code"
          label="Invitation code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Controller
          control={form.control}
          name="birthDate"
          render={({ field, fieldState }) => (
            <DateField
              label="Your birth date"
              hint="This makes sure that you join the right profile."
              value={field.value || null}
              maximumDate={today}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </StackScreen>
  );
}
