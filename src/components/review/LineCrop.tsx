import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { getPagesHref } from '@/components/scan/pagesHref';
import { RegionHighlight } from '@/components/scan/RegionHighlight';
import { usePageImage } from '@/components/scan/usePageImage';
import { Touchable } from '@/components/ui/Touchable';
import type { ImageRegion, ReviewRow } from '@/domain/review/row';
import { getRowName } from '@/domain/review/rowCode';
import { MIN_TARGET_SIZE, radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { computeCropLayout } from './cropLayout';

interface CropImageProps {
  label: string;
  fileName: string;
  region: ImageRegion;
  onPress(): void;
}

function CropImage({ label, fileName, region, onPress }: CropImageProps): ReactNode {
  const styles = useStyles();
  const { data: image, isError } = usePageImage(fileName);
  const [width, setWidth] = useState(0);
  if (isError) return null;

  const layout = image && width > 0 ? computeCropLayout(region, image.aspectRatio, width) : null;
  return (
    <View style={styles.frame}>
      {/* Gesture Handler's ScrollView also scrolls inside a bottom sheet. */}
      <ScrollView
        horizontal
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Touchable label={label} onPress={onPress} style={[styles.crop, layout?.crop]}>
          {image && layout && (
            <View style={[styles.page, layout.image]}>
              <Image source={{ uri: image.uri }} style={StyleSheet.absoluteFill} />
              <RegionHighlight region={region} />
            </View>
          )}
        </Touchable>
      </ScrollView>
    </View>
  );
}

/** The line of the page that `row` was read from. It opens the page viewer at that line. */
export function LineCrop({ reportId, row }: { reportId: string; row: ReviewRow }): ReactNode {
  if (!row.extraction?.pageFileName) return null;
  const { pageFileName, region } = row.extraction;
  if (region.width <= 0 || region.height <= 0) return null;
  return (
    <CropImage
      label={`Show ${getRowName(row)} on the page`}
      fileName={pageFileName}
      region={region}
      onPress={() => router.navigate(getPagesHref(reportId, pageFileName, row.id))}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.track,
  },
  crop: { minHeight: MIN_TARGET_SIZE, overflow: 'hidden' },
  page: { position: 'absolute' },
}));
