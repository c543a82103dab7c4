import './setupLogic';

import { useConnectivity } from '@/stores/connectivity';
import { resetPreferences } from '@/stores/preferences';
import { selectMember } from '@/stores/selectedMember';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./fakes/bottomSheet'));
jest.mock('expo-network', () => ({ useNetworkState: () => ({ isConnected: true }) }));

// The router's test library registers Reanimated's own mock, which lacks useReducedMotion.
jest.requireActual('expo-router/testing-library');
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => true });

beforeEach(() => {
  resetPreferences();
  selectMember(null);
  useConnectivity.setState({ isOnline: true });
});
