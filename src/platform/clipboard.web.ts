import {Refusal} from '../domain/errors';
import type {ReadClipboard, WriteClipboard} from './transferContracts';

// Browsers deny the clipboard without permission, and lack it on pages that are not secure.

export const readClipboard: ReadClipboard = async () => {
  try {
    return await navigator.clipboard.readText();
  } catch {
    throw new Refusal('This browser keeps its clipboard private. Paste into the box instead.');
  }
};

export const writeClipboard: WriteClipboard = async text => {
  try {
    await navigator.clipboard.writeText(text);
  } catch {
    throw new Refusal('This browser does not allow copying. Allow the clipboard and try again.');
  }
};
