import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

interface ContextChipProps {
  title: string;
  summary: string;
  /** Applies until the user toggles the chip. */
  isExpandedByDefault: boolean;
}

export function ContextChip({ title, summary, isExpandedByDefault }: ContextChipProps): ReactElement {
  const styles = useStyles();
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const isExpanded = isExpandedByUser ?? isExpandedByDefault;
  return (
    <View role="group" aria-label={title} style={styles.chip}>
      <Touchable label={title} aria-expanded={isExpanded} onPress={() => setIsExpandedByUser(!isExpanded)}>
        <Row gap={6} style={styles.header}>
          <Icon name="shield-checkmark-outline" size={16} />
          <Text variant="captionStrong" style={styles.title}>
            {title}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
        </Row>
      </Touchable>
      {isExpanded && (
        <Text variant="caption" color="secondary" style={styles.summary}>
          {summary}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: { alignSelf: 'flex-end', maxWidth: '88%', borderRadius: radius.button, backgroundColor: colors.track },
  header: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.md },
  title: { flexGrow: 1, paddingVertical: spacing.sm },
  summary: { marginTop: -spacing.sm, paddingHorizontal: spacing.md, paddingBottom: 10, pointerEvents: 'none' },
}));
