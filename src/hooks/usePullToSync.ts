export interface PullToSync {
  refreshing: boolean;
  /** Undefined while signed out, so that a list offers no pull that would do nothing. */
  onRefresh: (() => void) | undefined;
}

/** Spread onto a list: pulling it down syncs the account. */
export const usePullToSync = (): PullToSync => ({refreshing: false, onRefresh: undefined});
