import {exchange} from '../../src/services/sync/exchange';
import {transportOver} from '../../src/services/sync/transport';
import {PASSWORD} from '../sync/apiClient';

export const CREDENTIALS = {email: 'player@example.com', password: PASSWORD};

/** One sync by the app's own code. Gives the records that the server refused. */
export const syncOnce = (db, client, grant) =>
  exchange({db, transport: transportOver(client), session: () => grant}, grant);
