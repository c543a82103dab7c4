import type { Href } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { BackInterceptor } from './BackInterceptor';
import { HeaderTitle } from './HeaderTitle';
import { IconButton } from './IconButton';
import { Row } from './Row';
import type { ScreenScrollProps } from './ScreenScrollView';
import { useGoBack } from './useGoBack';

export interface StackFrameOptions {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
  /** Where the back button leads when the screen was opened by a deep link. */
  fallbackHref?: Href;
  /** Replaces going back, whether by the back button, a swipe or Android's back button. */
  onBack?: () => unknown;
}

type StackFrameProps = StackFrameOptions & { children: (scrollProps: ScreenScrollProps) => ReactNode };

/** The header and footer around the body of a stack screen. */
export function StackFrame({
  title,
  subtitle,
  actions,
  footer,
  fallbackHref,
  onBack,
  children,
}: StackFrameProps): ReactElement {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const goBack = useGoBack(fallbackHref);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const insets = footer ? { bottomInset: 0, footerHeight } : { bottomInset: safeArea.bottom, footerHeight: 0 };

  return (
    <View style={[styles.screen, { paddingTop: safeArea.top }]}>
      {onBack && <BackInterceptor onBack={onBack} />}
      <Row gap={0} style={[styles.header, isScrolled && styles.dividedHeader]}>
        <IconButton
          label="Back"
          icon="chevron-back"
          variant="plain"
          color="text"
          iconSize={26}
          onPress={onBack ?? goBack}
        />
        <HeaderTitle title={title} subtitle={subtitle} maxLineCount={2} />
        {actions ? <Row style={styles.actions}>{actions}</Row> : null}
      </Row>
      {children({ ...insets, onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.xs) })}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: safeArea.bottom }}
          style={[styles.footer, { paddingBottom: safeArea.bottom }]}
        >
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)} style={styles.footerContent}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 62,
    paddingLeft: 6,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.background,
  },
  dividedHeader: { borderBottomColor: colors.border },
  actions: { marginLeft: spacing.sm },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
