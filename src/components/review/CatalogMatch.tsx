import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { findDefinition } from '@/domain/catalog/catalog';

interface CatalogMatchProps {
  code: string;
  onSelect(code: string): void;
  onSearch(): void;
}

/** Shows the catalog test that a row is matched to. */
export function CatalogMatch({ code, onSelect, onSearch }: CatalogMatchProps): ReactElement {
  const definition = findDefinition(code);
  if (!definition) {
    const message = 'Labkin doesn’t know this test. It is tracked under this name.';
    return (
      <Banner
        tone="neutral"
        icon="unlink"
        message={message}
        actions={[{ label: 'Choose the test', onPress: onSearch }]}
      />
    );
  }

  const isRandomGlucose = code === 'glucose_random';
  const searchAction = { label: 'Change test', onPress: onSearch };
  const fastingAction = { label: 'It was fasting', onPress: () => onSelect('glucose_fasting') };
  return (
    <Banner
      tone="neutral"
      icon="link"
      message={`Explained and tracked as ${definition.name}${isRandomGlucose ? ', without fasting' : ''}.`}
      actions={isRandomGlucose ? [fastingAction, searchAction] : [searchAction]}
    />
  );
}
