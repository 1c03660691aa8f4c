import {useEffect} from 'react';
import {readSyncState} from '../database/sync/state';
import {syncInWords} from '../domain/sync/wording';
import {keepInSync, useSyncStatus} from '../stores/syncing';
import {queryClient, useUserQuery} from './queries';

const STATE_KEY = 'syncState';

/** Runs sync for as long as the app does. */
export const useSyncing = (): void => {
  useEffect(keepInSync, []);
  // Emptying the queue is no write that screens hear of.
  useEffect(
    () =>
      useSyncStatus.subscribe(() => {
        void queryClient.invalidateQueries({queryKey: ['user', STATE_KEY]});
      }),
    [],
  );
};

/** The pending count and the last sync, in words. */
export const useSyncSummary = (): string => {
  const state = useUserQuery([STATE_KEY], readSyncState).data;
  return state ? syncInWords(state.pendingCount, state.syncedAt) : '';
};
