import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { StackScreen } from '@/components/ui/StackScreen';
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
  return (
    <StackScreen title={title}>
      <QueryContent query={query}>
        {() =>
          isFocused && (
            <EmptyState
              icon="document-outline"
              title="This report is no longer here"
              message="It may have been moved or deleted, on this phone or on another one."
              action={{ label: 'Go to Family', onPress: () => router.dismissTo('/') }}
            />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
