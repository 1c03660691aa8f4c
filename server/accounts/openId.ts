import readForms from '@fastify/formbody';
import type {FastifyReply, FastifyRequest} from 'fastify';
import * as oidc from 'openid-client';
import {z} from 'zod';
import {
  emailSchema,
  PROVIDER_NAMES,
  providerGrantSchema,
  PROVIDERS,
  RETURN_ADDRESSES,
  signInMethodsSchema,
  type Provider,
  type SignInClient,
} from '../../src/domain/accounts';
import {messageOf} from '../../src/domain/errors';
import {ApiError, publicAddress, type ApiRoutes} from '../api';
import {noticePage, sendPage} from '../pages';
import type {Store, Tables} from '../store/tables';
import {setUpProviders, type ProviderSetup} from './providers';
import {digestOf, randomSecret} from './secrets';
import {insertUser, startSession} from './sessions';
import {limitByAddress} from './throttle';

const FLOW_LIFE_MS = 15 * 60_000;
const CODE_LIFE_MS = 2 * 60_000;

/** The standard's word for a user who backs out, and Apple's. */
const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

type Confirmed = Pick<Tables['provider_codes'], 'provider' | 'subject' | 'email' | 'verified'>;

/** A new identity joins an account only if both have proved the same email. */
const userOf = async (
  store: Store,
  {provider, subject, email, verified}: Confirmed,
): Promise<string> => {
  const verifiedEmail = verified ? email : null;
  const known = await store
    .updateTable('identities')
    .set({verified_email: verifiedEmail})
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .returning('user_id')
    .executeTakeFirst();
  if (known) {
    return known.user_id;
  }
  // Not through the same provider: there, a second subject is a new holder of the address.
  const sibling = await store
    .selectFrom('identities')
    .select('user_id')
    .where('verified_email', '=', verifiedEmail)
    .where('provider', '!=', provider)
    .executeTakeFirst();
  const userId = sibling?.user_id ?? (await insertUser(store));
  await store
    .insertInto('identities')
    .values({provider, subject, user_id: userId, verified_email: verifiedEmail})
    .execute();
  return userId;
};

const confirm = async (
  setup: ProviderSetup,
  flow: Tables['provider_flows'],
  answer: URL,
): Promise<Confirmed> => {
  const tokens = await oidc.authorizationCodeGrant(await setup.client(), answer, {
    expectedState: answer.searchParams.get('state')!,
    expectedNonce: flow.nonce,
    pkceCodeVerifier: setup.usesPkce ? flow.verifier : undefined,
  });
  const claims = tokens.claims()!;
  return {
    provider: flow.provider,
    subject: claims.sub,
    email: emailSchema.safeParse(claims.email).data ?? null,
    // Apple may send it as a string.
    verified: Number(String(claims.email_verified) === 'true'),
  };
};

const returnToApp = (
  reply: FastifyReply,
  client: SignInClient,
  result: {code: string} | {error: 'cancelled' | 'failed'},
): FastifyReply =>
  reply.redirect(`${RETURN_ADDRESSES[client]}?${new URLSearchParams(result)}`, 303);

export const openIdRoutes: ApiRoutes = async (app, context) => {
  const {store, settings} = context;
  const setups = await setUpProviders(settings);
  const onRequest = limitByAddress(context);
  const tags = ['Accounts'];
  await app.register(readForms);

  app.get(
    '/auth/methods',
    {schema: {tags, summary: 'What this server offers', response: {200: signInMethodsSchema}}},
    () => ({providers: [...setups.keys()], passwordReset: settings.SMTP_URL !== undefined}),
  );

  app.get(RETURN_ADDRESSES.browser, {schema: {hide: true}}, (_, reply) =>
    sendPage(reply, noticePage('Back to Card Companion', 'You can close this window.')),
  );

  const addProvider = (provider: Provider): void => {
    const name = PROVIDER_NAMES[provider];
    const callbackPath = `/auth/${provider}/callback`;
    const requireSetup = (): ProviderSetup => {
      const setup = setups.get(provider);
      if (!setup) {
        throw new ApiError(404, `This server does not offer sign-in with ${name}.`);
      }
      return setup;
    };
    // The library's errors carry the provider's whole reply, tokens included.
    const logFailure = (request: FastifyRequest, error: unknown): void =>
      request.log.warn({provider, reason: messageOf(error)}, 'provider sign-in failed');

    app.get(
      `/auth/${provider}/start`,
      {
        onRequest,
        schema: {
          tags,
          summary: `Open in the system browser to sign in with ${name}`,
          querystring: z.object({
            challenge: z.string().regex(/^[\w-]{43}$/, 'The challenge must be PKCE S256.'),
            client: z.enum(['phone', 'browser']),
          }),
        },
      },
      async (request, reply) => {
        const setup = requireSetup();
        const [state, nonce, verifier] = [randomSecret(), randomSecret(), randomSecret()];
        const client = await setup.client().catch(error => logFailure(request, error));
        if (!client) {
          return returnToApp(reply, request.query.client, {error: 'failed'});
        }
        await store
          .insertInto('provider_flows')
          .values({
            ...request.query,
            state_hash: digestOf(state),
            provider,
            nonce,
            verifier,
            expires_at: Date.now() + FLOW_LIFE_MS,
          })
          .execute();
        const address = oidc.buildAuthorizationUrl(client, {
          ...setup.parameters,
          ...(setup.usesPkce && {
            code_challenge: digestOf(verifier),
            code_challenge_method: 'S256',
          }),
          redirect_uri: publicAddress(request, settings) + callbackPath,
          scope: 'openid email',
          state,
          nonce,
        });
        return reply.redirect(address.href);
      },
    );

    app.route({
      method: ['GET', 'POST'],
      url: callbackPath,
      schema: {hide: true},
      handler: async (request, reply) => {
        const setup = requireSetup();
        const answer = new URL(publicAddress(request, settings) + callbackPath);
        const fields = (request.body ?? request.query) as Record<string, string>;
        answer.search = new URLSearchParams(fields).toString();
        const flow = await store
          .deleteFrom('provider_flows')
          .where('state_hash', '=', digestOf(answer.searchParams.get('state') ?? ''))
          .where('provider', '=', provider)
          .where('expires_at', '>', Date.now())
          .returningAll()
          .executeTakeFirst();
        if (!flow) {
          const page = noticePage('This sign-in has expired', 'Go back to the app and try again.');
          return sendPage(reply.code(400), page);
        }
        if (CANCELLATIONS.includes(answer.searchParams.get('error') ?? '')) {
          return returnToApp(reply, flow.client, {error: 'cancelled'});
        }
        const confirmed = await confirm(setup, flow, answer).catch(error =>
          logFailure(request, error),
        );
        if (!confirmed) {
          return returnToApp(reply, flow.client, {error: 'failed'});
        }
        const code = randomSecret();
        await store
          .insertInto('provider_codes')
          .values({
            ...confirmed,
            code_hash: digestOf(code),
            challenge: flow.challenge,
            expires_at: Date.now() + CODE_LIFE_MS,
          })
          .execute();
        return returnToApp(reply, flow.client, {code});
      },
    });

    app.post(
      `/auth/${provider}`,
      {
        onRequest,
        schema: {
          tags,
          summary: `Exchange the one-time code from ${name} sign-in for a session`,
          body: z.object({code: z.string(), verifier: z.string()}),
          response: {200: providerGrantSchema},
        },
      },
      ({body}) => {
        requireSetup();
        return store.transaction().execute(async tx => {
          // Another app may catch our link, but only the one that began knows the verifier.
          const confirmed = await tx
            .deleteFrom('provider_codes')
            .where('code_hash', '=', digestOf(body.code))
            .where('challenge', '=', digestOf(body.verifier))
            .where('provider', '=', provider)
            .where('expires_at', '>', Date.now())
            .returningAll()
            .executeTakeFirst();
          if (!confirmed) {
            throw new ApiError(401, 'That sign-in has expired. Try again.');
          }
          return {...(await startSession(tx, await userOf(tx, confirmed))), email: confirmed.email};
        });
      },
    );
  };
  PROVIDERS.forEach(addProvider);
};
