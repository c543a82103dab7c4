import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';

export const LABEL_WIDTH = 68;
export const LABEL_HEIGHT = 16;

interface ChartLabelProps {
  text: string;
  /** The position of the label's centre, or of the edge that `align` names. */
  x: number;
  top: number;
  align?: 'left' | 'center' | 'right';
  isStrong?: boolean;
}

const OFFSETS_BY_ALIGNMENT = { left: 0, center: LABEL_WIDTH / 2, right: LABEL_WIDTH };

/** Text at a fixed position in a plot. It does not scale, so the chart's spoken summary must repeat it. */
export function ChartLabel({ text, x, top, align = 'center', isStrong }: ChartLabelProps): ReactElement {
  return (
    <Text
      variant={isStrong ? 'badge' : 'caption'}
      color={isStrong ? 'text' : 'secondary'}
      align={align}
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, { top, left: x - OFFSETS_BY_ALIGNMENT[align] }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH, fontSize: 12, lineHeight: LABEL_HEIGHT },
});
