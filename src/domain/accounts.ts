import {z} from 'zod';

export const PROVIDERS = ['google', 'apple'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const PROVIDER_NAMES: Record<Provider, string> = {google: 'Google', apple: 'Apple'};

/** Where a provider's sign-in ends: the phone app's own link, or a page that the browser app watches. */
export const RETURN_ADDRESSES = {phone: 'cardcompanion://auth', browser: '/auth/done'} as const;
export type SignInClient = keyof typeof RETURN_ADDRESSES;

const EMAIL_HINT = 'Enter an email address, such as name@example.com.';

export const emailSchema = z
  .string(EMAIL_HINT)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_HINT)
  .regex(/^[^\s\p{C}@,;:<>()[\]"\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u, EMAIL_HINT);

export const passwordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(256, 'A password has at most 256 characters.');

export const newPasswordSchema = passwordSchema.min(8, 'A password needs at least 8 characters.');

export const RESET_CODE_DIGITS = 8;

export const resetCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`), `The code has ${RESET_CODE_DIGITS} digits.`);

export const grantSchema = z.object({token: z.string(), userId: z.string()});
export type Grant = z.output<typeof grantSchema>;

export const providerGrantSchema = grantSchema.extend({email: z.string().nullable()});

/** A signed-in device. `email` is only for showing, and a provider may withhold it. */
export type Session = z.output<typeof providerGrantSchema>;

/** What the operator has set up, beside email and password. */
export const signInMethodsSchema = z.object({
  providers: z.array(z.enum(PROVIDERS)),
  passwordReset: z.boolean(),
});
export type SignInMethods = z.output<typeof signInMethodsSchema>;
