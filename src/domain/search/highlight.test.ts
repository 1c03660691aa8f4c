import {matchingLine} from './highlight';

const CARD = {
  name: 'Cliffside Ox',
  rulesText:
    "Flying\n{T}: Return Æther Dûl's ward to its owner’s hand.\nIt gets −1/−1. Draw a card.\nWard {G/W}",
};

const marked = (typed: string) => {
  const found = matchingLine(CARD, typed);
  return found && found.marks.map(({start, end}) => found.line.slice(start, end));
};

it.each([
  ['fly', ['Flying']],
  ['ox {t} hand', ['{T}', 'hand']],
  ['aether duls', ["Æther Dûl's"]],
  ['{w/g}', ['{G/W}']],
  ['owners', ['owner’s']],
  ['-1/-1', ['−1/−1']],
  ['t:ox o:"draw a card"', ['Draw a card']],
  ['flying gets draw', ['gets', 'Draw']],
])('marks for %s %j', (typed, marks) => expect(marked(typed)).toEqual(marks));

it.each(['', 'cliff', 'side ox', 't:ox', '-o:flying', 'trample'])('shows no line for "%s"', typed =>
  expect(marked(typed)).toBeNull(),
);
