import { buildPerson } from '@test/coach';
import { buildAssessedMarker } from '@test/markers';
import { buildExplainRequest } from './explainRequest';

test('removes the patient’s name from a misread row', () => {
  const member = buildPerson('Raj Patel', 'parent', 'm');
  const marker = buildAssessedMarker({ name: 'Patient RAJ PATEL', textValue: 'Patel', unit: 'Raj' });

  expect(JSON.stringify(buildExplainRequest(marker, member, [member]))).not.toMatch(/raj|patel/i);
});
