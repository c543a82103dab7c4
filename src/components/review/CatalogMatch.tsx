import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { findDefinition } from '@/domain/catalog/catalog';
import { searchCatalog } from '@/domain/catalog/search';
import type { ReviewRow } from '@/domain/review/row';
import { getRowCode, overrideRowCode } from '@/domain/review/rowCode';

import { CatalogSuggestions } from './CatalogSuggestions';

interface CatalogMatchProps {
  row: ReviewRow;
  onChange(row: ReviewRow): void;
}

/** Shows the catalog test that a row is matched to, and lets the user choose another one or none. */
export function CatalogMatch({ row, onChange }: CatalogMatchProps): ReactElement {
  const [query, setQuery] = useState<string | null>(null);
  const definition = findDefinition(getRowCode(row));

  function selectCode(code: string | null): void {
    setQuery(null);
    onChange(overrideRowCode(row, code));
  }

  if (query === null) {
    const searchAction = { label: definition ? 'Change test' : 'Choose the test', onPress: () => setQuery('') };
    const fastingAction = { label: 'It was fasting', onPress: () => selectCode('glucose_fasting') };
    return (
      <Banner
        tone="neutral"
        icon={definition ? 'link' : 'unlink'}
        message={
          definition
            ? `Explained and tracked as ${definition.name}.`
            : 'Labkin doesn’t know this test. It is tracked under this name.'
        }
        actions={definition?.code === 'glucose_random' ? [fastingAction, searchAction] : [searchAction]}
      />
    );
  }

  return (
    <Card>
      <TextField
        label="Find the test"
        icon="search"
        placeholder="Name or abbreviation"
        hint={query.trim() !== '' && searchCatalog(query).length === 0 ? 'No test has that name.' : undefined}
        autoFocus
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <CatalogSuggestions query={query} onSelect={({ code }) => selectCode(code)} />
      <Row justify="space-between" isWrapping>
        <Button label="It isn’t listed" variant="text" onPress={() => selectCode(null)} />
        <Button label="Cancel" variant="text" onPress={() => setQuery(null)} />
      </Row>
    </Card>
  );
}
