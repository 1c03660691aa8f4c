import {IOSAccessibleStates, MMKVLoader} from 'react-native-mmkv-storage';
import {v4 as randomUuid} from 'uuid';
import type {KeyValueStore} from './contracts';

const over = (loader: MMKVLoader): KeyValueStore => {
  const storage = loader.initialize();
  return {
    getItem: key => storage.getString(key) ?? null,
    setItem: (key, value) => {
      storage.setString(key, value);
    },
    removeItem: key => {
      storage.removeItem(key);
    },
  };
};

/** MMKV takes 16 characters. The key that the library would make comes from `Math.random`. */
const randomKey = (): string =>
  String.fromCharCode(...randomUuid({}, new Uint8Array(16)).map(byte => 48 + (byte % 64)));

export const settingsStore: KeyValueStore = over(new MMKVLoader().withInstanceID('settings'));

/** The first run's key goes into the Keychain or Keystore, never leaves the device, and is reused. */
export const secretStore: KeyValueStore = over(
  new MMKVLoader()
    .withInstanceID('secrets')
    .setAccessibleIOS(IOSAccessibleStates.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY)
    .withEncryption()
    .encryptWithCustomKey(randomKey(), true),
);
