import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useStore} from 'zustand';
import type {Session, SignInMethods} from '../domain/accounts';
import {Refusal} from '../domain/errors';
import {fetchSignInMethods} from '../services/accounts';
import {sessionStore} from '../services/session';
import {failureInWords} from '../services/sync/transport';

export const useSession = (): Session | null => useStore(sessionStore, state => state.session);

export const useWasExpired = (): boolean => useStore(sessionStore, state => state.wasExpired);

export const useSignInMethods = (): UseQueryResult<SignInMethods> =>
  useQuery({queryKey: ['api', 'signInMethods'], queryFn: fetchSignInMethods});

type Task = () => Promise<unknown>;

/** Runs something that needs the API. Its `error` is in words for the user. */
export const useApiTask = (): UseMutationResult<unknown, Error, Task> =>
  useMutation({
    mutationFn: (task: Task) =>
      task().catch((error: unknown) => {
        throw new Refusal(failureInWords(error));
      }),
    // The task may hold a password.
    gcTime: 0,
  });
