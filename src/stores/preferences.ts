import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import {keptAs} from './persistence';

export type Appearance = 'system' | 'light' | 'dark';

interface Preferences {
  appearance: Appearance;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({appearance: 'system'}), keptAs('preferences')),
);
