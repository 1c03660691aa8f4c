import axios from 'axios';
import {apiAddress} from '../platform/apiAddress';

/** Reads fail fast, so that a screen can offer Retry. Longer calls set their own timeout. */
const READ_TIMEOUT_MS = 8000;

/** The one HTTP client, for our own API. */
export const http = axios.create({timeout: READ_TIMEOUT_MS});

http.interceptors.request.use(request => Object.assign(request, {baseURL: apiAddress()}));
