import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import type { Action } from './Button';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePressHandler';

interface BannerProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  actions?: readonly Action[];
  /** Fills the banner with the tone's text colour. */
  isStrong?: boolean;
  /** Makes the whole banner a button. Requires `title`, and excludes `actions`. */
  onPress?: PressHandler;
  children?: ReactNode;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  normal: 'checkmark-circle',
  mild: 'information-circle',
  moderate: 'warning',
  severe: 'medkit',
};

export function Banner({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  actions = [],
  isStrong,
  onPress,
  children,
}: BannerProps): ReactElement {
  const { text, tint } = useTheme().colors.tones[tone];
  const messageColor = isStrong ? 'onInverse' : 'text';
  const emphasisColor = isStrong || tone === 'neutral' ? messageColor : tone;

  const content = (
    <Row gap={spacing.md} align="flex-start" style={[styles.banner, { backgroundColor: isStrong ? text : tint }]}>
      <Icon name={icon} color={isStrong ? 'onInverse' : tone} size={title ? 22 : 20} />
      <Column gap={2} isFlexible>
        {title ? (
          <Row align="flex-start" justify="space-between">
            <Text variant="bodyStrong" color={emphasisColor}>
              {title}
            </Text>
            {onPress && <Icon name="chevron-forward" color={emphasisColor} />}
          </Row>
        ) : null}
        {message ? (
          <Text variant="subhead" color={messageColor}>
            {message}
          </Text>
        ) : null}
        {children}
        {actions.length > 0 && (
          <Row gap={spacing.xl} rowGap={0} isWrapping style={styles.actions}>
            {actions.map((action) => (
              <Touchable key={action.label} label={action.label} onPress={action.onPress} style={styles.action}>
                <Text variant="subheadStrong" color={emphasisColor} style={styles.actionLabel}>
                  {action.label}
                </Text>
              </Touchable>
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );

  if (!onPress) return content;
  return (
    <Touchable label={[title, message].filter(Boolean).join('. ')} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radius.button },
  actions: { marginBottom: -spacing.sm },
  action: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  actionLabel: { paddingVertical: spacing.sm, textDecorationLine: 'underline' },
});
