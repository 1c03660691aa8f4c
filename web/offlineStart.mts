import path from 'node:path';
import type {Plugin} from 'vite';
import {generateSW} from 'workbox-build';

/** Writes the service worker, which keeps the build's files so that the app starts offline. */
export const offlineStart: Plugin = {
  name: 'offline-start',
  async writeBundle({dir}) {
    const {warnings} = await generateSW({
      globDirectory: dir!,
      globPatterns: ['**/*'],
      // Parts of sqlite-wasm for other ways of storing files.
      globIgnores: ['assets/sqlite3-{worker1,opfs-async-proxy}*'],
      swDest: path.join(dir!, 'sw.js'),
      dontCacheBustURLsMatching: /^assets\//,
      maximumFileSizeToCacheInBytes: 20_000_000,
      inlineWorkboxRuntime: true,
      sourcemap: false,
      babelPresetEnvTargets: ['chrome >= 108', 'safari >= 16.4', 'firefox >= 114'],
      skipWaiting: true,
      cleanupOutdatedCaches: true,
      // Otherwise `/` would be answered from the cache, and a new release would come a visit late.
      directoryIndex: null,
      // Only the app's screens: the API's replies and its own pages never pass through the worker.
      // These two functions are copied into it as text, so they can use nothing from this file.
      runtimeCaching: [
        {
          urlPattern: ({request, url}) =>
            request.mode === 'navigate' && /^\/(app\/|$)/.test(url.pathname),
          handler: async () => {
            const fresh = await fetch('/', {signal: AbortSignal.timeout(2500)}).catch(() => null);
            const kept = fresh?.ok
              ? fresh
              : await caches.match('/index.html', {ignoreSearch: true});
            return kept ?? fetch('/');
          },
        },
      ],
    });
    if (warnings.length > 0) {
      this.error(warnings.join('\n'));
    }
  },
};

declare const caches: {
  match(url: string, options: {ignoreSearch: boolean}): Promise<Response | undefined>;
};
