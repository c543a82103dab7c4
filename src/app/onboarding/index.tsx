import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DISCLAIMER_PARAGRAPHS, PRIVACY_SUMMARY_PARAGRAPHS } from '@/components/settings/notices';
import { NoticeSection } from '@/components/settings/NoticeSection';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { updatePreferences } from '@/stores/preferences';

export default function DisclaimerRoute(): ReactElement {
  const { intent } = useLocalSearchParams<{ intent?: 'restore' }>();

  function acceptDisclaimer(): void {
    updatePreferences({ hasAcceptedDisclaimer: true });
    router.navigate(intent === 'restore' ? '/onboarding/existing-data' : '/onboarding/profile');
  }

  return (
    <StackScreen
      title="Before you start"
      subtitle="Step 1 of 2"
      fallbackHref="/welcome"
      footer={<Button label="Accept and continue" onPress={acceptDisclaimer} />}
    >
      <NoticeSection title="Medical disclaimer" paragraphs={DISCLAIMER_PARAGRAPHS} />
      <NoticeSection title="Your privacy" paragraphs={PRIVACY_SUMMARY_PARAGRAPHS} />
    </StackScreen>
  );
}
