import type { ReactElement } from 'react';

import { disclaimerParagraphs, limitParagraphs } from '@/components/settings/notices';
import { NoticeSection } from '@/components/settings/NoticeSection';
import { StackScreen } from '@/components/ui/StackScreen';

export default function DisclaimerScreen(): ReactElement {
  return (
    <StackScreen title="Medical disclaimer" fallbackHref="/settings">
      <NoticeSection title="What Labkin is" paragraphs={disclaimerParagraphs} />
      <NoticeSection title="Its limits" paragraphs={limitParagraphs} />
    </StackScreen>
  );
}
