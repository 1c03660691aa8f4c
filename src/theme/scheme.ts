import {Appearance, Platform} from 'react-native';
import {create} from 'zustand';
import {usePreferences} from '../stores/preferences';

export type Scheme = 'light' | 'dark';

const currentScheme = (): Scheme => {
  const {appearance} = usePreferences.getState();
  if (appearance !== 'system') {
    return appearance;
  }
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
};

// One store for the whole app: `useColorScheme` would give every piece of text its own listener.
export const useScheme = create<Scheme>(currentScheme);

const follow = (): void => useScheme.setState(currentScheme());

/** On a phone the keyboard and the system's pickers take the chosen theme too. */
const applyChoice = (): void => {
  const {appearance} = usePreferences.getState();
  if (Platform.OS !== 'web') {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }
  follow();
};

Appearance.addChangeListener(follow);
usePreferences.subscribe(applyChoice);
applyChoice();
