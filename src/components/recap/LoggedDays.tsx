import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import type { MemberWeek } from '@/domain/recap/recap';
import { dataColors } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

/** One segment for each date of the week, filled when it has a log. */
export function LoggedDays({ days }: Pick<MemberWeek, 'days'>): ReactElement {
  const styles = useStyles();
  const loggedCount = days.filter(({ isLogged }) => isLogged).length;
  return (
    <Row gap={spacing.xs} accessible role="img" aria-label={`Logged on ${loggedCount} of ${days.length} days`}>
      {days.map(({ date, isLogged }) => (
        <View key={date} style={[styles.day, isLogged && styles.logged]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.track },
  logged: { backgroundColor: dataColors.streak },
}));
