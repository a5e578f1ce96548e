import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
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

// Cached answers are kept for days; their timers must not keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) =>
    (setTimeout(callback, delay) as unknown as NodeJS.Timeout).unref(),
  setInterval: (callback, delay) =>
    (setInterval(callback, delay) as unknown as NodeJS.Timeout).unref(),
  clearTimeout: (timer) => clearTimeout(timer as NodeJS.Timeout),
  clearInterval: (timer) => clearInterval(timer as NodeJS.Timeout),
});

const overHttp = axios.getAdapter('http');
axios.defaults.proxy = false;
axios.defaults.adapter = async (request) => {
  if (!network.isConnected) throw new Error('The network is down');
  const response = await overHttp(request);
  if (network.losesNextAnswer && request.method !== 'get') {
    network.losesNextAnswer = false;
    throw new Error('The answer was lost');
  }
  return response;
};

beforeEach(async () => {
  network.setConnected(true);
  await AsyncStorage.clear();
  require('expo-secure-store').keychain.clear();
});
