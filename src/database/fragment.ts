import type {SqlValue} from './connection';

/** A piece of SQL and the values of its `?`s. */
export interface Fragment {
  text: string;
  params: SqlValue[];
}

/** A template tag that joins pieces of SQL. A string is taken as SQL, so it is never a user's. */
export const fragment = (
  between: TemplateStringsArray,
  ...parts: readonly (Fragment | string)[]
): Fragment => ({
  text: parts.reduce<string>(
    (text, part, at) => text + (typeof part === 'string' ? part : part.text) + between[at + 1],
    between[0]!,
  ),
  params: parts.flatMap(part => (typeof part === 'string' ? [] : part.params)),
});

export const bound = (value: SqlValue): Fragment => ({text: '?', params: [value]});

export const joined = (parts: readonly Fragment[], joiner: 'AND' | 'OR'): Fragment => ({
  text: `(${parts.map(part => part.text).join(` ${joiner} `) || (joiner === 'AND' ? 1 : 0)})`,
  params: parts.flatMap(part => part.params),
});
