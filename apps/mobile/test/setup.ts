import 'react-native-gesture-handler/jestSetup';
import { Agent } from 'node:http';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { network } from './network';

// Stand-ins that libraries ship themselves. Ours are in `__mocks__`, where Jest finds them by name.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `latchway://${path.replace(/^\//, '')}`,
  addEventListener: () => ({ remove() {} }),
  openURL: jest.fn(async () => true),
}));

configure({ asyncUtilTimeout: 30_000 });

// The cache's expiry, its throttled saves and toasts outlast a test, and must not keep Jest waiting.
globalThis.setTimeout = new Proxy(setTimeout, {
  apply: (start, _, args) => (Reflect.apply(start, globalThis, args) as NodeJS.Timeout).unref(),
});

const overHttp = axios.getAdapter('http');
axios.defaults.proxy = false;
// Compiling a screen can block this thread for longer than an idle socket or a timeout lasts.
axios.defaults.httpAgent = new Agent({ keepAlive: false });
afterAll(() => axios.defaults.httpAgent.destroy());
axios.defaults.adapter = async (request) => {
  if (!network.isConnected) throw new Error('The network is down');
  const response = await overHttp({ ...request, timeout: 0 });
  if (network.losesNextAnswer && request.method !== 'get') {
    network.losesNextAnswer = false;
    throw new Error('The answer was lost');
  }
  return response;
};

beforeEach(async () => {
  // A real server answers when it likes, so no `act` can enclose every update. Tests wait instead.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  network.setConnected(true);
  await AsyncStorage.clear();
  require('expo-secure-store').keychain.clear();
});
