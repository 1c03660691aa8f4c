import {buildServer} from '../app';
import {ensureCatalogue} from '../catalogue/ensure';
import {dataFolder, WEB_ROOT} from '../locations';

export const serve = async ({withApp}: {withApp: boolean}): Promise<void> => {
  await ensureCatalogue();
  const app = await buildServer({
    dataDir: dataFolder(),
    env: process.env,
    webRoot: withApp ? WEB_ROOT : undefined,
  });
  const url = await app.listen({host: '127.0.0.1', port: Number(process.env.PORT ?? 8080)});
  console.log(`Card Companion is running at ${url}`);
};
