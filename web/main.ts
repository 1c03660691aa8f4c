import {openAppDatabase} from '../src/services/startup';

// The database opens while the screens' code loads and runs. They show a failure themselves.
openAppDatabase().catch(() => undefined);
void import('./screens');

// Neither exists at an insecure address, where start-up says what is wrong.
if (window.isSecureContext) {
  // A browser may refuse either. The app then works online, and its data is kept like any site's.
  navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
  navigator.storage.persist().catch(() => undefined);
}
