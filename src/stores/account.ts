import {readLocalTally, readSyncState, type LocalTally} from '../database/sync/state';
import type {Session} from '../domain/accounts';
import {countOf, listInWords} from '../domain/wording';
import {enterSession, eraseAccount, leaveSession} from '../services/accounts';
import {appDatabase} from '../services/startup';
import {ask, askToDestroy} from './question';
import {syncNow} from './syncing';
import {showToast} from './toast';

/** "120 cards in the collection and 2 decks", or nothing if the device holds nothing. */
const tallyInWords = ({copies, tags, decks, wishlists}: LocalTally): string =>
  listInWords(
    [
      copies > 0 && `${countOf(copies, 'card')} in the collection`,
      decks > 0 && countOf(decks, 'deck'),
      wishlists > 0 && countOf(wishlists, 'wishlist'),
      tags > 0 && countOf(tags, 'tag'),
    ].filter(part => part !== false),
  );

const askMergeOrDiscard = async (
  held: string,
  isFromAnotherAccount: boolean,
): Promise<'merge' | 'discard' | null> => {
  for (;;) {
    const answer = await ask<'merge' | 'discard'>({
      title: 'Merge or discard?',
      message:
        `This device holds ${held}${isFromAnotherAccount ? ' from another account' : ''}. ` +
        'Merge adds them to this account. Discard removes them from this device.',
      choices: [
        {label: 'Discard', value: 'discard', destructive: true},
        {label: 'Merge', value: 'merge'},
      ],
    });
    if (
      answer !== 'discard' ||
      (await askToDestroy(
        'Discard what is on this device?',
        `This removes ${held}. It cannot be undone.`,
        'Discard for good',
      ))
    ) {
      return answer;
    }
  }
};

/** Signs in with a session that the server has granted, once the device's records are settled. */
export const finishSignIn = async (session: Session): Promise<void> => {
  const {ownerId} = await readSyncState(appDatabase());
  if (ownerId === session.userId) {
    return enterSession(session, 'own');
  }
  const held = tallyInWords(await readLocalTally(appDatabase()));
  const records = held === '' ? 'discard' : await askMergeOrDiscard(held, ownerId !== null);
  return records === null ? leaveSession(session) : enterSession(session, records);
};

export const confirmSignOut = async (session: Session): Promise<void> => {
  const {pendingCount} = await readSyncState(appDatabase());
  if (pendingCount > 0) {
    void syncNow();
  }
  const unsent =
    pendingCount > 0
      ? ` Changes that have not synced are sent when you next sign in to this account.`
      : '';
  const isSure = await ask({
    title: 'Sign out?',
    message: `Your cards, decks and wishlists stay on this device.${unsent}`,
    choices: [{label: 'Sign out', value: true}],
  });
  if (isSure) {
    leaveSession(session);
  }
};

export const confirmAccountDeletion = async (): Promise<void> => {
  const isSure = await askToDestroy(
    'Delete your account?',
    'Everything backed up in it is removed from the server, and its share links stop working. ' +
      'This cannot be undone.',
    'Delete account',
  );
  if (!isSure) {
    return;
  }
  const held = tallyInWords(await readLocalTally(appDatabase()));
  const wipeDevice =
    held === '' ||
    (await ask({
      title: 'Wipe this device too?',
      message: `It holds ${held}. If you keep them, they work without an account.`,
      choices: [
        {label: 'Wipe', value: true, destructive: true},
        {label: 'Keep', value: false},
      ],
    }));
  if (wipeDevice !== null) {
    await eraseAccount(wipeDevice);
    showToast({message: 'Your account was deleted.'});
  }
};
