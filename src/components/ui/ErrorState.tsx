import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import type { PressHandler } from './usePressHandler';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: PressHandler;
}

export function ErrorState({
  title = 'This couldn’t be loaded',
  message = 'Nothing has been deleted. Try again, or close Labkin and open it again.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle"
      tone="severe"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
