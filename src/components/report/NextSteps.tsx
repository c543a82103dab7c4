import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DOCTOR_VISIT_QUESTION } from '@/domain/coach/suggestions';
import { isUrgent } from '@/domain/lab/attention';
import type { ReportDetailData } from '@/storage/queries/reportDetail';

import { askCoach } from '../marker/askCoach';
import { CheckupRow } from '../reminders/CheckupRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { DiscussedRow } from './DiscussedRow';

export function NextSteps({ report, member, markers }: ReportDetailData): ReactElement {
  return (
    <>
      <SectionHeader title="Next steps" />
      <ListGroup>
        <ListRow
          icon="document-text"
          title="Summary for the doctor"
          subtitle="Latest results and questions as a PDF"
          onPress={() => router.navigate(`/member/${member.id}/summary`)}
        />
        <ListRow
          icon="chatbubble-ellipses"
          title="Ask coach"
          subtitle={DOCTOR_VISIT_QUESTION}
          onPress={() => askCoach(member.id, DOCTOR_VISIT_QUESTION)}
        />
      </ListGroup>
      <ListGroup>
        <CheckupRow member={member} />
        {markers.some(isUrgent) && <DiscussedRow report={report} />}
      </ListGroup>
    </>
  );
}
