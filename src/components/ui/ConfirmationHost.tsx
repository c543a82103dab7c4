import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Button } from './Button';
import { Column } from './Column';
import { type ConfirmationRequest, resolveConfirmation, useConfirmationRequest } from './confirmation';
import { useOverlay } from './overlayStack';
import { Text } from './Text';

function cancelConfirmation(): void {
  resolveConfirmation(false);
}

/** Renders the dialog for `requestConfirmation`. */
export function ConfirmationHost(): ReactElement | null {
  const request = useConfirmationRequest();
  useEffect(() => cancelConfirmation, []);
  return request && <ConfirmationDialog request={request} />;
}

function ConfirmationDialog({ request }: { request: ConfirmationRequest }): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;
  const styles = useStyles();
  useOverlay(cancelConfirmation);

  return (
    <Animated.View entering={FadeIn.duration(150)} style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancelConfirmation}
        style={styles.dialog}
      >
        <ScrollView persistentScrollbar alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message.split('\n\n').map((paragraph) => (
            <Text key={paragraph} variant="subhead" color="secondary">
              {paragraph}
            </Text>
          ))}
        </ScrollView>
        <Column>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => resolveConfirmation(true)}
          />
          <Button label={cancelLabel} variant="neutral" onPress={cancelConfirmation} />
        </Column>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl, backgroundColor: colors.scrim },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '88%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: colors.floatingShadow,
  },
  text: { gap: spacing.sm },
}));
