import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { BioAgeEstimate } from '@/domain/bioAge/bioAge';
import type { SubAgeName } from '@/domain/bioAge/contributions';
import { formatFixed } from '@/format/numbers';
import { dataColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { formatYearsDelta, getDeltaTone } from './ageDelta';

const SUB_AGES: { name: SubAgeName; label: string; icon: IconName; color: string }[] = [
  { name: 'cardio', label: 'Cardio', icon: 'heart', color: dataColors.severe },
  { name: 'metabolic', label: 'Metabolic', icon: 'flame', color: dataColors.streak },
  { name: 'sleep', label: 'Sleep', icon: 'moon', color: dataColors.sleep },
];

export function SubAgeCards({ subAges }: Pick<BioAgeEstimate, 'subAges'>): ReactElement {
  return (
    <Row align="stretch" isWrapping>
      {SUB_AGES.map(({ name, label, icon, color }) => {
        const subAge = subAges[name];
        const ageText = subAge ? formatFixed(subAge.age, 1) : '—';
        const deltaText = subAge ? formatYearsDelta(subAge.deltaYears) : 'No data';
        return (
          <Card key={name} isPadded={false} style={styles.card}>
            <Column gap={2} accessible role="group" aria-label={`${label} age, ${ageText}, ${deltaText}`}>
              <Row gap={spacing.xs}>
                <Icon name={icon} fill={color} size={15} />
                <Text variant="caption" color="secondary">
                  {label}
                </Text>
              </Row>
              <Text variant="value">{ageText}</Text>
              <Text variant="badge" color={getDeltaTone(subAge?.deltaYears ?? 0)}>
                {deltaText}
              </Text>
            </Column>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: '29%',
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
});
