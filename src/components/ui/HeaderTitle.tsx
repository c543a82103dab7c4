import type { ReactElement } from 'react';

import { Column } from './Column';
import { Text } from './Text';

interface HeaderTitleProps {
  title: string;
  subtitle?: string;
  maxLineCount: number;
}

export function HeaderTitle({ title, subtitle, maxLineCount }: HeaderTitleProps): ReactElement {
  return (
    <Column gap={0} isFlexible>
      <Text role="heading" variant="heading" numberOfLines={maxLineCount}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="secondary" numberOfLines={maxLineCount}>
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}
