import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { ImageRegion } from '@/domain/review/row';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { RegionHighlight } from './RegionHighlight';
import type { PageImage } from './usePageImage';
import {
  createZoomLayout,
  getInitialZoom,
  panImage,
  scaleImage,
  type Point,
  type Size,
  type Zoom,
} from './zoomGeometry';

const BUTTON_FACTOR = 1.6;
const DOUBLE_TAP_FACTOR = 2.5;

interface ZoomableImageProps {
  label: string;
  image: PageImage;
  frame: Size;
  /** The line to mark and to magnify at first. */
  region?: ImageRegion;
}

/** Fills `frame` with an image that zooms by pinching, by a double tap and by buttons. */
export function ZoomableImage({ label, image, frame, region }: ZoomableImageProps): ReactElement {
  const styles = useStyles();
  const layout = createZoomLayout(frame, image.aspectRatio);
  const zoom = useSharedValue(getInitialZoom(layout, region));
  const center = { x: frame.width / 2, y: frame.height / 2 };

  /** `position` is relative to the top left corner of the frame, as in gesture events. */
  function computeZoom(factor: number, position: Point): Zoom {
    'worklet';
    return scaleImage(zoom.get(), factor, { x: position.x - center.x, y: position.y - center.y }, layout);
  }

  function animateZoom(factor: number, position: Point): void {
    'worklet';
    zoom.set(withTiming({ ...computeZoom(factor, position) }));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => {
      zoom.set(computeZoom(event.scaleChange, { x: event.focalX, y: event.focalY }));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange((event) => {
        zoom.set(panImage(zoom.get(), { x: event.changeX, y: event.changeY }, layout));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(spacing.xl)
      .onEnd((event) => {
        animateZoom(zoom.get().scale > 1 ? 0 : DOUBLE_TAP_FACTOR, event);
      }),
  );

  const transform = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={styles.viewport}>
          <Animated.View style={[layout.image, transform]}>
            {/* By default Android decodes a local image at the size of its view, which blurs when magnified. */}
            <Image source={{ uri: image.uri }} resizeMethod="none" style={StyleSheet.absoluteFill} />
            {region && <RegionHighlight region={region} />}
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap={0} style={styles.controls}>
        <IconButton
          label="Zoom out"
          icon="remove"
          variant="plain"
          color="text"
          onPress={() => animateZoom(1 / BUTTON_FACTOR, center)}
        />
        <IconButton
          label="Zoom in"
          icon="add"
          variant="plain"
          color="text"
          onPress={() => animateZoom(BUTTON_FACTOR, center)}
        />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  controls: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: colors.floatingShadow,
  },
}));
