import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import type { Member } from '@/domain/records';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Avatar } from './Avatar';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Leaves part of the previous chip visible, which shows that the row scrolls.
const SCROLL_MARGIN = 96;

interface MemberSwitcherProps {
  members: readonly Pick<Member, 'id' | 'name' | 'color'>[];
  selectedId: string | null | undefined;
  onSelect: (memberId: string) => unknown;
  /** Shows every member on several lines, without scrolling. */
  isWrapping?: boolean;
}

/** A horizontal row of members that keeps the selected one in view. */
export function MemberSwitcher({ members, selectedId, onSelect, isWrapping }: MemberSwitcherProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({});
  const { width } = useWindowDimensions();
  const selectedOffset = offsetsById[selectedId ?? ''];

  useEffect(() => {
    if (selectedOffset !== undefined) scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset, width]);

  const chips = (
    <Row role="radiogroup" aria-label="Family member" rowGap={0} isWrapping={isWrapping}>
      {members.map((member) => {
        const isSelected = member.id === selectedId;
        const textColor = isSelected ? 'onInverse' : 'text';
        return (
          <Touchable
            key={member.id}
            role="radio"
            label={member.name}
            aria-checked={isSelected}
            onPress={() => onSelect(member.id)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsById((offsets) => ({ ...offsets, [member.id]: layout.x }))
            }
            style={styles.target}
          >
            <Row gap={6} style={[styles.chip, isSelected && styles.selected]}>
              <Avatar member={member} size={27} textColor={textColor} />
              <Text variant="subheadStrong" color={textColor} numberOfLines={1}>
                {member.name}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );

  if (isWrapping) return chips;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
  target: { minHeight: MIN_TARGET_SIZE, paddingVertical: 2, justifyContent: 'center' },
  chip: {
    maxWidth: 200,
    padding: 6,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  selected: { backgroundColor: colors.inverse },
}));
