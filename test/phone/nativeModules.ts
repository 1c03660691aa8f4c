// Puts a double in place of every native module. Import it before anything of the app's.
// Where it can, the double lies under the library's own JavaScript, so that this runs too.
import {randomBytes} from 'node:crypto';
import '@shopify/flash-list/jestSetup';
import {NativeModules} from 'react-native';
import {newDevice} from './doubles/device';

jest.mock('@op-engineering/op-sqlite', () => require('./doubles/opSqlite'));
jest.mock('react-native-fs', () =>
  require('./doubles/fileSystem').fileSystemFor(require('react-native').Platform.OS),
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const listenerless = {addListener: () => {}, removeListeners: () => {}};

export const native = {
  MMKVStorage: {
    install: () => require('react-native-mmkv-storage/jest/dist/jest/memoryStore').mock(),
  },
  RNGetRandomValues: {getRandomBase64: (size: number) => randomBytes(size).toString('base64')},
  RNDeviceInfo: {...listenerless, appVersion: '1.2.3', buildNumber: '45'},
  RNCClipboard: {...listenerless, getString: jest.fn(), setString: jest.fn()},
  RNDocumentPicker: {pick: jest.fn()},
  RNHapticFeedback: {triggerPattern: jest.fn()},
  RNInAppBrowser: {},
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({success: true, message: ''})),
  },
};
Object.assign(NativeModules, native);

// Node has these and Hermes does not, so code that needs one must fail here as well.
for (const name of ['crypto', 'structuredClone', 'TextDecoder']) {
  delete globalThis[name];
}
delete Array.prototype.toSorted;
// Without this, react-native-get-random-values assumes a remote debugger and uses Math.random.
globalThis.nativeCallSyncHook = () => {};

newDevice();
