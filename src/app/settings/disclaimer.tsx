import type { ReactElement } from 'react';

import { DISCLAIMER_PARAGRAPHS, LIMIT_PARAGRAPHS } from '@/components/settings/notices';
import { NoticeSection } from '@/components/settings/NoticeSection';
import { StackScreen } from '@/components/ui/StackScreen';

export default function DisclaimerRoute(): ReactElement {
  return (
    <StackScreen title="Medical disclaimer" fallbackHref="/settings">
      <NoticeSection title="What Labkin is" paragraphs={DISCLAIMER_PARAGRAPHS} />
      <NoticeSection title="Its limits" paragraphs={LIMIT_PARAGRAPHS} />
    </StackScreen>
  );
}
