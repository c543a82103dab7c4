import type { Report } from '@/domain/records';
import type { UngradedReason } from './assessment';

export const UNGRADED_NOTES: Record<UngradedReason, string> = {
  text_result: 'This result is not a single number, so it has no grade.',
  no_range: 'The report gives no range for this result, and Labkin has none built in.',
  child: 'The report gives no range for this result, and Labkin’s own ranges are for adults.',
  unrecognized_unit: 'The report gives no range, and the unit is missing or is not one that Labkin can convert.',
  inconclusive_comparator: 'The report gives a limit, not an exact number, so it could be in or out of range.',
};

export const USUALLY_HARMLESS_NOTE = 'A result on this side of the range is usually harmless.';

export const CRITICAL_NOTES: Record<Report['kind'], string> = {
  lab: 'Check the number against the report. If it is right and no doctor has seen it, get medical advice now.',
  home_reading: 'Rest for five minutes and measure again. If the reading is much the same, get medical advice now.',
};
