import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { Column } from './Column';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface IntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** A centred icon, heading and sentence. */
export function Intro({ icon, tone, title, message }: IntroProps): ReactElement {
  return (
    <Column gap={6} style={styles.intro}>
      <Column align="center" style={styles.icon}>
        <IconTile icon={icon} tone={tone} size={60} />
      </Column>
      <Text role="heading" variant="cardTitle" align="center">
        {title}
      </Text>
      <Text variant="subhead" color="secondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { alignSelf: 'center', width: '100%', maxWidth: 340, padding: spacing.md },
  icon: { marginBottom: spacing.sm },
});
