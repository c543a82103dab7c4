import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { withOpacity } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';

export interface RecapPageContent {
  overline: string;
  title: string;
  message: string;
  icon: IconName;
  color: string;
  body: ReactNode;
}

export function RecapPage({ overline, title, message, icon, color, body }: RecapPageContent): ReactElement {
  const halo = [styles.halo, { backgroundColor: withOpacity(color, 0.12) }];
  return (
    <Column gap={spacing.xl}>
      <Column align="center">
        <View style={[halo, styles.illustration]}>
          <View style={halo}>
            <Icon name={icon} fill={color} size={40} />
          </View>
        </View>
        <Text variant="overline" align="center">
          {overline}
        </Text>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
      {body}
    </Column>
  );
}

const styles = StyleSheet.create({
  halo: { width: 72, height: 72, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  illustration: { width: 100, height: 100, marginBottom: spacing.sm },
});
