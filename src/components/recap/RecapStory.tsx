import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/components/ui/useGoBack';
import type { Recap } from '@/domain/recap/recap';
import { formatShortDayMonth } from '@/format/dates';
import { useBodyUnits } from '@/hooks/useBodyUnits';
import { withOpacity } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { RecapPage } from './RecapPage';
import { buildRecapPages } from './recapPages';

/** A tap in this fraction of the screen's width, from the left, goes to the previous page. */
const PREVIOUS_TAP_WIDTH_RATIO = 1 / 3;

export function RecapStory({ recap }: { recap: Recap }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const goBack = useGoBack();
  const pages = buildRecapPages(recap, useBodyUnits());
  const [pageIndex, setPageIndex] = useState(0);
  const page = pages[pageIndex] ?? pages[0];
  const isLastPage = pageIndex >= pages.length - 1;

  function showPage(index: number): void {
    const newPage = pages[index];
    if (!newPage) return;
    setPageIndex(index);
    AccessibilityInfo.announceForAccessibility(`${newPage.overline}. ${newPage.title}. ${newPage.message}`);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <LinearGradient colors={[withOpacity(page.color, 0.2), withOpacity(page.color, 0)]} style={styles.gradient} />
      <Column style={styles.bar}>
        <Row gap={spacing.xs} accessible role="progressbar" aria-label={`Page ${pageIndex + 1} of ${pages.length}`}>
          {pages.map(({ overline }, index) => (
            <View key={overline} style={[styles.segment, index > pageIndex && styles.unreadSegment]} />
          ))}
        </Row>
        <Row>
          <Column gap={0} isFlexible>
            <Text variant="bodyStrong">Weekly recap</Text>
            <Text variant="caption">{`${formatShortDayMonth(recap.firstDate)} – ${formatShortDayMonth(recap.lastDate)}`}</Text>
          </Column>
          <IconButton label="Close" icon="close" variant="plain" color="text" iconSize={26} onPress={goBack} />
        </Row>
      </Column>
      <ScrollView key={pageIndex} contentContainerStyle={styles.scrollContent}>
        {/* Screen readers use the buttons below. */}
        <Pressable
          accessible={false}
          onPress={({ nativeEvent }) =>
            showPage(pageIndex + (nativeEvent.pageX < width * PREVIOUS_TAP_WIDTH_RATIO ? -1 : 1))
          }
          style={styles.page}
        >
          <Animated.View entering={FadeIn}>
            <RecapPage {...page} />
          </Animated.View>
        </Pressable>
      </ScrollView>
      <Row style={styles.bar}>
        {pageIndex > 0 && <Button label="Previous" variant="neutral" onPress={() => showPage(pageIndex - 1)} />}
        <Button
          label={isLastPage ? 'Done' : 'Next'}
          onPress={isLastPage ? goBack : () => showPage(pageIndex + 1)}
          style={styles.nextButton}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '45%' },
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.text },
  unreadSegment: { opacity: 0.16 },
  scrollContent: { flexGrow: 1 },
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  nextButton: { flex: 1 },
}));
