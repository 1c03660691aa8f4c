import type {Kysely} from 'kysely';
import type {Provider, SignInClient} from '../../src/domain/accounts';
import type {Kind} from '../../src/domain/sync/wire';

// Times are milliseconds and flags are 0 or 1, which SQLite and PostgreSQL treat alike.
export interface Tables {
  users: {id: string; position: number; record_count: number};
  /** A way to sign in. For `email`, the subject is the address. */
  identities: {
    provider: Provider | 'email';
    subject: string;
    user_id: string;
    verified_email: string | null;
    password_hash: string | null;
  };
  /** `reached` is the furthest position that a push or a pull has given this session. */
  sessions: {token_hash: string; user_id: string; reached: number; expires_at: number};
  reset_codes: {user_id: string; code_hash: string; attempts: number; expires_at: number};
  /** A sign-in that is with the provider. `challenge` is the app's; `verifier` is ours. */
  provider_flows: {
    state_hash: string;
    provider: Provider;
    client: SignInClient;
    challenge: string;
    nonce: string;
    verifier: string;
    expires_at: number;
  };
  /** A sign-in that the provider has confirmed and the app has yet to collect. */
  provider_codes: {
    code_hash: string;
    provider: Provider;
    challenge: string;
    subject: string;
    email: string | null;
    verified: number;
    expires_at: number;
  };
  attempts: {key_hash: string; hits: number; expires_at: number};
  records: {
    user_id: string;
    kind: Kind;
    id: string;
    position: number;
    lookup_key: string | null;
    /** The rest of a `Held`, as JSON. */
    body: string;
  };
  shares: {share_id: string; user_id: string; wishlist_id: string};
}

export type Store = Kysely<Tables>;
