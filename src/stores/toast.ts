import {create} from 'zustand';
import {messageOf} from '../domain/errors';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: {label: string; onPress: () => void};
}

export const useToast = create<{toast: Toast | null}>(() => ({toast: null}));

export const showToast = (toast: Toast): void => useToast.setState({toast});

export const hideToast = (): void => useToast.setState({toast: null});

/** Runs something that the user asked for and shows why it failed. Gives whether it worked. */
export const attempt = async (action: () => unknown): Promise<boolean> => {
  try {
    await action();
    return true;
  } catch (error) {
    showToast({message: messageOf(error), isError: true});
    return false;
  }
};

export const offerUndo = (message: string, undo: () => Promise<unknown>): void =>
  showToast({message, action: {label: 'Undo', onPress: () => attempt(undo)}});
