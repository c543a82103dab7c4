import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Member } from '@/domain/records';
import { spacing } from '@/theme/metrics';

interface RecapRowProps {
  member: Member;
  value: string;
  /** The graphic under the name and the value. */
  children: ReactNode;
}

export function RecapRow({ member, value, children }: RecapRowProps): ReactElement {
  return (
    <Row gap={spacing.md} style={styles.row}>
      <Avatar member={member} size={40} />
      <Column gap={6} isFlexible>
        <Row gap={spacing.xs} justify="space-between" isWrapping>
          <Text variant="bodyStrong">{member.name}</Text>
          <Text variant="subhead" color="secondary">
            {value}
          </Text>
        </Row>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
