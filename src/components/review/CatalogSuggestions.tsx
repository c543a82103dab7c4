import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { MarkerDefinition } from '@/domain/catalog/definition';
import { searchCatalog } from '@/domain/catalog/search';

import { ChipRow } from './ChipRow';

const MAX_SUGGESTION_COUNT = 5;

interface CatalogSuggestionsProps {
  query: string;
  onSelect(definition: MarkerDefinition): void;
}

export function CatalogSuggestions({ query, onSelect }: CatalogSuggestionsProps): ReactNode {
  const definitions = searchCatalog(query).slice(0, MAX_SUGGESTION_COUNT);
  if (definitions.length === 0) return null;
  return (
    <ChipRow>
      {definitions.map((definition) => (
        <Chip key={definition.code} label={definition.name} onPress={() => onSelect(definition)} />
      ))}
    </ChipRow>
  );
}
