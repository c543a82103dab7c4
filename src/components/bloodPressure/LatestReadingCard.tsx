import { useState, type ReactElement } from 'react';

import { MarkerSheet } from '@/components/marker/MarkerSheet';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import {
  computeAveragePressure,
  formatPressure,
  READING_FIELD_NAMES,
  READING_FIELDS,
  selectRecentReadings,
  type HomeReading,
} from '@/domain/bloodPressure/reading';
import { buildSeries } from '@/domain/lab/history';
import { trackMarkers } from '@/domain/lab/tracking';
import { formatShortDate } from '@/format/dates';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import { listMarkerHistory } from '@/storage/repositories/markers';
import type { FamilyMember } from '@/storage/repositories/members';

import { ReadingChart } from './ReadingChart';
import { describeReading, getReadingBadge } from './readingText';

interface LatestReadingCardProps {
  member: FamilyMember;
  latestReading: HomeReading;
  /** Newest first. */
  readings: HomeReading[];
}

/** The newest reading, over a chart of the recent ones. */
export function LatestReadingCard({ member, latestReading, readings }: LatestReadingCardProps): ReactElement {
  const today = useToday();
  const [selectedCode, setSelectedCode] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const recentReadings = selectRecentReadings(readings);
  const recentMarkers = recentReadings.flatMap(({ markers }) => markers);
  const firstDate = recentReadings.at(-1)?.date ?? latestReading.date;
  const fields = READING_FIELD_NAMES.map((name) => READING_FIELDS[name]).filter((field) =>
    recentMarkers.some((marker) => marker.code === field.code),
  );
  const { code, label } = fields.find((field) => field.code === selectedCode) ?? READING_FIELDS.systolic;
  const [series] = buildSeries(recentMarkers.filter((marker) => marker.code === code));
  // The previous value may be in a lab report, which `readings` does not hold.
  const { data: [latestMarker] = [] } = useDatabaseQuery(
    ['latestMarker', member.id, member.sex, member.birthDate, code],
    async (session) => trackMarkers(await listMarkerHistory(session, member, code, 3)),
  );

  return (
    <Card>
      <Column gap={0}>
        <Row justify="space-between" isWrapping>
          <Text role="heading" variant="overline" color="secondary">
            Latest reading
          </Text>
          <Badge {...getReadingBadge(latestReading)} />
        </Row>
        <Row align="baseline" isWrapping>
          <Text variant="hero">{formatPressure(latestReading)}</Text>
          <Text color="secondary">{READING_FIELDS.systolic.unit}</Text>
        </Row>
        <Text variant="subhead" color="secondary">
          {describeReading(latestReading, today)}
        </Text>
      </Column>
      <SegmentedControl
        label="Measurement"
        options={fields.map((field) => ({ value: field.code, label: field.label }))}
        value={code}
        onChange={setSelectedCode}
      />
      {series && <ReadingChart key={code} label={label} series={series} />}
      {recentReadings.length > 1 && (
        <Text variant="caption" color="secondary">
          Average {formatPressure(computeAveragePressure(recentReadings))} in {recentReadings.length} readings since{' '}
          {formatShortDate(firstDate)}
        </Text>
      )}
      <Button
        label={`Explain ${label.toLowerCase()}`}
        variant="secondary"
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && latestMarker && (
        <MarkerSheet member={member} marker={latestMarker} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
