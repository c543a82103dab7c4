export const UNIT_LABELS = { kg: 'kg', lb: 'lb', ml: 'ml', floz: 'fl oz', cm: 'cm', ftin: 'ft/in' };
