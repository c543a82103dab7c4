import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { confirmDiscard } from './confirmation';
import { useOverlay } from './overlayStack';
import { SheetContent } from './SheetContent';
import { useSheetKeyboard } from './useSheetKeyboard';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Disables the closing gestures and asks before closing. */
  isDirty?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. Its children render in a portal under UiProviders. */
export function Sheet({ onClose, isDirty = false, ...content }: SheetProps): ReactElement {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const topInset = safeArea.top + spacing.xs;
  const maxHeight = useWindowDimensions().height - topInset;
  const { keyboardHeight, animatedIndex, scrollRef, contentRef, revealFocusedField } = useSheetKeyboard(maxHeight);
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  // The modal also reports the dismissal that follows unmounting, when `onClose` could close a newer sheet.
  function handleDismiss(): void {
    if (isMountedRef.current) onClose();
  }

  const overlayId = useOverlay(requestClose);

  // A notification or a deep link can open another screen, which the sheet would cover.
  const navigation = useNavigation();
  const handleBlur = useEffectEvent(requestClose);
  useEffect(() => navigation.addListener('blur', () => void handleBlur()), [navigation]);

  useEffect(() => {
    isMountedRef.current = true;
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <View aria-hidden style={[props.style, styles.backdropFrame]}>
        <BottomSheetBackdrop
          {...props}
          style={[props.style, styles.backdrop]}
          opacity={1}
          appearsOnIndex={0}
          disappearsOnIndex={-1}
          pressBehavior={isDirty ? 'none' : 'close'}
        />
      </View>
    ),
    [isDirty, styles],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the sheet is a single "adjustable" element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={topInset}
      animatedIndex={animatedIndex}
      enablePanDownToClose={!isDirty}
      onDismiss={handleDismiss}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        {/* The sheet takes the height of its content, so the padding lifts the content above the keyboard. */}
        <View
          ref={contentRef}
          collapsable={false}
          onLayout={revealFocusedField}
          onFocus={revealFocusedField}
          style={{ paddingBottom: Math.max(safeArea.bottom, keyboardHeight) + spacing.lg }}
        >
          <SheetContent {...content} overlayId={overlayId} onRequestClose={requestClose} />
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdropFrame: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
  },
}));
