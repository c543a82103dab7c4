import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { formatPossessive } from '@/format/text';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ReportCapture } from '@/storage/queries/reportCapture';
import { getAiRequest, getNextAiRequest } from '@/storage/repositories/aiRequests';
import { useIsOnline } from '@/stores/connectivity';

import { DiscardReportButton } from './DiscardReportButton';
import { ExtractionSteps, type ExtractionStage } from './ExtractionSteps';
import { PageStack } from './PageStack';
import { useDraftActions } from './useDraftActions';

function useExtractionStage(reportId: string): ExtractionStage {
  const { data: stage = 'reading' } = useDatabaseQuery(
    ['extractionStage', reportId],
    async (session): Promise<ExtractionStage> => {
      const request = await getAiRequest(session, 'extraction', reportId);
      const nextRequest = await getNextAiRequest(session, 'extraction');
      if (request && request.attemptCount > 0) return 'retrying';
      return request && request.id !== nextRequest?.id ? 'queued' : 'reading';
    },
  );
  return useIsOnline() ? stage : 'offline';
}

export function ExtractionProgress({ capture }: { capture: ReportCapture }): ReactElement {
  const { reportId, member, pages } = capture;
  const stage = useExtractionStage(reportId);
  const { enterManually, changePages } = useDraftActions();
  return (
    <StackScreen
      title="Reading report"
      subtitle={member.name}
      actions={<DiscardReportButton reportId={reportId} isIconOnly />}
      footer={
        <Button
          label="Enter manually"
          icon="create-outline"
          variant="secondary"
          onPress={() => enterManually(capture)}
        />
      }
    >
      <PageStack pages={pages} isScanning={stage === 'reading'} />
      <ExtractionSteps stage={stage} pages={pages} />
      <Text variant="caption" color="secondary" align="center">
        You can leave this screen. The report will be waiting on {member.isOwn ? 'your' : formatPossessive(member.name)}{' '}
        dashboard.
      </Text>
      <Button label="Change pages" variant="text" onPress={() => changePages(capture)} />
    </StackScreen>
  );
}
