import type { SecureStorage } from '@/platform/secureStorage';

export const previewSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`keychain.${key}`),
  setItem: async (key, value) => localStorage.setItem(`keychain.${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`keychain.${key}`),
};
