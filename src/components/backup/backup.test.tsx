import { fireEvent, screen } from '@testing-library/react-native';

import { createBackup } from '@/storage/backup/createBackup';
import { deleteRecords } from '@/storage/records/changes';
import { createTestDatabase, OWNER } from '@test/database';
import { readRows } from '@test/records';
import { renderApp } from '@test/renderApp';

const DAD = { name: 'Dad', birthDate: '1958-02-01', sex: 'm', relation: 'parent' };

async function chooseBackupOf(database, services) {
  const text = JSON.stringify(await database.read((session) => createBackup(session, new Date())));
  services.fileSharing.pickFile.mockResolvedValue({ byteCount: text.length, readText: async () => text });
}

test('shows the date of the last export', async () => {
  await renderApp({ url: '/settings' });

  fireEvent.press(await screen.findByRole('button', { name: 'Export data, Never exported' }));

  expect(await screen.findByText(/^Last exported /)).toBeOnTheScreen();
});

test('refuses an oversized file without reading it', async () => {
  const { services } = await renderApp({ url: '/restore' });
  const readText = jest.fn();
  services.fileSharing.pickFile.mockResolvedValue({ byteCount: 2 ** 30, readText });

  fireEvent.press(screen.getByRole('button', { name: 'Choose file' }));

  expect(await screen.findByText(/too large/)).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

test('waits for an answer when the two owners may be different people', async () => {
  const source = await createTestDatabase([{ ...OWNER, birthDate: '1970-01-01' }]);
  const { services } = await renderApp({ url: '/restore' });
  await chooseBackupOf(source, services);

  fireEvent.press(screen.getByRole('button', { name: 'Choose file' }));

  expect(await screen.findByRole('button', { name: 'Restore' })).toBeDisabled();
});

describe('a backup with a member who was deleted since', () => {
  async function renderPreview() {
    const app = await renderApp({
      url: '/restore',
      seeds: [OWNER, DAD],
      async prepareDevice(device) {
        await chooseBackupOf(device.database, device.services);
        await device.database.write((transaction) => deleteRecords(transaction, 'member', [device.members[1].id]));
      },
    });
    fireEvent.press(screen.getByRole('button', { name: 'Choose file' }));
    await screen.findByText('Deleted since this backup: Dad.');
    return app;
  }

  test('waits for an answer', async () => {
    await renderPreview();

    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  test.each([
    ['Bring back', [{ name: 'Maya' }, { name: 'Dad' }]],
    ['Keep deleted', [{ name: 'Maya' }]],
  ])('follows the answer "%s"', async (answer, expectedMembers) => {
    const { database } = await renderPreview();

    fireEvent.press(screen.getByRole('radio', { name: answer }));
    fireEvent.press(screen.getByRole('button', { name: 'Restore' }));

    await screen.findByText('Backup restored');
    expect(await readRows(database, 'member')).toMatchObject(expectedMembers);
  });
});
