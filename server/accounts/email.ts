import {randomInt} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';
import type {FastifyRequest} from 'fastify';
import {createTransport} from 'nodemailer';
import {z} from 'zod';
import {
  emailSchema,
  grantSchema,
  newPasswordSchema,
  passwordSchema,
  RESET_CODE_DIGITS,
  resetCodeSchema,
  type Grant,
} from '../../src/domain/accounts';
import {problemWith} from '../../src/domain/records';
import {ApiError, type ApiContext, type ApiRoutes} from '../api';
import type {Store, Tables} from '../store/tables';
import {digestOf} from './secrets';
import {insertUser, startSession} from './sessions';
import {addressOf, limitByAddress, refuseIfSpent, restore, spend, type Allowance} from './throttle';

const CODE_LIFE_MINUTES = 15;
const CODE_ATTEMPTS = 5;
const MAILS_PER_EMAIL = 3;

/** The same password typed on another keyboard may arrive composed differently. */
const normalised = (password: string): string => password.normalize('NFKC');

const identityOf = (store: Store, email: string): Promise<Tables['identities'] | undefined> =>
  store
    .selectFrom('identities')
    .selectAll()
    .where('provider', '=', 'email')
    .where('subject', '=', email)
    .executeTakeFirst();

/** The tight limit is per address, so that a stranger's guesses do not lock the owner out. */
const guessesAt = (email: string, request: FastifyRequest, limit: number): Allowance[] => [
  {key: `password ${email} ${addressOf(request)}`, limit},
  {key: `password ${email}`, limit: limit * 10},
];

const createAccount = async (store: Store, email: string, password: string): Promise<Grant> => {
  const problem = problemWith(newPasswordSchema, password);
  if (problem) {
    throw new ApiError(400, problem);
  }
  const passwordHash = await hash(normalised(password));
  return store.transaction().execute(async tx => {
    const userId = await insertUser(tx);
    const inserted = await tx
      .insertInto('identities')
      .values({provider: 'email', subject: email, user_id: userId, password_hash: passwordHash})
      .onConflict(conflict => conflict.doNothing())
      .returning('user_id')
      .executeTakeFirst();
    if (!inserted) {
      throw new ApiError(409, 'That email already has an account. Sign in instead.');
    }
    return startSession(tx, userId);
  });
};

const wrongPassword = (): ApiError => new ApiError(401, 'The email or password is wrong.');

const checkPassword = async (
  store: Store,
  email: string,
  password: string,
  guesses: readonly Allowance[],
): Promise<Grant> => {
  const refuseIfLocked = (): Promise<unknown> =>
    Promise.all(guesses.map(allowance => refuseIfSpent(store, allowance)));
  await refuseIfLocked();
  const identity = await identityOf(store, email);
  // An unknown address takes as long as a wrong password.
  const isRight = identity
    ? await verify(identity.password_hash!, normalised(password))
    : await hash(password).then(() => false);
  if (!identity || !isRight) {
    for (const allowance of guesses) {
      await spend(store, allowance);
    }
    throw wrongPassword();
  }
  // Again, or guesses sent all at once would each pass the first check.
  await refuseIfLocked();
  return store.transaction().execute(async tx => {
    // A reset may have finished during the check. This write makes one that has not wait its turn.
    const unchanged = await tx
      .updateTable('identities')
      .set({password_hash: identity.password_hash})
      .where('provider', '=', 'email')
      .where('subject', '=', email)
      .where('password_hash', '=', identity.password_hash)
      .returning('user_id')
      .executeTakeFirst();
    if (!unchanged) {
      throw wrongPassword();
    }
    return startSession(tx, unchanged.user_id);
  });
};

const resetRoutes: ApiRoutes = async (app, {store, settings}) => {
  const mailer = settings.SMTP_URL ? createTransport(settings.SMTP_URL) : null;

  app.post(
    '/auth/email/reset',
    {
      schema: {
        tags: ['Accounts'],
        summary: 'Mail a code for choosing a new password, if the address has an account',
        body: z.object({email: emailSchema}),
      },
    },
    async ({body: {email}, log}, reply) => {
      if (!mailer) {
        throw new ApiError(404, 'This server cannot send mail, so it cannot reset a password.');
      }
      await spend(store, {key: `mail ${email}`, limit: MAILS_PER_EMAIL});
      const identity = await identityOf(store, email);
      if (identity) {
        const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
        const fresh = {
          code_hash: digestOf(code),
          attempts: 0,
          expires_at: Date.now() + CODE_LIFE_MINUTES * 60_000,
        };
        await store
          .insertInto('reset_codes')
          .values({user_id: identity.user_id, ...fresh})
          .onConflict(conflict => conflict.column('user_id').doUpdateSet(fresh))
          .execute();
        await mailer
          .sendMail({
            from: settings.MAIL_FROM,
            to: {name: '', address: email},
            subject: 'Your Card Companion code',
            text:
              `Your code for choosing a new password is ${code}.\n\n` +
              `It works for ${CODE_LIFE_MINUTES} minutes. If you did not ask for it, ignore this mail.\n`,
          })
          .catch((error: {code?: string; responseCode?: number}) => {
            // The mail server's own words may quote the address.
            log.error({code: error.code, smtpStatus: error.responseCode}, 'mail was not sent');
            throw new ApiError(502, 'The mail could not be sent. Try again later.');
          });
      }
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/email/reset/confirm',
    {
      schema: {
        tags: ['Accounts'],
        summary: 'Choose a new password with the mailed code; other sessions end',
        body: z.object({email: emailSchema, code: resetCodeSchema, password: newPasswordSchema}),
        response: {200: grantSchema},
      },
    },
    async request => {
      const {email, code, password} = request.body;
      const userId = (await identityOf(store, email))?.user_id ?? '';
      const sent = await store
        .updateTable('reset_codes')
        .set(row => ({attempts: row('attempts', '+', 1)}))
        .where('user_id', '=', userId)
        .where('attempts', '<', CODE_ATTEMPTS)
        .where('expires_at', '>', Date.now())
        .returning('code_hash')
        .executeTakeFirst();
      if (sent?.code_hash !== digestOf(code)) {
        throw new ApiError(400, 'That code is wrong or has expired.');
      }
      const passwordHash = await hash(normalised(password));
      return store.transaction().execute(async tx => {
        await tx.deleteFrom('reset_codes').where('user_id', '=', userId).execute();
        await tx
          .updateTable('identities')
          .set({password_hash: passwordHash, verified_email: email})
          .where('provider', '=', 'email')
          .where('subject', '=', email)
          .execute();
        // After the new password, so that a sign-in under way with the old one is ended too.
        await tx.deleteFrom('sessions').where('user_id', '=', userId).execute();
        for (const allowance of guessesAt(email, request, settings.WRONG_PASSWORDS)) {
          await restore(tx, allowance);
        }
        return startSession(tx, userId);
      });
    },
  );
};

export const emailRoutes: ApiRoutes = async (app, context: ApiContext) => {
  const {store, settings} = context;
  app.addHook('onRequest', limitByAddress(context));

  app.post(
    '/auth/email',
    {
      schema: {
        tags: ['Accounts'],
        summary: 'Sign in with email and password, or with `create` make the account',
        body: z.object({
          email: emailSchema,
          password: passwordSchema,
          create: z.boolean().optional(),
        }),
        response: {200: grantSchema},
      },
    },
    request => {
      const {email, password, create} = request.body;
      return create
        ? createAccount(store, email, password)
        : checkPassword(
            store,
            email,
            password,
            guessesAt(email, request, settings.WRONG_PASSWORDS),
          );
    },
  );

  await app.register(resetRoutes, context);
};
