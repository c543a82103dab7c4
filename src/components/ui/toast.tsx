import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Toast from 'react-native-root-toast';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { describeFailure } from './failureMessage';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

// A negative position is measured from the bottom edge. This one clears the tab bar and a one-button footer.
const POSITION = -96;
const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

let visibleToast: unknown;

/** Confirms a completed action, with a haptic. */
export function showToast(message: string): void {
  replaceToast(message, 'checkmark-circle', SUCCESS_DURATION_MS);
  void notificationAsync(NotificationFeedbackType.Success);
}

export function showErrorToast(message: string): void {
  replaceToast(message, 'alert-circle', ERROR_DURATION_MS);
  void notificationAsync(NotificationFeedbackType.Error);
}

/** Reports an action that failed with an error for which its screen has no message of its own. */
export function showFailureToast(error: unknown): void {
  showErrorToast(describeFailure(error));
}

export function hideToast(): void {
  if (visibleToast) Toast.hide(visibleToast);
  visibleToast = undefined;
}

function replaceToast(message: string, icon: IconName, duration: number): void {
  hideToast();
  visibleToast = Toast.show(<ToastContent message={message} icon={icon} />, {
    duration,
    position: POSITION,
    opacity: 1,
    shadow: false,
    // The library misses a keyboard that is already open, so ToastContent follows the keyboard itself.
    keyboardAvoiding: false,
    containerStyle: { padding: 0, backgroundColor: 'transparent' },
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastContent({ message, icon }: { message: string; icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardStickyView>
      <Row style={styles.toast}>
        <Icon name={icon} color="onInverse" size={18} />
        <Text variant="subheadStrong" color="onInverse">
          {message}
        </Text>
      </Row>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.inverse,
    boxShadow: colors.floatingShadow,
  },
}));
