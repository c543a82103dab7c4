import type { ReactElement } from 'react';

import { AccountSection } from '@/components/account/AccountSection';
import { AnalyticsRow } from '@/components/account/AnalyticsRow';
import { BackupSection } from '@/components/backup/BackupSection';
import { ConsentSection } from '@/components/coach/ConsentSection';
import { AppLockRow } from '@/components/lock/AppLockRow';
import { AboutSection } from '@/components/settings/AboutSection';
import { DeleteLocalDataSection } from '@/components/settings/DeleteLocalDataSection';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { ProfileSection } from '@/components/settings/ProfileSection';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TabScreen } from '@/components/ui/TabScreen';

export default function SettingsRoute(): ReactElement {
  return (
    <TabScreen title="Settings">
      <ProfileSection />
      <AccountSection />
      <PreferencesSection />
      <SectionHeader title="Privacy" />
      <ListGroup>
        <AppLockRow />
        <AnalyticsRow />
      </ListGroup>
      <ConsentSection />
      <BackupSection />
      <AboutSection />
      <DeleteLocalDataSection />
    </TabScreen>
  );
}
