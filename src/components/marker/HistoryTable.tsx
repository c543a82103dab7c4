import { useState, type ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { GradeBadge } from '@/components/ui/GradeBadge';
import { GRADE_LABELS } from '@/components/ui/grades';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getMarkerName } from '@/domain/catalog/catalog';
import type { AssessedMarker } from '@/domain/lab/assessment';
import { formatShortDate } from '@/format/dates';
import { formatMeasurement } from '@/format/markers';

import { getDisplayGrade, getWarningBadge } from './markerText';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

interface HistoryTableProps {
  /** Newest first. */
  history: AssessedMarker[];
  onSelect: (marker: AssessedMarker) => void;
}

function describeSource(marker: AssessedMarker): string {
  const date = formatShortDate(marker.reportDate);
  if (marker.reportKind === 'home_reading') return `${date} · at home`;
  return marker.name.toLowerCase() === getMarkerName(marker).toLowerCase() ? date : `${date}\n“${marker.name}”`;
}

/** Lists each result in its printed unit and under its printed name. */
export function HistoryTable({ history, onSelect }: HistoryTableProps): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function renderRow(marker: AssessedMarker): ReactElement {
    const [title, subtitle] = [formatMeasurement(marker), describeSource(marker)];
    const grade = getDisplayGrade(marker);
    const warning = getWarningBadge(marker);
    return (
      <ListRow
        key={marker.id}
        title={title}
        subtitle={subtitle}
        badge={warning ? <Badge {...warning} /> : <GradeBadge grade={grade} />}
        accessibilityLabel={`${title}, ${subtitle}, ${warning?.label ?? GRADE_LABELS[grade]}`}
        onPress={() => onSelect(marker)}
      />
    );
  }

  return (
    <>
      <SectionHeader title="As recorded" />
      <ListGroup>{history.slice(0, rowCount).map(renderRow)}</ListGroup>
      {rowCount < history.length && (
        <Button
          label="Show earlier results"
          variant="neutral"
          size="small"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}
