export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { field: 10, button: 14, card: 18, sheet: 28, pill: 999 };

/** The minimum width and height of a touch target, in points. */
export const MIN_TARGET_SIZE = 44;

export const TAB_BAR_HEIGHT = 60;
