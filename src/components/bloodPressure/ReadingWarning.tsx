import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { URGENCY_TITLES } from '@/components/marker/markerText';
import { Banner } from '@/components/ui/Banner';
import { type AssessedValue, type ReadingValues } from '@/domain/bloodPressure/reading';
import { getReadingWarning } from '@/domain/bloodPressure/readingWarning';

/** Says what to do about an urgent reading. Renders nothing for any other. */
export function ReadingWarning({ values, markers }: { values: ReadingValues; markers: AssessedValue[] }): ReactNode {
  const warning = getReadingWarning(values, markers);
  const title = warning ? URGENCY_TITLES[warning.urgency] : undefined;

  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  if (!warning) return null;
  return <Banner tone="severe" isStrong={warning.urgency === 'critical'} title={title} message={warning.message} />;
}
