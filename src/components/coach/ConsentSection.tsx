import type { ReactElement } from 'react';

import { cancelModelRequests } from '@/ai/coach';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useModelStatus } from '@/hooks/useModelStatus';
import { useRuntime } from '@/hooks/useRuntime';
import { updatePreferences, usePreferences } from '@/stores/preferences';

import { requestModelConsent, requestUploadConsent } from './consent';

export function ConsentSection(): ReactElement {
  const { database } = useRuntime();
  const { isModelConfigured } = useModelStatus();
  const hasUploadConsent = usePreferences((state) => state.hasUploadConsent);
  const hasModelConsent = usePreferences((state) => state.modelConsent === 'granted');

  async function withdrawModelConsent(): Promise<void> {
    updatePreferences({ modelConsent: 'declined' });
    await database.write(cancelModelRequests);
  }

  return (
    <>
      <SectionHeader title="Reports and AI" />
      <ListGroup>
        <SwitchRow
          icon="scan-outline"
          title="Send pages to be read"
          subtitle="Pages show the patient’s name. Labkin’s server keeps no copy."
          value={hasUploadConsent}
          onChange={(isOn) => (isOn ? requestUploadConsent() : updatePreferences({ hasUploadConsent: false }))}
        />
        {isModelConfigured || hasModelConsent ? (
          <SwitchRow
            icon="sparkles-outline"
            title="Use the AI model"
            subtitle={
              isModelConfigured
                ? 'For reading pages, personal explanations and the coach.'
                : 'No model is connected at the moment.'
            }
            value={hasModelConsent}
            onChange={(isOn) => (isOn ? requestModelConsent() : withdrawModelConsent())}
          />
        ) : (
          <ListRow
            icon="sparkles-outline"
            title="No AI model connected"
            subtitle="The coach and explanations work on this phone, from your data."
          />
        )}
      </ListGroup>
    </>
  );
}
