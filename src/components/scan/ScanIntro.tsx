import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { MAX_PAGE_COUNT } from '@/domain/records';
import { dataColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

const RESULT_LINES = [
  { nameWidth: 34, color: dataColors.normal },
  { nameWidth: 26, color: dataColors.normal },
  { nameWidth: 38, color: dataColors.moderate },
  { nameWidth: 22, color: dataColors.normal },
  { nameWidth: 31, color: dataColors.mild },
];

const VIEWFINDER_PATH =
  'M3 28V15A12 12 0 0 1 15 3H28M108 3H121A12 12 0 0 1 133 15V28M133 128V141A12 12 0 0 1 121 153H108M28 153H15A12 12 0 0 1 3 141V128';

/** Shown until the first page is added. */
export function ScanIntro(): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <Column gap={6} align="center">
        <View aria-hidden style={styles.illustration}>
          <Svg width={136} height={156}>
            <Rect x={18} y={16} width={100} height={124} rx={8} fill={colors.field} stroke={colors.fieldBorder} />
            <Rect x={30} y={29} width={44} height={7} rx={3.5} fill={colors.secondary} />
            {RESULT_LINES.map(({ nameWidth, color }, index) => (
              <G key={nameWidth} transform={`translate(30 ${52 + index * 17})`}>
                <Rect width={nameWidth} height={6} rx={3} fill={colors.fieldBorder} />
                <Rect x={47} width={15} height={6} rx={3} fill={colors.secondary} />
                <Circle cx={72} cy={3} r={4} fill={color} />
              </G>
            ))}
            <Path d={VIEWFINDER_PATH} fill="none" stroke={colors.accent} strokeWidth={4} strokeLinecap="round" />
          </Svg>
        </View>
        <Text role="heading" variant="cardTitle" align="center">
          Add the pages with results
        </Text>
        <Text variant="subhead" color="secondary" align="center">
          Up to {MAX_PAGE_COUNT} pages. Lay each one flat, in good light. If the lab sent a PDF, that reads best.
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ illustration: { paddingVertical: spacing.md } });
