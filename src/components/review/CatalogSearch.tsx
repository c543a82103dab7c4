import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { TextField } from '@/components/ui/TextField';
import { searchCatalog } from '@/domain/catalog/search';

import { CatalogSuggestions } from './CatalogSuggestions';

interface CatalogSearchProps {
  /** `code` is null when the test is not in the catalog. */
  onSelect(code: string | null): void;
  onCancel(): void;
}

export function CatalogSearch({ onSelect, onCancel }: CatalogSearchProps): ReactElement {
  const [query, setQuery] = useState('');
  const hasNoMatch = query.trim() !== '' && searchCatalog(query).length === 0;
  return (
    <>
      <TextField
        label="Find the test"
        icon="search"
        placeholder="Name or abbreviation"
        hint={
          hasNoMatch
            ? 'No test has that name.'
            : 'The test decides the explanation, and the history that this result joins.'
        }
        autoFocus
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <CatalogSuggestions query={query} onSelect={({ code }) => onSelect(code)} />
      <Column>
        <Button label="It isn’t listed" variant="secondary" onPress={() => onSelect(null)} />
        <Button label="Cancel" variant="neutral" onPress={onCancel} />
      </Column>
    </>
  );
}
