import type { ReactElement } from 'react';

import { DoctorSummaryRow } from '@/components/summary/DoctorSummaryRow';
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
        <DoctorSummaryRow memberId={member.id} />
        <ListRow
          icon="chatbubble-ellipses-outline"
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
