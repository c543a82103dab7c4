import type { ReactElement } from 'react';

import { spacing } from '@/theme/metrics';

import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface IconParagraphProps {
  icon: IconName;
  title: string;
  text: string;
}

export function IconParagraph({ icon, title, text }: IconParagraphProps): ReactElement {
  return (
    <Row gap={spacing.md} align="flex-start">
      <Icon name={icon} color="accent" size={22} />
      <Column gap={2} isFlexible>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="subhead" color="secondary">
          {text}
        </Text>
      </Column>
    </Row>
  );
}
