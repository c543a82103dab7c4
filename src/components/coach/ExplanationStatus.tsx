import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import type { StoredExplanation } from '@/storage/repositories/explanations';

import { PendingIndicator } from './PendingIndicator';

interface ExplanationStatusProps {
  status: StoredExplanation['status'];
  onRetry: () => void;
}

export function ExplanationStatus({ status, onRetry }: ExplanationStatusProps): ReactElement {
  if (status === 'ready') return <Badge tone="accent" icon="sparkles" label="AI-written for this result" />;
  if (status === 'pending') {
    return (
      <PendingIndicator
        label="Writing a personal explanation…"
        offlineLabel="A personal explanation will follow when you’re back online."
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      message="The personal explanation didn’t arrive, so this is Labkin’s general text."
      actions={[{ label: 'Retry', onPress: onRetry }]}
    />
  );
}
