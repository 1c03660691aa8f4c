import {excerptOf} from './excerpt';

const card = {
  name: 'Patient Archivist',
  rulesText:
    'Whenever another creature you control enters during your turn, you may pay {2}{U}. If you do, draw a card, then proliferate.',
};

test('an early hit keeps its whole line', () => {
  expect(excerptOf(card, 'creature')?.line).toBe(card.rulesText);
});

test('a late hit is brought into sight, with its symbols whole and its mark in place', () => {
  const {line, marks} = excerptOf(card, 'then')!;
  expect(line).toBe('…{2}{U}. If you do, draw a card, then proliferate.');
  expect(marks.map(({start, end}) => line.slice(start, end))).toEqual(['then']);
});

test('a hit in the name needs no line', () => {
  expect(excerptOf(card, 'patient')).toBeNull();
});
