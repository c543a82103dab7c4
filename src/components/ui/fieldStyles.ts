import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

/** The outline that text fields and picker fields share. */
export const useFieldStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.tones.severe.text, boxShadow: `0 0 0 1px ${colors.tones.severe.text}` },
}));
