// `npm run dev`: starts the server, Expo for a phone, and the browser preview. Ctrl-C stops all three.
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

// Without these, Expo needs the internet to start.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function findMissingPrerequisite(): string | null {
  if (spawnSync('poetry', ['--version']).error) return 'Poetry is not installed. Install it with: pipx install poetry';
  if (!existsSync('server/.venv')) return 'The server’s packages are not installed. Run: poetry -C server install';
  return null;
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

const missingPrerequisite = findMissingPrerequisite();
if (missingPrerequisite) {
  console.error(missingPrerequisite);
  process.exit(1);
}

console.log(`Phone (Expo Go):  exp://${getLanAddress()}:${PHONE_PORT}`);
console.log(`Preview:          http://localhost:${PREVIEW_PORT}`);
console.log(`Sample family:    http://localhost:${PREVIEW_PORT}/?sample\n`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server' },
    { name: 'phone', command: `expo start --port ${PHONE_PORT}`, env: EXPO_ENVIRONMENT },
    { name: 'preview', command: `expo start --port ${PREVIEW_PORT}`, env: EXPO_ENVIRONMENT, cwd: 'dev/preview' },
  ],
  { killOthersOn: ['failure', 'success'], killSignal: 'SIGINT', prefixColors: ['green', 'blue', 'magenta'] },
);
// Each process has printed its own error.
result.catch(() => (process.exitCode = 1));
