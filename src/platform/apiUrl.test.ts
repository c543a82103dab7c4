import { resolveApiUrl } from './apiUrl';

test('uses the Expo host in development', () => {
  expect(resolveApiUrl({ expoHostUri: 'laptop.example:8081', isDevelopment: true })).toBe('http://laptop.example:8000');
});

test('removes the trailing slash of a configured URL', () => {
  expect(resolveApiUrl({ configuredUrl: 'https://api.example/', isDevelopment: false })).toBe('https://api.example');
});

test.each([undefined, '', 'http://api.example'])('refuses %p in a release build', (configuredUrl) => {
  expect(() => resolveApiUrl({ configuredUrl, isDevelopment: false })).toThrow('https://');
});
