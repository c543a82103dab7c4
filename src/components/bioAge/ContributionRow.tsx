import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { MAX_CONTRIBUTION_YEARS } from '@/domain/bioAge/contributions';
import { formatSigned } from '@/format/numbers';
import { createThemedStyles } from '@/theme/useTheme';

import { getDeltaFill } from './ageDelta';

interface ContributionRowProps {
  label: string;
  detail: string;
  years: number;
  hasBar?: boolean;
}

export function ContributionRow({ label, detail, years, hasBar = false }: ContributionRowProps): ReactElement {
  const styles = useStyles();
  const widthPercent = (50 * Math.abs(years)) / MAX_CONTRIBUTION_YEARS;
  const leftPercent = years > 0 ? 50 : 50 - widthPercent;
  return (
    <Column
      gap={0}
      accessible
      role="group"
      aria-label={`${label}, ${formatSigned(years)} years, ${detail}`}
      style={styles.row}
    >
      <Row>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        {hasBar && (
          <View style={styles.plot}>
            <View
              style={[
                styles.bar,
                { left: `${leftPercent}%`, width: `${widthPercent}%`, backgroundColor: getDeltaFill(years) },
              ]}
            />
            <View style={styles.axis} />
          </View>
        )}
        <Text
          variant="bodyStrong"
          color={years === 0 ? 'secondary' : 'text'}
          align="right"
          isTabular
          style={styles.years}
        >
          {formatSigned(years)}
        </Text>
      </Row>
      <Text variant="caption" color="secondary">
        {detail}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: 10 },
  label: { flex: 1 },
  plot: { width: '28%', flexShrink: 1, height: 20, justifyContent: 'center' },
  bar: { height: 10, borderRadius: 3 },
  axis: { position: 'absolute', left: '50%', width: 1, height: '100%', backgroundColor: colors.secondary },
  years: { minWidth: 40, flexShrink: 0 },
}));
