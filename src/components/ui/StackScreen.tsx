import type { ReactElement, ReactNode } from 'react';

import { spacing } from '@/theme/metrics';

import { Column } from './Column';
import { ScreenScrollView } from './ScreenScrollView';
import { StackFrame, type StackFrameOptions } from './StackFrame';

type StackScreenProps = StackFrameOptions & { isScrollable?: boolean; children: ReactNode };

export function StackScreen({ isScrollable = true, children, ...frame }: StackScreenProps): ReactElement {
  return (
    <StackFrame {...frame}>
      {(scrollProps) =>
        isScrollable ? (
          <ScreenScrollView {...scrollProps}>{children}</ScreenScrollView>
        ) : (
          <Column
            gap={spacing.md}
            isFlexible
            style={{ paddingHorizontal: spacing.lg, paddingBottom: scrollProps.bottomInset + spacing.md }}
          >
            {children}
          </Column>
        )
      }
    </StackFrame>
  );
}
