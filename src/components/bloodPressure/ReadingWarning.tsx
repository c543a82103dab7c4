import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { formatPressure, READING_FIELDS, type AssessedValue, type ReadingValues } from '@/domain/bloodPressure/reading';
import { CRITICAL_NOTES } from '@/domain/lab/notes';
import { getHighestUrgency } from '@/domain/lab/urgency';
import { capitalizeFirst, formatList } from '@/format/text';

import { URGENCY_TITLES } from '../marker/markerText';
import { Banner } from '../ui/Banner';

const EMERGENCY_NOTE =
  'Call your emergency number for chest pain, breathlessness, fainting, confusion, weakness, or trouble speaking or seeing.';

/** Says what to do about an urgent reading. Renders nothing for any other. */
export function ReadingWarning({ values, markers }: { values: ReadingValues; markers: AssessedValue[] }): ReactNode {
  const urgency = getHighestUrgency(markers.map(({ assessment }) => assessment.urgency));
  const title = urgency === 'none' ? null : URGENCY_TITLES[urgency];

  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  if (!title) return null;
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
  return <Banner tone="severe" isStrong={urgency === 'critical'} title={title} message={message} />;
}
