import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getMarkerName } from '@/domain/catalog/catalog';
import type { AssessedMarker } from '@/domain/lab/assessment';
import { formatShortDate } from '@/format/dates';
import { formatList } from '@/format/text';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { getMarkerHref } from './markerHref';

function summarizeNames(names: string[]): string {
  return names.length > 2 ? `${names[0]} and ${names.length - 1} other results` : formatList(names);
}

/** One dated line for each report with urgent results that have not been measured again. */
export function EarlierWarnings({ markers }: { markers: AssessedMarker[] }): ReactNode {
  const markerByReportId = new Map(markers.map((marker) => [marker.reportId, marker]));
  return [...markerByReportId].map(([reportId, marker]) => {
    const names = markers.filter((other) => other.reportId === reportId).map(getMarkerName);
    const text = `${summarizeNames(names)} needed a doctor on ${formatShortDate(marker.reportDate)}. Not measured since.`;
    return (
      <Fragment key={reportId}>
        <Divider />
        <Touchable label={text} onPress={() => router.navigate(getMarkerHref(marker))}>
          <Row style={styles.row}>
            <Icon name="time" color="severe" size={18} />
            <Text variant="caption" color="severe" style={styles.text}>
              {text}
            </Text>
            <Icon name="chevron-forward" color="secondary" size={18} />
          </Row>
        </Touchable>
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, paddingVertical: spacing.md },
  text: { flex: 1 },
});
