import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/platform/ServicesContext';
import type { Database } from '@/storage/database';
import { listMembers, type FamilyMember } from '@/storage/repositories/members';
import { useConnectivity } from '@/stores/connectivity';
import { updatePreferences } from '@/stores/preferences';

import type { MemberSeed } from '../dev/samples/seed';
import { createTestDatabase, OWNER } from './database';
import { createTestServices, type ApiRoutes } from './services';

interface TestContext {
  database: Database;
  services: ReturnType<typeof createTestServices>;
  members: FamilyMember[];
}

interface RenderOptions {
  url?: string | ((members: FamilyMember[]) => string);
  seeds?: MemberSeed[];
  routes?: ApiRoutes;
  /** Runs before the app starts. */
  prepareDevice?(context: TestContext): unknown;
}

/** Renders the whole app over an in-memory database, and waits for its first screen. */
export async function renderApp({ url = '/', seeds = [OWNER], routes, prepareDevice }: RenderOptions = {}) {
  const database = await createTestDatabase(seeds);
  const members = await database.read(listMembers);
  const services = createTestServices(database, routes);
  updatePreferences({ hasAcceptedDisclaimer: seeds.length > 0 });
  await prepareDevice?.({ database, services, members });
  const { getPathname } = renderRouter('src/app', {
    initialUrl: typeof url === 'string' ? url : url(members),
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
  return { database, services, members, getPathname };
}

export async function setOnline(isOnline: boolean) {
  await act(async () => useConnectivity.setState({ isOnline }));
}

/** Confirms the open date or time picker. */
export function pickDate(date: Date) {
  fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
}
