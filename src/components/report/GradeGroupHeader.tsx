import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradeBadge } from '@/components/ui/GradeBadge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Grade } from '@/domain/lab/grade';
import type { MarkerSummary } from '@/domain/lab/summary';
import { spacing } from '@/theme/metrics';

interface GradeGroupHeaderProps {
  grade: Grade;
  summary: MarkerSummary;
  /** The state of the normal group, the only one that collapses. */
  isExpanded: boolean;
  onToggle: () => void;
}

export function GradeGroupHeader({ grade, summary, isExpanded, onToggle }: GradeGroupHeaderProps): ReactElement {
  const count = summary.gradeCounts[grade];
  const { ungradedCount } = summary;
  if (grade !== 'normal') {
    return (
      <View accessible role="heading" style={styles.header}>
        <GradeBadge grade={grade} detail={count} />
      </View>
    );
  }

  const counts = [count > 0 && `${count} normal`, ungradedCount > 0 && `${ungradedCount} not graded`];
  return (
    <Touchable label={counts.filter(Boolean).join(', ')} aria-expanded={isExpanded} onPress={onToggle}>
      <Row gap={spacing.xs} style={styles.header}>
        <Row isWrapping style={styles.badges}>
          {count > 0 && <GradeBadge grade="normal" detail={count} />}
          {ungradedCount > 0 && <GradeBadge grade="ungraded" detail={ungradedCount} />}
        </Row>
        <Text variant="captionStrong" color="secondary">
          {isExpanded ? 'Hide' : 'Show'}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.md }, badges: { flex: 1 } });
