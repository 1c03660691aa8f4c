import {generateKeyPairSync} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {OAuth2Server} from 'oauth2-mock-server';

/** An OpenID Connect server on loopback, set up as both Google and Apple. It approves at once. */
export const startIdentityProvider = async () => {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  const issuer = (server.issuer.url = `http://127.0.0.1:${server.address().port}`);

  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'card-companion-key-'));
  const keyFile = path.join(folder, 'key.p8');
  const {publicKey, privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  fs.writeFileSync(keyFile, privateKey.export({type: 'pkcs8', format: 'pem'}));

  const provider = {
    /** What the next ID tokens say. */
    claims: {} as Record<string, unknown>,
    lastTokenRequest: {} as Record<string, string>,
    applePublicKey: publicKey,
    env: {
      GOOGLE_ISSUER: issuer,
      GOOGLE_CLIENT_ID: 'google-client',
      GOOGLE_CLIENT_SECRET: 'google-secret',
      APPLE_ISSUER: issuer,
      APPLE_CLIENT_ID: 'apple-client',
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_KEY_FILE: keyFile,
    },
    stop: async () => {
      fs.rmSync(folder, {recursive: true});
      await server.stop();
    },
  };
  server.service.on('beforeTokenSigning', (token, request) => {
    Object.assign(token.payload, provider.claims);
    provider.lastTokenRequest = request.body as unknown as Record<string, string>;
  });
  return provider;
};
