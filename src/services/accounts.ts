import {sha256} from '@noble/hashes/sha2.js';
import {isAxiosError} from 'axios';
import {changeOwner} from '../database/sync/state';
import {
  grantSchema,
  PROVIDER_NAMES,
  providerGrantSchema,
  signInMethodsSchema,
  type Provider,
  type Session,
  type SignInMethods,
} from '../domain/accounts';
import {Refusal} from '../domain/errors';
import {newId} from '../domain/records';
import {apiAddress} from '../platform/apiAddress';
import {signInBrowser} from '../platform/signInBrowser';
import {http} from './http';
import {sessionStore} from './session';
import {appDatabase} from './startup';
import {bearing} from './sync/transport';

/** These calls wait for a password hash, a mail server or the deletion of many rows. */
const PATIENT = {timeout: 30_000};

export const fetchSignInMethods = async (): Promise<SignInMethods> =>
  signInMethodsSchema.parse((await http.get('/auth/methods')).data);

const grantedFor = async (path: string, body: {email: string}): Promise<Session> => ({
  ...grantSchema.parse((await http.post(path, body, PATIENT)).data),
  email: body.email,
});

export const requestEmailSession = (body: {
  email: string;
  password: string;
  create?: true;
}): Promise<Session> => grantedFor('/auth/email', body);

export const requestResetCode = async (email: string): Promise<void> => {
  await http.post('/auth/email/reset', {email}, PATIENT);
};

export const resetPassword = (body: {
  email: string;
  code: string;
  password: string;
}): Promise<Session> => grantedFor('/auth/email/reset/confirm', body);

/** PKCE's S256, for a verifier in ASCII. */
const challengeOf = (verifier: string): string => {
  const digest = sha256(Uint8Array.from(verifier, character => character.charCodeAt(0)));
  return btoa(String.fromCharCode(...digest))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/[=]+$/, '');
};

/** Null if the user backed out. */
export const requestProviderSession = async (provider: Provider): Promise<Session | null> => {
  const verifier = newId() + newId();
  const ending = await signInBrowser.open(
    `${apiAddress()}/auth/${provider}/start?client=${signInBrowser.client}&challenge=${challengeOf(verifier)}`,
  );
  if (ending === null || ending.includes('?error=cancelled')) {
    return null;
  }
  const code = /\?code=([\w-]+)/.exec(ending)?.[1];
  if (!code) {
    throw new Refusal(`${PROVIDER_NAMES[provider]} did not confirm the sign-in. Try again.`);
  }
  return providerGrantSchema.parse((await http.post(`/auth/${provider}`, {code, verifier})).data);
};

/** Tells the server of the sessions that have been left. Those it cannot hear of now are kept. */
export const revokeLeftSessions = async (): Promise<void> => {
  for (const token of sessionStore.getState().unrevoked) {
    const isRevoked = await http.post('/auth/signout', {}, bearing(token)).then(
      () => true,
      (error: unknown) => isAxiosError(error) && error.response?.status === 401,
    );
    if (isRevoked) {
      sessionStore.setState(({unrevoked}) => ({
        unrevoked: unrevoked.filter(left => left !== token),
      }));
    }
  }
};

/** Signs out at once, with or without a connection. The device's records and its queue stay. */
export const leaveSession = ({token}: Session): void => {
  sessionStore.setState(({unrevoked}) => ({session: null, unrevoked: [...unrevoked, token]}));
  void revokeLeftSessions();
};

/** `records` says what becomes of the device's records, unless they are this account's already. */
export const enterSession = async (
  session: Session,
  records: 'merge' | 'discard' | 'own',
): Promise<void> => {
  if (records !== 'own') {
    await appDatabase().write(tx => changeOwner(tx, session.userId, records));
  }
  sessionStore.setState({session, wasExpired: false});
};

export const eraseAccount = async (wipeDevice: boolean): Promise<void> => {
  await http.delete('/account', PATIENT);
  sessionStore.setState({session: null, wasExpired: false});
  await appDatabase().write(tx => changeOwner(tx, null, wipeDevice ? 'discard' : 'merge'));
};
