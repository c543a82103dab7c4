import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';

/** Wraps chips under the field that they fill in. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap={6} isWrapping style={styles.row}>
      {children}
    </Row>
  );
}

// A chip's 44-point target already leaves space above and below it.
const styles = StyleSheet.create({ row: { rowGap: 0, marginVertical: -5 } });
