import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportDetail } from '@/components/report/ReportDetail';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { loadReportDetail } from '@/storage/queries/reportDetail';

export default function ReportDetailRoute(): ReactElement {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const query = useDatabaseQuery(['reportDetail', reportId], (session) => loadReportDetail(session, reportId));
  const { data } = query;

  if (data?.report.kind === 'home_reading') return <Redirect href={`/member/${data.member.id}/blood-pressure`} />;
  if (data) return <ReportDetail key={reportId} data={data} />;
  return (
    <StackScreen title="Report">
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="document-text-outline"
            title="This report is no longer here"
            message="It may have been deleted, or moved to another member."
            action={{ label: 'Go to Results', onPress: () => router.dismissTo('/results') }}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
