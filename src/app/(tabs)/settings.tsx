import type { ReactElement } from 'react';

import { AppLockRow } from '@/components/lock/AppLockRow';
import { AboutSection } from '@/components/settings/AboutSection';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { ProfileSection } from '@/components/settings/ProfileSection';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TabScreen } from '@/components/ui/TabScreen';

export default function SettingsTab(): ReactElement {
  return (
    <TabScreen title="Settings">
      <ProfileSection />
      <PreferencesSection />
      <SectionHeader title="Privacy" />
      <ListGroup>
        <AppLockRow />
      </ListGroup>
      <AboutSection />
    </TabScreen>
  );
}
