import type {KeyValueStore} from './contracts';

export const settingsStore: KeyValueStore = localStorage;

/** A browser has no encrypted store; its origin's storage is private to this app. */
export const secretStore: KeyValueStore = localStorage;
