/** HTML source in which every interpolated string has been escaped. */
export interface Markup {
  source: string;
}

type Interpolation = string | number | false | Markup | Markup[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeValue(value: Interpolation): string {
  if (value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.source : escapeText(String(value));
}

/** A template tag that escapes each interpolated string, so that only a template can produce an element. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: literals.map((literal, index) => literal + serializeValue(values[index] ?? false)).join('') };
}
