import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { FieldMessage } from './FieldMessage';

test('announces an error only on iOS, which has no live regions', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

  render(<FieldMessage error="Enter a name." />);

  expect(announce.mock.calls.map(([text]) => text)).toEqual(Platform.OS === 'ios' ? ['Enter a name.'] : []);
});
