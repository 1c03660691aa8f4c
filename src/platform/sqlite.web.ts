import type {SqlDriver} from '../database/connection';
import {Refusal} from '../domain/errors';
import {readCatalogueBytes} from './catalogueFiles.web';
import type {Reply, Request} from './sqliteWorker.web';

// A reload frees the lock within a moment. Tries are counted, not timed, so that a slow machine
// is never taken for another tab.
const LOCK_TRIES = 10;
const LOCK_RETRY_MS = 200;

const lockIfFree = (): Promise<(() => void) | null> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request('open-tab', {ifAvailable: true}, lock =>
        lock ? new Promise<void>(release => resolve(release)) : resolve(null),
      )
      .catch(reject);
  });

/** Makes this the only tab with the user's data open, until the result is called. */
const claimForThisTab = async (): Promise<() => void> => {
  for (let tries = 0; tries < LOCK_TRIES; tries++) {
    const release = await lockIfFree();
    if (release) {
      return release;
    }
    await new Promise(resolve => setTimeout(resolve, LOCK_RETRY_MS));
  }
  throw new Refusal(
    'It is open in another tab or window. Carry on there, or close that one and retry.',
  );
};

/** Answers at once; a failure to start shows in the first statement. */
const workerDriver = (storage: 'lasting' | 'scratch', onClosed?: () => void): SqlDriver => {
  const worker = new Worker(new URL('./sqliteWorker.web.ts', import.meta.url), {type: 'module'});
  // The worker answers in order.
  const waiting: ((reply: Reply) => void)[] = [];
  let stopped: Reply | null = null;

  const stop = (error: string): void => {
    const reply = (stopped = {error});
    worker.terminate();
    waiting.splice(0).forEach(settle => settle(reply));
  };
  worker.onmessage = ({data}: MessageEvent<Reply>) => waiting.shift()?.(data);
  worker.onerror = () => stop('The database engine did not load. Check your connection.');

  const call = async (request: Request, transfer: Transferable[] = []): Promise<unknown[]> => {
    const reply =
      stopped ??
      (await new Promise<Reply>(settle => {
        worker.postMessage(request, transfer);
        waiting.push(settle);
      }));
    if ('error' in reply) {
      throw new Error(reply.error);
    }
    return reply.rows;
  };

  call({kind: 'open', storage}).catch((error: Error) => stop(error.message));

  return {
    execute: (statement, params) => call({kind: 'execute', statement, params}),
    attachCatalogue: async file => {
      const bytes = await readCatalogueBytes(file);
      await call({kind: 'attach', bytes}, [bytes]);
    },
    // Every commit is on disk already, so there is nothing to flush.
    close: async () => {
      stop('The database is closed.');
      onClosed?.();
    },
  };
};

export const openDriver = async (): Promise<SqlDriver> => {
  if (!window.isSecureContext) {
    throw new Refusal(
      'A browser lets it store cards only at a secure address. Open it with https://, or at localhost.',
    );
  }
  return workerDriver('lasting', await claimForThisTab());
};

export const openScratchDriver = async (): Promise<SqlDriver> => workerDriver('scratch');
