// A reply is plain text with two markers: `**` around emphasized text, and `• ` before a list item.

export const SAFETY_LINE = 'This is general information, not medical advice. See a doctor if you feel unwell.';

const LIST_MARKER_PATTERN = /^[•*-] /;
const EMPHASIS_PATTERN = /\*\*(.+?)\*\*/g;

export interface MessageLine {
  isListItem: boolean;
  spans: { text: string; isEmphasized: boolean }[];
}

export function removeSafetyLine(text: string): string {
  return text.replace(SAFETY_LINE, '').trim();
}

export function removeEmphasis(text: string): string {
  return text.replace(EMPHASIS_PATTERN, '$1');
}

/** Returns the non-empty lines of a reply, without its safety line. */
export function parseMessageLines(text: string): MessageLine[] {
  return removeSafetyLine(text)
    .split(/\s*\n\s*/)
    .map((line) => ({
      isListItem: LIST_MARKER_PATTERN.test(line),
      spans: line
        .replace(LIST_MARKER_PATTERN, '')
        .split(EMPHASIS_PATTERN)
        .map((spanText, index) => ({ text: spanText, isEmphasized: index % 2 === 1 })),
    }));
}
