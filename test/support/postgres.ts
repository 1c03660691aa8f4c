import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

const DEBIAN_ROOT = '/usr/lib/postgresql';

const binFolder = [
  ...(fs.existsSync(DEBIAN_ROOT) ? fs.readdirSync(DEBIAN_ROOT) : []).map(version =>
    path.join(DEBIAN_ROOT, version, 'bin'),
  ),
  ...(process.env.PATH ?? '').split(path.delimiter),
].find(folder => ['initdb', 'postgres'].every(name => fs.existsSync(path.join(folder, name))));

export const hasPostgres = binFolder !== undefined;
if (!hasPostgres && process.env.CI) {
  throw new Error('CI needs PostgreSQL: install the postgresql package.');
}

export const postgresProgram = (name: string) => path.join(binFolder!, name);

const freePort = async () => {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as net.AddressInfo;
  await once(probe.close(), 'close');
  return port;
};

const idOfPostgres = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));

/** Starts a throwaway cluster on loopback. */
export const startPostgres = async () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'card-companion-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner =
    process.getuid?.() === 0 ? {uid: idOfPostgres('-u'), gid: idOfPostgres('-g')} : null;
  if (owner) {
    fs.chownSync(folder, owner.uid, owner.gid);
  }
  const options = {...owner, cwd: folder};
  execFileSync(
    postgresProgram('initdb'),
    ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
    options,
  );
  const port = await freePort();
  const child = spawn(
    postgresProgram('postgres'),
    ['-D', folder, '-h', '127.0.0.1', '-p', String(port), '-k', ''],
    options,
  );
  const exited = once(child, 'exit');
  let output = '';
  await new Promise<void>((resolve, reject) => {
    child.stderr.on('data', chunk => {
      output += chunk;
      if (output.includes('ready to accept connections')) {
        resolve();
      }
    });
    exited.then(() => reject(new Error(`PostgreSQL stopped:\n${output}`)));
  });
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    stop: async () => {
      child.kill('SIGINT');
      await exited;
      fs.rmSync(folder, {recursive: true, force: true});
    },
  };
};
