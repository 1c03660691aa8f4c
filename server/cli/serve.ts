import {messageOf} from '../../src/domain/errors';
import {buildServer} from '../app';
import {ensureCatalogue} from '../catalogue/ensure';
import {dataFolder, WEB_ROOT} from '../locations';
import {readSettings} from '../settings';

/** How long requests under way may take to finish once the server is told to stop. */
const GRACE_MS = 5000;

export const serve = async ({withApp}: {withApp: boolean}): Promise<void> => {
  const {HOST: host, PORT: port} = readSettings(process.env);
  await ensureCatalogue();
  const app = await buildServer({
    dataDir: dataFolder(),
    env: process.env,
    webRoot: withApp ? WEB_ROOT : undefined,
  });
  const url = await app.listen({host, port}).catch(async (error: NodeJS.ErrnoException) => {
    await app.close();
    throw new Error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT to another.`
        : `Could not listen on ${host}, port ${port}: ${messageOf(error)}`,
    );
  });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
      void app.close();
    });
  }
  console.log(`Card Companion is running at ${url}`);
};
