import {useCallback, useState} from 'react';
import {syncNow} from '../stores/syncing';
import {showToast} from '../stores/toast';
import {useSession} from './useAccount';

export interface PullToSync {
  refreshing: boolean;
  /** Undefined while signed out, so that a list offers no pull that would do nothing. */
  onRefresh: (() => void) | undefined;
}

/** Spread onto a list: pulling it down syncs the account. */
export const usePullToSync = (): PullToSync => {
  const [refreshing, setRefreshing] = useState(false);
  const handleRefresh = useCallback(async (): Promise<void> => {
    setRefreshing(true);
    const {failure} = await syncNow();
    setRefreshing(false);
    if (failure) {
      showToast({message: `Not synced. ${failure}`, isError: true});
    }
  }, []);
  return {refreshing, onRefresh: useSession() ? handleRefresh : undefined};
};
