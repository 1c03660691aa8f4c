import type {Condition} from '../records';
import type {Match} from './matching';
import type {ImportLine} from './review';
import {SKIP_REASONS, type ListRow, type UnreadCells} from './rows';

/** An edit in the preview. One about a `value` mends every line that holds that value. */
export type Correction =
  | {kind: 'skip' | 'putBack'; indexes: readonly number[]}
  | {kind: 'card'; index: number; match: Match}
  | {kind: 'quantity'; index: number; quantity: number}
  | {kind: 'condition'; value: string; condition: Condition}
  | {kind: 'foil'; value: string; foil: boolean}
  | {kind: 'tag'; value: string; renamed: string | null};

const nowRead = (row: ListRow, cell: keyof UnreadCells): UnreadCells => ({
  ...row.unread,
  [cell]: undefined,
});

export const corrected = (lines: readonly ImportLine[], correction: Correction): ImportLine[] => {
  const amend = (change: (row: ListRow, index: number) => Partial<ListRow> | false): ImportLine[] =>
    lines.map((line, index) => {
      const fields = change(line.row, index);
      return fields ? {row: {...line.row, ...fields}, match: line.match} : line;
    });

  switch (correction.kind) {
    case 'skip':
    case 'putBack': {
      const chosen = new Set(correction.indexes);
      const skipReason = correction.kind === 'skip' ? SKIP_REASONS.byUser : null;
      return amend((_, index) => chosen.has(index) && {skipReason});
    }
    case 'card':
      return lines.map((line, index) =>
        index === correction.index ? {row: line.row, match: correction.match} : line,
      );
    case 'quantity': {
      const {quantity} = correction;
      return amend(
        (row, index) => index === correction.index && {quantity, unread: nowRead(row, 'quantity')},
      );
    }
    case 'condition': {
      const {value, condition} = correction;
      return amend(
        row => row.unread?.condition === value && {condition, unread: nowRead(row, 'condition')},
      );
    }
    case 'foil': {
      const {value, foil} = correction;
      return amend(row => row.unread?.foil === value && {foil, unread: nowRead(row, 'foil')});
    }
    case 'tag': {
      const {value, renamed} = correction;
      return amend(
        ({tags}) =>
          tags.includes(value) && {
            tags: tags.flatMap(tag => (tag === value ? (renamed ?? []) : tag)),
          },
      );
    }
  }
};
