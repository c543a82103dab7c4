import type { ReactElement } from 'react';

import { privacyDetailParagraphs, privacySummaryParagraphs } from '@/components/settings/notices';
import { NoticeSection } from '@/components/settings/NoticeSection';
import { StackScreen } from '@/components/ui/StackScreen';

export default function PrivacyScreen(): ReactElement {
  return (
    <StackScreen title="Your privacy" fallbackHref="/settings">
      <NoticeSection title="In short" paragraphs={privacySummaryParagraphs} />
      <NoticeSection title="What leaves this phone" paragraphs={privacyDetailParagraphs} />
    </StackScreen>
  );
}
