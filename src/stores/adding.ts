import {create} from 'zustand';
import {defaultPrintingOf} from '../database/catalogue/summaries';
import {appDatabase} from '../services/startup';
import {attempt} from './toast';

/** `menu` offers the other three. */
export type AddTarget = 'menu' | 'collection' | 'deck' | 'wishlist';

export const useAdding = create<{request: {target: AddTarget; cardId: string} | null}>(() => ({
  request: null,
}));

/**
 * Opens the sheet that adds a card. Unless the user `picked` this very printing, the card's usual
 * paper printing is added: the newest one is often digital or a collectors' reprint.
 */
export const startAdding = (target: AddTarget, cardId: string, picked: boolean): Promise<boolean> =>
  attempt(async () => {
    const id = picked ? cardId : await defaultPrintingOf(appDatabase(), cardId);
    useAdding.setState({request: {target, cardId: id}});
  });

export const stopAdding = (): void => useAdding.setState({request: null});
