import type { ReactElement } from 'react';

import { askCoach } from '@/components/marker/askCoach';
import { CheckupRow } from '@/components/reminders/CheckupRow';
import { DoctorSummaryRow } from '@/components/summary/DoctorSummaryRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { DOCTOR_VISIT_QUESTION } from '@/domain/coach/suggestions';
import { isUrgent } from '@/domain/lab/attention';
import type { ReportDetailData } from '@/storage/queries/reportDetail';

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
