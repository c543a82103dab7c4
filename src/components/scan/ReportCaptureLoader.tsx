import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { MISSING_REPORT } from '@/components/report/missingReport';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { loadReportCapture, type ReportCapture } from '@/storage/queries/reportCapture';

interface ReportCaptureLoaderProps {
  /** The header title until the report has loaded. */
  title: string;
  reportId: string;
  /** Renders the whole screen, header included. */
  children(capture: ReportCapture): ReactNode;
}

/** Renders the loading, error and deleted states of a screen about one saved or unsaved report. */
export function ReportCaptureLoader({ title, reportId, children }: ReportCaptureLoaderProps): ReactNode {
  const query = useDatabaseQuery(['reportCapture', reportId], (session) => loadReportCapture(session, reportId));
  // A screen that is sliding away after the user discarded its report needs no explanation.
  const isFocused = useIsFocused();
  if (query.data) return children(query.data);
  return <FallbackScreen title={title} query={query} emptyState={isFocused ? MISSING_REPORT : null} />;
}
