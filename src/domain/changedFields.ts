/** Returns the fields that a form changed, so that saving it keeps the edits that synced while it was open. */
export function selectChangedFields<Fields extends object>(
  initial: Partial<Fields>,
  submitted: Fields,
): Partial<Fields> {
  const entries = Object.entries(submitted).filter(([name, value]) => value !== (Reflect.get(initial, name) ?? null));
  return Object.fromEntries(entries) as Partial<Fields>;
}
