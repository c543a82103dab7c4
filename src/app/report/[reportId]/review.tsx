import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReviewScreen } from '@/components/review/ReviewScreen';
import { ExtractionFailure } from '@/components/scan/ExtractionFailure';
import { ExtractionProgress } from '@/components/scan/ExtractionProgress';
import { ReportCaptureLoader } from '@/components/scan/ReportCaptureLoader';
import { ScanScreen } from '@/components/scan/ScanScreen';
import { useMembers } from '@/hooks/useMembers';
import type { ReportCapture } from '@/storage/queries/reportCapture';

function CurrentStep({ capture }: { capture: ReportCapture }): ReactElement {
  const { data: members = [capture.member] } = useMembers();
  const { draft } = capture;
  switch (draft?.status) {
    case 'draft':
      return <ScanScreen members={members} initialValues={draft} hasResults={draft.rows.length > 0} />;
    case 'extracting':
      return <ExtractionProgress capture={capture} />;
    case 'failed':
      return <ExtractionFailure capture={capture} />;
    default:
      return <ReviewScreen capture={capture} />;
  }
}

export default function ReviewRoute(): ReactElement {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  return (
    <ReportCaptureLoader title="Report" reportId={reportId}>
      {(capture) => <CurrentStep capture={capture} />}
    </ReportCaptureLoader>
  );
}
