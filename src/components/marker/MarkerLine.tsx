import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getMarkerName } from '@/domain/catalog/catalog';
import type { AssessedMarker } from '@/domain/lab/assessment';

import { getWarningBadge } from './markerText';

// Fits a word such as "Triglycerides". With less room, `trailing` wraps to a line of its own.
const MIN_NAME_WIDTH = 112;

interface MarkerLineProps {
  marker: AssessedMarker;
  caption: ReactNode;
  trailing: ReactNode;
}

/** The layout of a result in a list: its name over `caption`, `trailing` at the right, and any warning below. */
export function MarkerLine({ marker, caption, trailing }: MarkerLineProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const warning = getWarningBadge(marker);
  return (
    <Column>
      <Row isWrapping>
        <Column gap={2} style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <Text variant="bodyStrong">{getMarkerName(marker)}</Text>
          {caption}
        </Column>
        <View style={styles.trailing}>{trailing}</View>
      </Row>
      {warning && <Badge {...warning} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, minWidth: 'auto', maxWidth: '100%' },
  trailing: { marginLeft: 'auto', maxWidth: '100%' },
});
