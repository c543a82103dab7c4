import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { UnlockPrompt } from './UnlockPrompt';
import { useAppLock } from './useAppLock';

/** Covers `children` while the app is locked or inactive. They stay mounted, so unsaved work survives a lock. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { isLocked, isInactive, unlockApp } = useAppLock();
  const isCovered = isLocked || isInactive;

  return (
    <View style={styles.root}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.root}>
        {children}
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <BrandMark size={84} />
          {isLocked && <UnlockPrompt onUnlock={unlockApp} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1 },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
    backgroundColor: colors.background,
  },
}));
