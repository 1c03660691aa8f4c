import {createJSONStorage, type PersistOptions} from 'zustand/middleware';
import {settingsStore} from '../platform/keyValue';

/** Options for zustand's `persist`, which keep a store across restarts. */
export const keptAs = <State>(name: string): PersistOptions<State> => ({
  name,
  storage: createJSONStorage(() => settingsStore),
});
