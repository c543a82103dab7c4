import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { ProfileFields } from '@/components/onboarding/ProfileFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { createProfileSchema } from '@/domain/family/profileForm';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { createMember, getOwnMember } from '@/storage/repositories/members';
import { usePreferences } from '@/stores/preferences';
import { spacing } from '@/theme/metrics';

export default function ProfileRoute(): ReactElement {
  const { database } = useRuntime();
  const hasAcceptedDisclaimer = usePreferences((preferences) => preferences.hasAcceptedDisclaimer);
  const form = useForm({
    resolver: zodResolver(createProfileSchema(useToday())),
    defaultValues: { name: '', birthDate: '', sex: undefined },
  });
  const allowLeave = useDiscardGuard(form.formState.isDirty);

  // The root navigator replaces onboarding with the tabs once the owner exists.
  const createOwner = form.handleSubmit(async (profile) => {
    await database.write(async (transaction) => {
      if (!(await getOwnMember(transaction))) await createMember(transaction, { ...profile, relation: 'self' });
    });
    allowLeave();
  });

  if (!hasAcceptedDisclaimer) return <Redirect href="/onboarding" />;
  return (
    <StackScreen
      title="About you"
      subtitle="Step 2 of 2"
      fallbackHref="/welcome"
      footer={<Button label="Create my profile" onPress={createOwner} />}
    >
      <Card style={{ gap: spacing.lg }}>
        <FormProvider {...form}>
          <ProfileFields />
        </FormProvider>
      </Card>
      <Banner
        tone="accent"
        icon="people"
        message="Start with yourself. You can add parents, a partner and children next."
      />
    </StackScreen>
  );
}
