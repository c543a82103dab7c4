import { useState, type ReactElement } from 'react';

import { DiscussedRow } from '@/components/report/DiscussedRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListSegment } from '@/components/ui/ListSegment';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getSegmentPosition } from '@/components/ui/segments';
import { StackListScreen } from '@/components/ui/StackListScreen';
import type { HomeReading } from '@/domain/bloodPressure/reading';
import { isUrgent } from '@/domain/lab/attention';
import { useToday } from '@/hooks/useToday';
import type { FamilyMember } from '@/storage/repositories/members';

import { LatestReadingCard } from './LatestReadingCard';
import { NewReadingCard } from './NewReadingCard';
import { ReadingRow } from './ReadingRow';
import { ReadingSheet } from './ReadingSheet';
import { ReadingWarning } from './ReadingWarning';

interface BloodPressureScreenProps {
  member: FamilyMember;
  /** Newest first. */
  readings: HomeReading[];
  onEndReached: () => void;
}

export function BloodPressureScreen({ member, readings, onEndReached }: BloodPressureScreenProps): ReactElement {
  const today = useToday();
  const [editedReportId, setEditedReportId] = useState<string | null>(null);
  const editedReading = readings.find(({ report }) => report.id === editedReportId);
  const [latestReading] = readings;

  return (
    <>
      <StackListScreen
        title="Blood pressure"
        subtitle={member.name}
        fallbackHref={`/member/${member.id}`}
        header={
          <>
            {latestReading && <ReadingWarning values={latestReading} markers={latestReading.markers} />}
            <NewReadingCard member={member} />
            {latestReading && (
              <>
                <LatestReadingCard member={member} latestReading={latestReading} readings={readings} />
                {latestReading.markers.some(isUrgent) && (
                  <ListGroup>
                    <DiscussedRow report={latestReading.report} />
                  </ListGroup>
                )}
                <SectionHeader title="All readings" />
              </>
            )}
          </>
        }
        data={readings}
        keyExtractor={({ report }) => report.id}
        renderItem={({ item, index }) => (
          <ListSegment {...getSegmentPosition(index, readings.length)}>
            <ReadingRow reading={item} today={today} onPress={() => setEditedReportId(item.report.id)} />
          </ListSegment>
        )}
        onEndReached={onEndReached}
        ListEmptyComponent={
          <EmptyState
            icon="pulse"
            title="No readings yet"
            message="Sit quietly for five minutes with the cuff at heart height, then type the numbers from the monitor."
          />
        }
      />
      {editedReading && (
        <ReadingSheet member={member} reading={editedReading} onClose={() => setEditedReportId(null)} />
      )}
    </>
  );
}
