import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export function UndoBar({ message, onUndo }: { message: string; onUndo(): void }): ReactElement {
  return (
    <Row justify="space-between" style={useStyles().bar}>
      <Text aria-live="polite" variant="subhead" numberOfLines={2}>
        {message}
      </Text>
      <Button label="Undo" icon="arrow-undo" variant="text" onPress={onUndo} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { paddingHorizontal: spacing.lg, borderRadius: radius.button, backgroundColor: colors.tones.accent.tint },
}));
