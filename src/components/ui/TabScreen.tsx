import type { ReactElement, ReactNode } from 'react';

import { LargeTitle, type LargeTitleProps } from './LargeTitle';
import { ScreenScrollView } from './ScreenScrollView';
import { TabFrame } from './TabFrame';

export function TabScreen({ children, ...header }: LargeTitleProps & { children: ReactNode }): ReactElement {
  return (
    <TabFrame title={header.title}>
      {(scrollProps) => (
        <ScreenScrollView {...scrollProps}>
          <LargeTitle {...header} />
          {children}
        </ScreenScrollView>
      )}
    </TabFrame>
  );
}
