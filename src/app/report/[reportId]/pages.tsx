import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PageViewer } from '@/components/scan/PageViewer';
import { ReportCaptureLoader } from '@/components/scan/ReportCaptureLoader';

export default function PagesRoute(): ReactElement {
  const { reportId, fileName, rowId } = useLocalSearchParams<{ reportId: string; fileName?: string; rowId?: string }>();
  return (
    <ReportCaptureLoader title="Report pages" reportId={reportId}>
      {(capture) => <PageViewer capture={capture} fileName={fileName} rowId={rowId} />}
    </ReportCaptureLoader>
  );
}
