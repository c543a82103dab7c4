import { CRITICAL_NOTES } from '@/domain/lab/notes';
import { getHighestUrgency, type Urgency } from '@/domain/lab/urgency';
import { capitalizeFirst, formatList } from '@/format/text';

import { formatPressure, READING_FIELDS, type AssessedValue, type ReadingValues } from './reading';

const EMERGENCY_NOTE =
  'Call your emergency number for chest pain, breathlessness, fainting, confusion, weakness, or trouble speaking or seeing.';

interface Warning {
  urgency: Exclude<Urgency, 'none'>;
  message: string;
}

/** Returns the advice for the most urgent of `markers`, or null when none is urgent. */
export function getReadingWarning(values: ReadingValues, markers: AssessedValue[]): Warning | null {
  const urgency = getHighestUrgency(markers.map(({ assessment }) => assessment.urgency));
  if (urgency === 'none') return null;
  const findings = new Set(
    markers
      .filter(({ assessment }) => assessment.urgency === urgency)
      .map(({ code }) => (code === READING_FIELDS.pulse.code ? `a pulse of ${values.pulse}` : formatPressure(values))),
  );
  const subject = `${capitalizeFirst(formatList([...findings]))} ${findings.size > 1 ? 'are' : 'is'}`;
  const message =
    urgency === 'critical'
      ? `${subject} at a critical level. ${CRITICAL_NOTES.home_reading} ${EMERGENCY_NOTE}`
      : `${subject} at a level that a doctor should check. One reading is not a diagnosis.`;
  return { urgency, message };
}
