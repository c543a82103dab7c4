import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconParagraph } from '@/components/ui/IconParagraph';
import { Intro } from '@/components/ui/Intro';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { MIN_LOGGED_DAY_COUNT } from '@/domain/bioAge/contributions';
import { dataColors } from '@/theme/colors';

export function MissingRequirements({
  memberId,
  loggedDayCount,
}: {
  memberId: string;
  loggedDayCount: number;
}): ReactElement {
  return (
    <>
      <Intro icon="hourglass" title="Not enough to estimate yet" message="Either of these gives a first estimate." />

      <Card>
        <IconParagraph icon="document-text-outline" title="One lab report" text="None is saved yet." />
        <Button
          label="Scan a report"
          icon="scan"
          variant="secondary"
          onPress={() => router.navigate(`/scan?memberId=${memberId}`)}
        />
      </Card>
      <Card>
        <IconParagraph
          icon="calendar-outline"
          title={`${MIN_LOGGED_DAY_COUNT} daily logs in the last 7 days`}
          text={`${loggedDayCount} of ${MIN_LOGGED_DAY_COUNT} so far. Filling in a past day counts.`}
        />
        <ProgressBar label="Daily logs" fraction={loggedDayCount / MIN_LOGGED_DAY_COUNT} color={dataColors.normal} />
        <Button
          label="Add a log"
          icon="add"
          variant="secondary"
          onPress={() => router.navigate(`/member/${memberId}/log`)}
        />
      </Card>
    </>
  );
}
