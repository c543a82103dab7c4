import { MAX_PAGE_COUNT } from '@/domain/records';

// Each table is looked up with a default, because a newer server can send a code that this version does not know.

/** Failures that only other pages can fix. */
const PAGE_ERROR_MESSAGES: Record<string, string> = {
  empty_file: 'The file is empty. Download or save it again.',
  unsupported_file_type: 'This kind of file can’t be read. Use a PDF or a photo.',
  corrupt_file: 'The file is damaged or incomplete. Download or save it again.',
  password_protected: 'The PDF is protected by a password. Open it with the password and add screenshots of its pages.',
  file_too_large: 'The file is larger than 20 MB. Add photos or screenshots of its pages instead.',
  request_too_large: 'The files add up to more than 60 MB. Remove some and scan them as a second report.',
  page_too_large: 'The page is too large to read. Use a lower camera resolution, or a screenshot.',
  too_many_pages: `A report can have up to ${MAX_PAGE_COUNT} pages. Add just the pages with results, or scan the rest as a second report.`,
  no_text: 'No text was found. Photograph the whole page, flat and in good light.',
  no_results: 'No results were found. Check that the table of results is sharp and in view.',
};

const REQUEST_ERROR_MESSAGES: Record<string, string> = {
  unreachable: 'Labkin’s server couldn’t be reached. Check your connection and try again.',
  timeout: 'Reading took too long. Try again on a faster connection, or with fewer pages.',
  reader_timeout: 'Reading took too long. Try again, or use a clearer photo.',
  rate_limited: 'Many reports were sent in a short time. Try again in an hour.',
  extraction_busy: 'Labkin’s server is busy. Try again in a few minutes.',
  consent_withdrawn: 'Nothing was sent, because sending pages is turned off in Settings.',
  device_error: 'The results couldn’t be stored. Check that this phone has free storage, then try again.',
};

const WARNING_MESSAGES: Record<string, string> = {
  low_confidence: 'This line was hard to read.',
  possible_missing_decimal: 'A decimal point may be missing.',
  implausible_magnitude: 'This value is unusually far from its range.',
  flag_mismatch: 'The report’s high or low mark doesn’t fit this value and range.',
  ambiguous_separator: 'The comma or point could mark decimals or thousands.',
  ambiguous_value: 'More than one number on this line could be the result.',
  ambiguous_range: 'The range wasn’t clear.',
  uncertain_unit: 'The unit wasn’t clear.',
  unparsed_line: 'This line looks like a result, but its value couldn’t be read.',
  unverified_value: 'The AI model read a number that couldn’t be confirmed.',
};

export function describeExtractionError(errorCode: string): string {
  return (
    PAGE_ERROR_MESSAGES[errorCode] ??
    REQUEST_ERROR_MESSAGES[errorCode] ??
    'Something went wrong on Labkin’s server. Try again in a few minutes.'
  );
}

export function isPageError(errorCode: string): boolean {
  return errorCode in PAGE_ERROR_MESSAGES;
}

export function describeWarnings(warnings: string[]): string {
  const messages = warnings.map((warning) => WARNING_MESSAGES[warning] ?? 'This line may be misread.');
  return [...new Set(messages), 'Check the page.'].join(' ');
}
