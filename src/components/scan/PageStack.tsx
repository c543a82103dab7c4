import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { ReportPage } from '@/storage/repositories/reportPages';
import { withOpacity } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { PageThumbnail } from './PageThumbnail';

const PAGE_HEIGHT = 190;
const BEAM_HEIGHT = 56;
const SWEEP_DURATION_MS = 2200;
const PAGE_TRANSFORMS = [
  [],
  [{ translateX: 46 }, { rotate: '7deg' }, { scale: 0.88 }],
  [{ translateX: -46 }, { rotate: '-7deg' }, { scale: 0.88 }],
];

function ScanBeam(): ReactElement {
  const styles = useStyles();
  const { accent } = useTheme().colors;
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 0.5 : 0);
  useEffect(() => {
    if (!isMotionReduced) progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1));
  }, [isMotionReduced, progress]);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * (PAGE_HEIGHT + BEAM_HEIGHT) }],
  }));
  return (
    <Animated.View style={[styles.beam, position]}>
      <LinearGradient colors={[withOpacity(accent, 0), withOpacity(accent, 0.35)]} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

/** The first pages of a report, fanned out. */
export function PageStack({ pages, isScanning }: { pages: ReportPage[]; isScanning?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {pages.slice(0, PAGE_TRANSFORMS.length).map((page, index) => (
        <PageThumbnail
          key={page.fileName}
          page={page}
          style={[styles.page, { zIndex: PAGE_TRANSFORMS.length - index, transform: PAGE_TRANSFORMS[index] }]}
        >
          {isScanning && index === 0 && <ScanBeam />}
        </PageThumbnail>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { height: PAGE_HEIGHT, alignItems: 'center', marginVertical: spacing.md },
  page: { position: 'absolute', height: PAGE_HEIGHT, boxShadow: colors.floatingShadow },
  beam: {
    position: 'absolute',
    top: -BEAM_HEIGHT,
    width: '100%',
    height: BEAM_HEIGHT,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
}));
