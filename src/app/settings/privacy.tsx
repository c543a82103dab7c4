import type { ReactElement } from 'react';

import { PRIVACY_DETAIL_PARAGRAPHS, PRIVACY_SUMMARY_PARAGRAPHS } from '@/components/settings/notices';
import { NoticeSection } from '@/components/settings/NoticeSection';
import { StackScreen } from '@/components/ui/StackScreen';

export default function PrivacyRoute(): ReactElement {
  return (
    <StackScreen title="Your privacy" fallbackHref="/settings">
      <NoticeSection title="In short" paragraphs={PRIVACY_SUMMARY_PARAGRAPHS} />
      <NoticeSection title="What leaves this phone" paragraphs={PRIVACY_DETAIL_PARAGRAPHS} />
    </StackScreen>
  );
}
