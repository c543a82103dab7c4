import { fireEvent, screen } from '@testing-library/react-native';

import { NewerDatabaseError } from '@/storage/migrate';
import { renderApp } from '@test/renderApp';

function renderWithOpenFailure(error: Error) {
  return renderApp({
    prepareDevice({ services, database }) {
      services.openDatabase = jest.fn().mockRejectedValueOnce(error).mockResolvedValue(database);
    },
  });
}

test('opens the intact data on retry after the database failed to open', async () => {
  await renderWithOpenFailure(new Error('disk I/O error'));
  expect(screen.getByText('Labkin can’t open your data')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

test('asks for an update when a newer version wrote the database', async () => {
  await renderWithOpenFailure(new NewerDatabaseError());

  expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
});
