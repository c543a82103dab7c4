import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

import { expoSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores an item so that no backup restores it to another phone', async () => {
  await expoSecureStorage.setItem('credentials', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('credentials', 'token', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('reads an item with the options that stored it', async () => {
  await expoSecureStorage.setItem('credentials', 'token');

  await expoSecureStorage.getItem('credentials');

  expect(getItemAsync).toHaveBeenCalledWith('credentials', jest.mocked(setItemAsync).mock.lastCall[2]);
});
