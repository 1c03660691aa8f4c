import axios, {isAxiosError} from 'axios';
import {apiAddress} from '../platform/apiAddress';
import {currentSession, expireSession} from './session';

/** Reads fail fast, so that a screen can offer Retry. Longer calls set their own timeout. */
const READ_TIMEOUT_MS = 8000;

/** The one HTTP client, for our own API. */
export const http = axios.create({timeout: READ_TIMEOUT_MS, allowAbsoluteUrls: false});

const currentBearer = (): string | null => {
  const session = currentSession();
  return session && `Bearer ${session.token}`;
};

http.interceptors.request.use(request => {
  request.baseURL = apiAddress();
  request.headers.Authorization ??= currentBearer();
  return request;
});

http.interceptors.response.use(undefined, (error: unknown) => {
  if (isAxiosError(error) && error.response?.status === 401) {
    const bearer = currentBearer();
    // A late answer to an earlier session says nothing about this one.
    if (bearer !== null && error.config?.headers.Authorization === bearer) {
      expireSession();
    }
  }
  throw error;
});
