import type { ReactElement, ReactNode } from 'react';

import { Column } from '@/components/ui/Column';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export function CoachBubble({ children }: { children: ReactNode }): ReactElement {
  return <Column style={useStyles().bubble}>{children}</Column>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '94%',
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.card,
  },
}));
