import {useQuery} from '@tanstack/react-query';
import {createShareLink, fetchShareLink, revokeShareLink} from '../services/shareLinks';
import {failureInWords} from '../services/sync/transport';
import {syncNow} from '../stores/syncing';
import {queryClient} from './queries';
import {useApiTask, useSession} from './useAccount';

export interface ShareLinkControl {
  /** Null if the wishlist has no link; undefined until the server has said. */
  url: string | null | undefined;
  failure: string | null;
  isBusy: boolean;
  retry(): void;
  create(): void;
  revoke(): void;
}

export const useShareLink = (wishlistId: string): ShareLinkControl => {
  const session = useSession();
  const queryKey = ['api', 'shareLink', session?.userId, wishlistId];
  const {data, error, isFetching, refetch} = useQuery({
    queryKey,
    queryFn: () => fetchShareLink(wishlistId),
    enabled: session !== null,
    // Another device may have revoked it.
    gcTime: 0,
  });
  const change = useApiTask();
  const failure = change.error ?? error;
  return {
    url: session && data && data.url,
    failure: failure && failureInWords(failure),
    isBusy: isFetching || change.isPending,
    retry: refetch,
    create: () =>
      change.mutate(async () => {
        // The page shows the server's copy, which a new wishlist does not have yet.
        await syncNow();
        queryClient.setQueryData(queryKey, await createShareLink(wishlistId));
      }),
    revoke: () =>
      change.mutate(async () =>
        queryClient.setQueryData(queryKey, await revokeShareLink(wishlistId)),
      ),
  };
};
