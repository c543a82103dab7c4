import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MISSING_REPORT } from '@/components/report/missingReport';
import { ReportDetail } from '@/components/report/ReportDetail';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { loadReportDetail } from '@/storage/queries/reportDetail';

export default function ReportDetailRoute(): ReactElement {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const query = useDatabaseQuery(['reportDetail', reportId], (session) => loadReportDetail(session, reportId));
  const { data } = query;

  if (data?.report.kind === 'home_reading') return <Redirect href={`/member/${data.member.id}/blood-pressure`} />;
  if (data) return <ReportDetail key={reportId} data={data} />;
  return <FallbackScreen title="Report" query={query} emptyState={MISSING_REPORT} />;
}
