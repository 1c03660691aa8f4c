import type {SignInClient} from '../domain/accounts';

export interface SignInBrowser {
  client: SignInClient;
  /** Shows a provider's sign-in. Gives the address at which it ended, or null if it was closed. */
  open(address: string): Promise<string | null>;
}
