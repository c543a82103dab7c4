import type { ReactElement } from 'react';

import { Text } from './Text';
import { useIosAnnouncement } from './useIosAnnouncement';

export interface FieldMessageProps {
  error?: string | null;
  hint?: string;
}

/** The line under a field: its error if it has one, otherwise its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useIosAnnouncement(error);
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="caption" color="severe">
        {error}
      </Text>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="caption" color="secondary">
      {hint}
    </Text>
  );
}
