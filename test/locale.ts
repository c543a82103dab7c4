const { NumberFormat, DateTimeFormat } = Intl;

/** Loads the formatters as they behave on a device set to `locale`. */
export function loadFormatters(locale: string) {
  jest.resetModules();
  jest.spyOn(Intl, 'NumberFormat').mockImplementation((_, options) => new NumberFormat(locale, options));
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((_, options) => new DateTimeFormat(locale, options));
  return { ...jest.requireActual('@/format/numbers'), ...jest.requireActual('@/format/dates') };
}
