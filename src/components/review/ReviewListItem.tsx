import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSegment } from '@/components/ui/ListSegment';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ReviewRow } from '@/domain/review/row';
import { getRowName } from '@/domain/review/rowCode';
import { spacing } from '@/theme/metrics';

import { ResultRow } from './ResultRow';
import type { ReviewItem } from './reviewItems';
import { WarningCard } from './WarningCard';

interface ReviewListItemProps {
  item: ReviewItem;
  reportId: string;
  onAdd(): void;
  onEdit(row: ReviewRow): void;
  onChange(row: ReviewRow): void;
}

function DeletedRow({ row, onRestore }: { row: ReviewRow; onRestore(): void }): ReactElement {
  const name = getRowName(row);
  return (
    <ListRow
      title={name}
      subtitle={`${row.fields.value} ${row.fields.unit}`.trim()}
      trailing={<Button label="Restore" accessibilityLabel={`Restore ${name}`} variant="text" onPress={onRestore} />}
    />
  );
}

export function ReviewListItem({ item, reportId, onAdd, onEdit, onChange }: ReviewListItemProps): ReactElement {
  if (item.type === 'heading') {
    return (
      <View style={styles.spaced}>
        <SectionHeader
          title={item.title}
          action={item.hasAddButton && <Button label="Add a result" icon="add" variant="text" onPress={onAdd} />}
        />
      </View>
    );
  }
  const { row } = item;
  if (item.type === 'warning') return <WarningCard reportId={reportId} row={row} onChange={onChange} onEdit={onEdit} />;
  return (
    <View style={item.isLast && styles.spaced}>
      <ListSegment isFirst={item.isFirst} isLast={item.isLast}>
        {item.type === 'result' ? (
          <ResultRow row={row} onEdit={onEdit} />
        ) : (
          <DeletedRow row={row} onRestore={() => onChange({ ...row, isDeleted: false })} />
        )}
      </ListSegment>
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: spacing.md } });
