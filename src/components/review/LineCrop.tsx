import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { getPagesHref } from '@/components/scan/pagesHref';
import { RegionHighlight } from '@/components/scan/RegionHighlight';
import { usePageImage } from '@/components/scan/usePageImage';
import { IconButton } from '@/components/ui/IconButton';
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
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  if (isError) return null;

  const layout = image && width > 0 ? computeCropLayout(region, image.aspectRatio, width) : null;
  return (
    <View style={styles.frame}>
      {/* Gesture Handler's ScrollView also scrolls inside a bottom sheet. */}
      <ScrollView
        horizontal
        ref={scrollRef}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.x > 0)}
        scrollEventThrottle={100}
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
      {layout && layout.crop.width > width + 1 && (
        <IconButton
          label={isScrolled ? 'Show the start of the line' : 'Show the rest of the line'}
          icon={isScrolled ? 'chevron-back' : 'chevron-forward'}
          variant="plain"
          iconSize={18}
          onPress={() => scrollRef.current?.scrollTo({ x: isScrolled ? 0 : layout.crop.width - width })}
        />
      )}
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
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.track,
  },
  crop: { minHeight: MIN_TARGET_SIZE, overflow: 'hidden' },
  page: { position: 'absolute' },
}));
