import { act, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { StackScreen } from './StackScreen';

async function openSecondStep() {
  const onBack = jest.fn();
  const { getPathname } = renderRouter({
    _layout: () => <Stack />,
    index: () => null,
    done: () => null,
    step: () => (
      <StackScreen title="Second step" onBack={onBack}>
        {null}
      </StackScreen>
    ),
  });
  await act(async () => router.push('/step'));
  return { onBack, getPathname };
}

test('calls onBack instead of leaving when the system goes back', async () => {
  const { onBack } = await openSecondStep();

  await act(async () => router.back());

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Second step')).toBeOnTheScreen();
});

test.each([
  ['replace', '/done'],
  ['dismissTo', '/'],
])('leaves a screen with onBack by %s', async (method, href) => {
  const { getPathname } = await openSecondStep();

  await act(async () => router[method](href));

  expect(getPathname()).toBe(href);
});
