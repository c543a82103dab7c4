import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BrandMark } from '@/components/ui/BrandMark';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';

export function AboutSection(): ReactElement {
  return (
    <>
      <SectionHeader title="About" />
      <ListGroup>
        <ListRow
          icon="medkit-outline"
          title="Medical disclaimer"
          onPress={() => router.navigate('/settings/disclaimer')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Your privacy"
          onPress={() => router.navigate('/settings/privacy')}
        />
        <ListRow leading={<BrandMark size={34} />} title="Labkin" value={Constants.expoConfig?.version} />
      </ListGroup>
    </>
  );
}
