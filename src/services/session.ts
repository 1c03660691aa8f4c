import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import type {Session} from '../domain/accounts';
import {secretStore} from '../platform/keyValue';

interface SessionState {
  session: Session | null;
  /** The server ended the last session; the user did not. */
  wasExpired: boolean;
  /** Tokens of sessions that were left without a connection, to revoke when there is one. */
  unrevoked: string[];
}

export const sessionStore = createStore<SessionState>()(
  persist((): SessionState => ({session: null, wasExpired: false, unrevoked: []}), {
    name: 'session',
    storage: createJSONStorage(() => secretStore),
  }),
);

export const currentSession = (): Session | null => sessionStore.getState().session;

/** Back to signed-out mode. The device's records and its queue stay. */
export const expireSession = (): void => {
  sessionStore.setState({session: null, wasExpired: true});
};
