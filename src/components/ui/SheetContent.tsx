import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { HeaderTitle } from './HeaderTitle';
import { IconButton } from './IconButton';
import { useTopOverlayId } from './overlayStack';
import { Row } from './Row';

interface SheetContentProps {
  overlayId: string;
  title: string;
  subtitle?: string;
  onRequestClose: () => unknown;
  children: ReactNode;
}

export function SheetContent({
  overlayId,
  title,
  subtitle,
  onRequestClose,
  children,
}: SheetContentProps): ReactElement {
  // True under another overlay, and during the closing animation, when a second tap could repeat a save.
  const isInactive = useTopOverlayId() !== overlayId;

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={isInactive}
      onAccessibilityEscape={onRequestClose}
      style={[styles.content, isInactive && styles.inactive]}
    >
      <Row>
        <HeaderTitle title={title} subtitle={subtitle} maxLineCount={4} />
        <IconButton label="Close" icon="close" onPress={onRequestClose} />
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  inactive: { pointerEvents: 'none' },
});
