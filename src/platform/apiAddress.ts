import settings from '../../app.json';

/** `npm run api` on the developer's computer. A release build refuses to go without a setting. */
const DEVELOPMENT_ADDRESS = 'http://localhost:8080';

/** The API's origin, with no trailing slash. */
export const apiAddress = (): string =>
  (settings.apiAddress || DEVELOPMENT_ADDRESS).replace(/\/$/, '');
