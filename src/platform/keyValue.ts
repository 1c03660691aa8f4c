import {MMKVLoader} from 'react-native-mmkv-storage';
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

export const settingsStore: KeyValueStore = over(new MMKVLoader().withInstanceID('settings'));

/** Encrypted with a key that the Keychain or Keystore holds. */
export const secretStore: KeyValueStore = over(
  new MMKVLoader().withInstanceID('secrets').withEncryption(),
);
