import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { formatLongDate } from '@/format/dates';
import { formatCount } from '@/format/text';
import type { ReportDetailData } from '@/storage/queries/reportDetail';
import type { FamilyMember } from '@/storage/repositories/members';

import { useReportActions } from './useReportActions';

export function ReportOptionsSheet({ data, onClose }: { data: ReportDetailData; onClose: () => void }): ReactElement {
  const { report, member, otherMembers, localPageCount } = data;
  const [isChoosingMember, setIsChoosingMember] = useState(false);
  const { confirmMove, confirmDeletion } = useReportActions(data, onClose);
  const hasLocalPages = localPageCount > 0;

  function openScreen(href: Href): void {
    onClose();
    router.navigate(href);
  }

  function renderDestination(destination: FamilyMember): ReactElement {
    const isBornLater = destination.birthDate > report.reportDate;
    return (
      <ListRow
        key={destination.id}
        leading={<Avatar member={destination} size={36} />}
        title={destination.name}
        subtitle={isBornLater ? 'Born after the date of this report' : undefined}
        onPress={isBornLater ? undefined : () => confirmMove(destination)}
      />
    );
  }

  return (
    <Sheet
      title={isChoosingMember ? 'Whose report is it?' : 'Report options'}
      subtitle={`${member.name} · ${formatLongDate(report.reportDate)}`}
      onClose={onClose}
    >
      {isChoosingMember ? (
        <ListGroup>{otherMembers.map(renderDestination)}</ListGroup>
      ) : (
        <ListGroup>
          <ListRow
            icon="create-outline"
            title="Edit results or date"
            onPress={() => openScreen(`/report/${report.id}/review`)}
          />
          {report.pageCount > 0 && (
            <ListRow
              icon="documents-outline"
              title={hasLocalPages ? 'View pages' : 'No pages on this phone'}
              subtitle={
                hasLocalPages ? formatCount(localPageCount, 'page') : 'They stay on the phone that scanned them'
              }
              onPress={hasLocalPages ? () => openScreen(`/report/${report.id}/pages`) : undefined}
            />
          )}
          {otherMembers.length > 0 && (
            <ListRow icon="people-outline" title="Move to another member" onPress={() => setIsChoosingMember(true)} />
          )}
          <ListRow icon="trash-outline" title="Delete report" isDestructive onPress={confirmDeletion} />
        </ListGroup>
      )}
    </Sheet>
  );
}
