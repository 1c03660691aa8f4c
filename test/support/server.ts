import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {PROJECT_ROOT} from '../../server/locations';
import {builtDataDir, CLI, type Cards} from './catalogues';

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

/** A scratch data folder that holds the chosen cards. The caller removes it. */
export const copyDataDir = (cards: Cards) => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'card-companion-'));
  fs.cpSync(builtDataDir(cards), folder, {recursive: true});
  return folder;
};

/** Runs the real server as a process, on a free loopback port unless `env.PORT` names one. */
export const startServer = async ({
  cards = 'sample' as Cards,
  command = 'serve' as 'serve' | 'api',
  env = {} as Record<string, string>,
  program = CLI,
  cwd = PROJECT_ROOT,
} = {}) => {
  const dataDir = env.DATA_DIR ?? copyDataDir(cards);
  const child = spawn(process.execPath, [...program, command], {
    cwd,
    env: {...process.env, DATABASE_URL: undefined, PORT: '0', ...env, DATA_DIR: dataDir},
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const collect = (chunk: Buffer) => {
      output += chunk;
      const address = /running at (http\S+)/.exec(String(chunk))?.[1];
      if (address) {
        resolve(address);
      }
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    exited.then(() => reject(new Error(`The server stopped:\n${output}`)));
  });
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    const [code] = await exited;
    if (env.DATA_DIR === undefined) {
      fs.rmSync(dataDir, {recursive: true, force: true});
    }
    return code;
  };
  return {url, dataDir, stop, output: () => output};
};
