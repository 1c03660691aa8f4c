/** A request that breaks one of the product's rules. Its message is written for the user. */
export class Refusal extends Error {
  override name = 'Refusal';
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
