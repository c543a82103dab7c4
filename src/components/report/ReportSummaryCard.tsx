import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { GRADE_LABELS, type DisplayGrade } from '@/components/ui/grades';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { MarkerSummary } from '@/domain/lab/summary';
import { formatCount } from '@/format/text';
import { dataColors } from '@/theme/colors';
import { radius } from '@/theme/metrics';

const BAR_GRADES: DisplayGrade[] = ['severe', 'moderate', 'mild', 'normal', 'ungraded'];
const BAR_HEIGHT = 10;

export function ReportSummaryCard({ summary }: { summary: MarkerSummary }): ReactElement {
  const { gradeCounts, gradedCount, ungradedCount, differingTextCount } = summary;
  const counts = { ...gradeCounts, ungraded: ungradedCount };
  const grades = BAR_GRADES.filter((grade) => counts[grade] > 0);
  const spokenCounts = grades.map((grade) => `${counts[grade]} ${GRADE_LABELS[grade].toLowerCase()}`).join(', ');
  return (
    <Card>
      <Row justify="space-between" align="baseline" isWrapping>
        <Text variant="cardTitle">
          {gradedCount > 0 ? `${gradeCounts.normal} of ${gradedCount} in range` : 'No graded results'}
        </Text>
        {ungradedCount > 0 && (
          <Text variant="caption" color="secondary">
            {ungradedCount} not graded
          </Text>
        )}
      </Row>
      <Row gap={3} accessible role="img" aria-label={`Grades: ${spokenCounts}`}>
        {grades.map((grade) => (
          <View key={grade} style={[styles.segment, { flexGrow: counts[grade], backgroundColor: dataColors[grade] }]} />
        ))}
      </Row>
      {differingTextCount > 0 && (
        <Badge
          tone="mild"
          icon="flag"
          label={`${formatCount(differingTextCount, 'differs', 'differ')} from expected`}
        />
      )}
      <Text variant="caption" color="secondary">
        A grade shows how far a result is from its range, not how serious it is.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ segment: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radius.pill } });
