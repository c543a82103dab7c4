export function createFakeDeviceAuthentication() {
  return {
    hasCredential: jest.fn(async () => true),
    authenticateUser: jest.fn(async () => true),
    setSwitcherProtection: jest.fn(async () => {}),
  };
}
