import {readFile} from 'node:fs/promises';
import {importPKCS8, SignJWT} from 'jose';
import * as oidc from 'openid-client';
import type {Provider} from '../../src/domain/accounts';
import {messageOf} from '../../src/domain/errors';
import type {Settings} from '../settings';

const PROVIDER_TIMEOUT_S = 15;

/** How one provider departs from plain OpenID Connect. */
export interface ProviderSetup {
  parameters: Record<string, string>;
  usesPkce: boolean;
  /** A client for one request, with a secret that is valid now. */
  client(): Promise<oidc.Configuration>;
}

const clientFor = (
  issuer: string,
  clientId: string,
  secret: () => Promise<string>,
): ProviderSetup['client'] => {
  // The settings allow plain HTTP only on loopback.
  const execute = issuer.startsWith('http:') ? [oidc.allowInsecureRequests] : [];
  let metadata: oidc.ServerMetadata | undefined;
  return async () => {
    metadata ??= (
      await oidc.discovery(new URL(issuer), clientId, undefined, undefined, {
        execute,
        timeout: PROVIDER_TIMEOUT_S,
      })
    ).serverMetadata();
    const client = new oidc.Configuration(metadata, clientId, await secret());
    client.timeout = PROVIDER_TIMEOUT_S;
    execute.forEach(step => step(client));
    return client;
  };
};

const google = (settings: Settings): ProviderSetup => ({
  // Otherwise Google silently picks the browser's account, and nobody could switch.
  parameters: {prompt: 'select_account'},
  usesPkce: true,
  client: clientFor(
    settings.GOOGLE_ISSUER!,
    settings.GOOGLE_CLIENT_ID!,
    async () => settings.GOOGLE_CLIENT_SECRET!,
  ),
});

const apple = async (settings: Settings): Promise<ProviderSetup> => {
  const key = await readFile(settings.APPLE_KEY_FILE!, 'utf8')
    .then(pem => importPKCS8(pem, 'ES256'))
    .catch((error: unknown) => {
      throw new Error(`APPLE_KEY_FILE is not a readable .p8 key: ${messageOf(error)}`);
    });
  return {
    // Apple requires a form post whenever a scope is asked for, and documents no PKCE.
    parameters: {response_mode: 'form_post'},
    usesPkce: false,
    // Its client secret is a short-lived token, signed with the developer's key.
    client: clientFor(settings.APPLE_ISSUER!, settings.APPLE_CLIENT_ID!, () =>
      new SignJWT()
        .setProtectedHeader({alg: 'ES256', kid: settings.APPLE_KEY_ID!})
        .setIssuer(settings.APPLE_TEAM_ID!)
        .setSubject(settings.APPLE_CLIENT_ID!)
        .setAudience(settings.APPLE_ISSUER!)
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(key),
    ),
  };
};

/** The providers that the operator has set up. */
export const setUpProviders = async (settings: Settings): Promise<Map<Provider, ProviderSetup>> => {
  const setups = new Map<Provider, ProviderSetup>();
  if (settings.GOOGLE_ISSUER) {
    setups.set('google', google(settings));
  }
  if (settings.APPLE_ISSUER) {
    setups.set('apple', await apple(settings));
  }
  return setups;
};
