import type { ReactElement } from 'react';

import { Row } from './Row';
import { Text } from './Text';

/** A label with its value at the right, or under it when the two do not fit on a line. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible justify="space-between" rowGap={0} isWrapping>
      <Text variant="subhead" color="secondary">
        {label}
      </Text>
      <Text variant="subheadStrong">{value}</Text>
    </Row>
  );
}
