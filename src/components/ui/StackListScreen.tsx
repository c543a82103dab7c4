import type { ReactElement } from 'react';

import { ScreenList, type ScreenListOptions } from './ScreenList';
import { StackFrame, type StackFrameOptions } from './StackFrame';

export function StackListScreen<Item>({
  title,
  subtitle,
  actions,
  footer,
  fallbackHref,
  onBack,
  ...list
}: StackFrameOptions & ScreenListOptions<Item>): ReactElement {
  return (
    <StackFrame {...{ title, subtitle, actions, footer, fallbackHref, onBack }}>
      {(scrollProps) => <ScreenList {...list} {...scrollProps} />}
    </StackFrame>
  );
}
