import {attempt, offerUndo} from '../stores/toast';

/** Applies a stepper's tap to a deck or wishlist line. Removing the last copy can be undone. */
export const stepLine = async (
  {name, quantity}: {name: string; quantity: number},
  step: number,
  change: (step: number) => Promise<void>,
): Promise<void> => {
  if ((await attempt(() => change(step))) && quantity + step === 0) {
    offerUndo(`Removed ${name}`, () => change(-step));
  }
};
