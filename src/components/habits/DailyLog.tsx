import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { MemberScreenLoader } from '@/components/family/MemberScreenLoader';
import { useGoBack } from '@/components/ui/useGoBack';
import type { LocalDate } from '@/domain/records';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import { loadLogEditor } from '@/storage/queries/logEditor';

import { LogEditor } from './LogEditor';

interface DailyLogProps {
  memberId: string;
  /** Set when one day was opened from a list, to which saving returns. Otherwise saving leads to the dashboard. */
  initialDate?: LocalDate;
}

export function DailyLog({ memberId, initialDate }: DailyLogProps): ReactElement {
  const today = useToday();
  const goBack = useGoBack(`/member/${memberId}`);
  // A form that is open at midnight keeps its date and its input.
  const [date, setDate] = useState(initialDate !== undefined && initialDate < today ? initialDate : today);
  const query = useDatabaseQuery(
    ['logEditor', memberId, date, today],
    (session) => loadLogEditor(session, memberId, date, today),
    {
      keepsPreviousData: true,
    },
  );
  return (
    <MemberScreenLoader title="Daily log" query={query}>
      {(data) => (
        <LogEditor
          key={data.date}
          {...data}
          today={today}
          onChangeDate={setDate}
          onDone={initialDate === undefined ? () => router.dismissTo(`/member/${memberId}`) : goBack}
        />
      )}
    </MemberScreenLoader>
  );
}
