import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImageRegion } from '@/domain/review/row';
import { dataColors, withOpacity } from '@/theme/colors';

/** The margin around the region, as a fraction of its height. */
const MARGIN_RATIO = 0.15;

/** Marks a line of a page. Its parent has the size of the page's image. */
export function RegionHighlight({ region: { x, y, width, height } }: { region: ImageRegion }): ReactElement {
  const margin = height * MARGIN_RATIO;
  return (
    <View
      style={[
        styles.highlight,
        {
          left: `${(x - margin) * 100}%`,
          top: `${(y - margin) * 100}%`,
          width: `${(width + 2 * margin) * 100}%`,
          height: `${(height + 2 * margin) * 100}%`,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', borderRadius: 2, backgroundColor: withOpacity(dataColors.mild, 0.22) },
});
