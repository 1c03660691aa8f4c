import type {SqlDriver} from '../database/connection';

export const openDriver = async (): Promise<SqlDriver> => {
  const worker = new Worker(new URL('./sqliteWorker.web.ts', import.meta.url), {type: 'module'});
  const call = <Result>(method: string, ...args: unknown[]): Promise<Result> =>
    new Promise((resolve, reject) => {
      worker.onmessage = ({data}) =>
        'error' in data ? reject(new Error(data.error)) : resolve(data.result);
      worker.postMessage({method, args});
    });
  await call('open');
  return {
    execute: (statement, params) => call('execute', statement, params),
    attachCatalogue: file => call('attachCatalogue', file),
    close: async () => worker.terminate(),
  };
};
