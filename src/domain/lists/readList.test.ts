import fc from 'fast-check';
import Papa from 'papaparse';
import {Refusal} from '../errors';
import {joinTags, splitTags} from './cells';
import {NO_MATCH} from './matching';
import {plainCardLines} from './plainText';
import {LIST_LINE_LIMIT, readList, refuseOversize} from './readList';
import {likelyFormat} from './review';
import {BATCH_LINES, SKIP_REASONS, type ImportTarget} from './rows';

const SEEDED = {seed: 6, numRuns: 200};

const rowsOf = (text: string, target: ImportTarget = 'collection') =>
  [...readList(text, target).batches].flatMap(batch => batch.rows);

const boardsOf = (...lines: string[]) =>
  rowsOf(lines.join('\n'), 'deck').map(row => row.skipReason ?? `${row.names[0]}: ${row.board}`);

/** What the rows mean, apart from where they stood. */
const meaningOf = (text: string) => rowsOf(text).map(row => ({...row, text: '', lineNumber: 0}));

describe('a line of text', () => {
  test.each([
    ['Opt', {quantity: 1, names: ['Opt']}],
    ['4x Opt', {quantity: 4, names: ['Opt']}],
    ['4 x Opt', {quantity: 4, names: ['Opt']}],
    ['Opt x4', {quantity: 4, names: ['Opt']}],
    ['- 4\u00a0Opt', {quantity: 4, names: ['Opt']}],
    ['4\tOpt\t', {quantity: 4, names: ['Opt']}],
    ['"2 Dina, Soul Steeper",,', {quantity: 2, names: ['Dina, Soul Steeper']}],
    ['1 X (UST) 100', {quantity: 1, names: ['X'], sets: ['UST']}],
    ['+2 Mace', {quantity: 1, names: ['+2 Mace']}],
    ['4 Opt (XLN) 65 *F*', {names: ['Opt'], sets: ['XLN'], collectorNumber: '65', foil: true}],
    ['4 Opt (XLN) #65', {sets: ['XLN'], collectorNumber: '65', tags: []}],
    ['1 Opt (plst) XLN-65 *E*', {collectorNumber: 'XLN-65', foil: true}],
    ['1 Opt () 65', {names: ['Opt'], sets: []}],
    ['1 Opt (XLN) 65 #!draw #big / small', {names: ['Opt'], tags: ['draw', 'big / small']}],
    ['1x Opt (xln) 65 *F* [Draw,Cheap] ^Have,#37d67a^', {sets: ['xln'], foil: true, tags: []}],
    ['4 Island <251> [THB] (F)', {sets: ['THB'], collectorNumber: '251', foil: true}],
    ['3 Opt <extended> [XLN]', {names: ['Opt'], sets: ['XLN'], collectorNumber: ''}],
    ['2 [XLN:65] Opt', {names: ['Opt'], sets: ['XLN'], collectorNumber: '65'}],
    ['2 Opt|XLN|1', {names: ['Opt'], sets: ['XLN']}],
    ['1 Opt # !Commander', {names: ['Opt'], tags: []}],
    ['SB: 2 Negate', {quantity: 2, names: ['Negate'], board: 'side'}],
    ['1 Hazmat Suit (Used)', {names: ['Hazmat Suit (Used)', 'Hazmat Suit']}],
    ['1 Fire // Ice', {names: ['Fire // Ice']}],
    ['4xOpt', {quantity: 4, names: ['Opt']}],
    ['(4) Opt', {quantity: 4, names: ['Opt']}],
    ['Opt (4)', {quantity: 4, names: ['Opt'], sets: []}],
    ['Opt [x4]', {quantity: 4, names: ['Opt'], sets: []}],
    ['Opt - 4', {quantity: 4, names: ['Opt']}],
    ['Opt 4x (XLN)', {quantity: 4, sets: ['XLN']}],
    ['Opt (2X2)', {quantity: 1, sets: ['2X2']}],
    ['Spider-Man 2099', {quantity: 1, names: ['Spider-Man 2099']}],
    ['1 Opt [XLN] [Foil]', {names: ['Opt'], sets: ['XLN'], foil: true}],
    ['1 Opt (Foil Etched)', {names: ['Opt'], sets: [], foil: true}],
    ['1 Opt (non-foil)', {names: ['Opt'], sets: [], foil: false}],
    ['1 Opt (XLN) LP foil', {sets: ['XLN'], collectorNumber: '', condition: 'LP', foil: true}],
    ['1 Opt (Heavily Played)', {names: ['Opt'], condition: 'HP'}],
    ['1 Opt (EX)', {sets: ['EX'], condition: 'NM'}],
    ['1 Opt+|XLN', {sets: ['XLN'], foil: true}],
    ['1 Opt(XLN 65)', {sets: ['XLN'], collectorNumber: '65'}],
    ['1 Foil', {names: ['Foil'], foil: false}],
    ['Commander: Dina, Soul Steeper', {names: ['Dina, Soul Steeper'], board: 'main'}],
    ['1.5 Opt', {names: ['Opt'], unread: {quantity: '1.5'}}],
    ['3) Opt', {names: ['Opt'], unread: {quantity: '3)'}}],
    ['1 Acquire', {quantity: 1, names: ['Acquire']}],
    ['1 Opt [XLN] - Lightly Played Foil', {sets: ['XLN'], condition: 'LP', foil: true}],
    ['-1 Opt', {names: ['Opt'], unread: {quantity: '-1'}}],
    ['0 Opt', {skipReason: SKIP_REASONS.noCopies}],
  ])('%s', (line, expected) => {
    expect(rowsOf(line)).toMatchObject([expected]);
  });

  test('reads back whatever was written', () => {
    const line = fc.record({
      quantity: fc.integer({min: 1, max: 999}),
      name: fc.stringMatching(/^[A-Z][a-zé'’-]{0,8}((,| \/\/|:)? [A-Z][a-zû!]{0,8}){0,3}$/),
      setCode: fc.stringMatching(/^[A-Z0-9]{3,4}$/),
      collectorNumber: fc.stringMatching(/^([A-Z]{3}-)?[0-9]{1,4}[a-z★]?$/),
      foil: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(line, {minLength: 1}), lines => {
        expect(rowsOf(plainCardLines(lines))).toMatchObject(
          lines.map(({name, setCode, ...rest}) => ({...rest, names: [name], sets: [setCode]})),
        );
      }),
      SEEDED,
    );
  });
});

describe('the boards of a text list', () => {
  test('follow headings, in any language, and groups within them change nothing', () => {
    expect(
      boardsOf('Commander', '1 A', 'Mazo', '24 Lands', '1 B', 'SIDEBOARD:', 'Instants (1)', '1 C'),
    ).toEqual(['A: main', 'B: main', 'C: side']);
    expect(boardsOf('//Main', '1 A', '//Sideboard', '1 B')).toEqual(['A: main', 'B: side']);
  });

  test('a blank line starts the sideboard only between two blocks without headings', () => {
    expect(boardsOf('4 A', '', '', '2 B', '')).toEqual(['A: main', 'B: side']);
    expect(boardsOf('4 A', '', '2 B', '', '1 C')).toEqual(['A: main', 'B: main', 'C: main']);
    expect(boardsOf('Deck', '4 A', '', '2 B')).toEqual(['A: main', 'B: main']);
    expect(boardsOf('//Ramp', '4 A', '', '//Draw', '2 B')).toEqual(['A: main', 'B: main']);
    expect(boardsOf('My list', '', '4 A')).toEqual(['My list: main', 'A: main']);
  });

  test('a commander in a block of its own is one of the hundred', () => {
    expect(boardsOf('99 A', '', '1 B')).toEqual(['A: main', 'B: main']);
    expect(boardsOf('2 A', '', '98 B')).toEqual(['A: main', 'B: main']);
  });

  test('a commander below the sideboard is one of the hundred, unless it is placed there', () => {
    const boards = ['A: main', 'B: side', 'C: main'];
    expect(boardsOf('99 A', '', 'SIDEBOARD:', '7 B', '', '1 C')).toEqual(boards);
    expect(boardsOf('98 A', '', '7 B', '', '2 C')).toEqual(boards);
    expect(boardsOf('60 A', '', 'Sideboard', '7 B', '', '1 C')[2]).toBe('C: side');
    expect(boardsOf('99 A', '', 'Maybeboard', '7 B', '', 'Sideboard', '1 C')[2]).toBe('C: side');
  });

  test("counts in headings and Forge's extra decks are no cards", () => {
    expect(
      boardsOf(
        '60 Cards',
        'Creature (x4)',
        '4 Conspiracy',
        'Side (2 cards)',
        '[Conspiracy]',
        '1 B',
      ),
    ).toEqual(['Conspiracy: main', 'B: side']);
  });

  test('a second block is no sideboard where it completes the deck', () => {
    expect(boardsOf('36 A', '', '24 B')).toEqual(['A: main', 'B: main']);
    expect(boardsOf('63 A', '', '37 B')).toEqual(['A: main', 'B: main']);
    expect(boardsOf('40 A', '', '44 B')).toEqual(['A: main', 'B: side']);
  });

  test('a category is no card, ends the board before it, and may be called Tokens', () => {
    const category = (title: string, name: string) => [title, `1x ${name} (c21) 1 [${title}]`, ''];
    expect(
      boardsOf(
        ...category('Sideboard', 'A'),
        ...category('Greed', 'B'),
        ...category('Tokens', 'C'),
      ),
    ).toEqual(['A: side', 'B: main', 'C: main']);
    expect(boardsOf('Qty,Name,Category', '1,A,Tokens', '1,B,Tokens & Extras')).toEqual([
      'A: main',
      SKIP_REASONS.tokens,
    ]);
  });

  test("the writer's own headings are skipped, and XMage's layout is no card", () => {
    expect(boardsOf('Burn', '4 A', '', 'Greed', '2 B', 'LAYOUT MAIN:(1,1)')).toEqual([
      SKIP_REASONS.heading,
      'A: main',
      SKIP_REASONS.heading,
      'B: main',
    ]);
    expect(boardsOf('A', '4 B', 'C')).toEqual(['A: main', 'B: main', 'C: main']);
  });

  test('a companion is in the sideboard once', () => {
    const start = ['Companion', '1 A (IKO) 1', '', 'Deck', '1 B', ''];
    expect(boardsOf(...start)).toEqual(['A: side', 'B: main']);
    expect(boardsOf(...start, 'Sideboard', '1 A (IKO) 1')).toEqual([
      SKIP_REASONS.companion,
      'B: main',
      'A: side',
    ]);
  });

  test('a maybeboard is skipped, under a heading or as a category', () => {
    expect(
      boardsOf('1x A (c21) 1 [Sideboard]', '1x B (c21) 2 [Ideas{noDeck}]', 'Maybeboard', '1 C'),
    ).toEqual(['A: side', SKIP_REASONS.maybe, SKIP_REASONS.maybe]);
  });

  test.each(['About\nName Burn\n\nDeck\n4 A', '//NAME: Burn\n4 A', '[metadata]\nName=Burn\n4 A'])(
    'the title of %j names the deck',
    text => {
      expect(readList(text, 'deck').title).toBe('Burn');
      expect(boardsOf(text)).toEqual(['A: main']);
    },
  );
});

test.each([
  [64, '36 Forest', 'commander'],
  [20, '80 Forest', 'casual'],
  [36, '24 Forest', 'casual'],
  [360, '', 'casual'],
])('a deck of %i single cards and %j is offered as %s', (singles, lands, format) => {
  const rows = rowsOf('1 A\n'.repeat(singles) + lands, 'deck');
  expect(likelyFormat(rows.map(row => ({row, match: NO_MATCH})))).toBe(format);
});

describe('a table', () => {
  test('is read by the names of its columns, and names those that are not kept', () => {
    const text = [
      'Tradelist Count,Language, card_name ,AMOUNT,Edition,Collector #,Finish,Condition,Tags,Folder',
      '9,ja,Opt,2,Ixalan,65,Gilded Foil,Good (Lightly Played),"a, b","Box 1, top"',
    ].join('\n');
    expect(readList(text, 'collection').unusedColumns).toEqual(['Tradelist Count', 'Language']);
    expect(readList(text, 'deck').unusedColumns).toContain('Condition');
    expect(rowsOf(text)).toMatchObject([
      {
        lineNumber: 2,
        names: ['Opt'],
        quantity: 2,
        sets: ['Ixalan'],
        collectorNumber: '65',
        foil: true,
        condition: 'LP',
        tags: ['Box 1, top', 'a', 'b'],
      },
    ]);
  });

  test('the header decides what "Played" means', () => {
    const grades = (extra: string) =>
      rowsOf(`Name,Qty,Condition,${extra}\nA,1,Played\nA,1,light_played\nA,1,`).map(
        row => row.condition,
      );
    expect(grades('Notes')).toEqual(['MP', 'LP', 'NM']);
    expect(grades('ManaBox ID')).toEqual(['HP', 'MP', 'NM']);
  });

  test('keeps what it cannot read, as written', () => {
    expect(
      rowsOf('Name,Qty,Condition,Foil\nA,two,Scuffed,Shiny\nA,,,non-foil\nA,1.000\nA,2.0').map(
        row => row.unread,
      ),
    ).toEqual([
      {quantity: 'two', condition: 'Scuffed', foil: 'Shiny'},
      {quantity: ''},
      {quantity: '1.000'},
      null,
    ]);
  });

  test('counts plain and foil copies from two columns', () => {
    expect(rowsOf('Reg Qty,Foil Qty,Name\n5,3,A\n0,2,B\n1,0,C')).toMatchObject([
      {quantity: 5, foil: false},
      {quantity: 3, foil: true},
      {quantity: 2, foil: true},
      {quantity: 1, foil: false},
    ]);
  });

  test.each([
    ['Name,Total Qty,Foil Qty\nA,3,1\nB,2,2'],
    ['Name,Count,Foil count,Special foil count\nA,3,1,0\nB,2,0,2'],
  ])('does not count foils twice where the count includes them: %j', text => {
    expect(rowsOf(text).map(row => [row.quantity, row.foil])).toEqual([
      [2, false],
      [1, true],
      [2, true],
    ]);
  });

  test.each([
    ['Name,Qty,Extras\nA,1,signed/etchedFoil', {foil: true, unread: null}],
    ['Name,Qty,Extras\nA,1,proxy/signed', {foil: false, skipReason: SKIP_REASONS.proxy}],
    ['Name,Qty\nA (Surge Foil),1', {foil: true}],
    ['Name,Qty\nFoil (Borderless),1', {foil: false}],
    ['Name,Qty,Condition\nA,1,Lightly Played Foil - Japanese', {foil: true, condition: 'LP'}],
    ['Name,Qty,Condition\nA,1,NM - LP', {unread: {condition: 'NM - LP'}}],
    ['idProduct;English Name;Exp.;Condition;Amount\n7;A;XLN;LP;1', {condition: 'MP'}],
    ['Qty,Name,Printing,Foil\n1,A,XLN,', {sets: ['XLN'], foil: false, unread: null}],
    ['Product Name,Total Quantity,Add to Quantity\nA,,3', {quantity: 3, unread: null}],
    ['Product Name,Total Quantity,Add to Quantity\nA,2,3', {quantity: 5}],
    ['Product Name,Total Quantity,Add to Quantity\nA,2,-1', {unread: {quantity: '-1'}}],
    ['Item Name,Quantity,Foil/Reverse,Playset?\nA,2,TRUE,X', {quantity: 8, foil: true}],
    ['Card #,Card,Qty (trade),Count\n65,A,9,2', {names: ['A'], collectorNumber: '65', quantity: 2}],
    ['Card (PT),Card (EN),Qtd,Qualidade (NM SP)\nB,A,1,SP', {names: ['A'], condition: 'LP'}],
    ['Name,Qty (plain),Qty (foil)\nA,0,2', {quantity: 2, foil: true}],
    ['Name,Qty,Product Line\nFissure,1,YuGiOh', {skipReason: SKIP_REASONS.otherGame}],
    ['Name,Qty,Category\nFissure,1,Sorcery', {skipReason: null}],
    ['Card Name,JSON ID\nA,', {quantity: 1, unread: null}],
    ['Name,Color Category,Status\nA,Red,Not Owned', {skipReason: SKIP_REASONS.notOwned}],
  ])('reads %j', (text, expected) => {
    expect(rowsOf(text)).toMatchObject([expected]);
  });

  test('a heading row or a Maybeboard column places cards', () => {
    expect(boardsOf('Qty,Name', '4,A', 'Sideboard,', '2,B')).toEqual(['A: main', 'B: side']);
    expect(boardsOf('Board,Qty,Name', 'acquire,1,A')).toEqual([SKIP_REASONS.maybe]);
    expect(boardsOf('Qty,Name,Maybeboard', '1,A,true', '1,B,false')).toEqual([
      SKIP_REASONS.maybe,
      'B: main',
    ]);
    expect(() => boardsOf('Qty,Name,Sideboard', '3,A,2')).toThrow('Line 2 has "2" under Sideboard');
  });

  test('proxies and cards not owned stay out of a collection, but not out of a deck', () => {
    const text = 'Name,Qty,Proxy,Binder Type\nA,1,True,binder\nB,1,False,list\nC,1,-,deck\nTotal,3';
    expect(rowsOf(text).map(row => row.skipReason)).toEqual([
      SKIP_REASONS.proxy,
      SKIP_REASONS.notOwned,
      null,
      SKIP_REASONS.notACard,
    ]);
    expect(rowsOf(text, 'deck').filter(row => !row.skipReason)).toHaveLength(3);
  });

  test.each([
    ['a comma in a name without quotes', 'Qty,Name,Set\n1,Dina, Soul Steeper,STX\n2,Opt,XLN'],
    ['spaces before quotes', 'Qty, Name, Set\n1, "Dina, Soul Steeper", STX\n2, "Opt", ""'],
    ['a header sorted below', '1,"Dina, Soul Steeper",STX\n2,Opt,XLN\nQty,Name,Set'],
    ['a code fence', '```csv\nQty,Name\n1,"Dina, Soul Steeper"\n2,Opt\n```'],
    ['full-width digits', 'Qty,Name\n１,"Dina, Soul Steeper"\n２,Opt'],
    ['a repeated header', 'Qty,Name\n1,"Dina, Soul Steeper"\nQty,Name\n2,Opt'],
  ])('reads %s', (_, text) => {
    expect(rowsOf(text).map(row => [row.quantity, ...row.names])).toEqual([
      [1, 'Dina, Soul Steeper'],
      [2, 'Opt'],
    ]);
  });

  test('a Markdown table is a table, and its ruled line is no card', () => {
    expect(rowsOf('| Qty | Name |\n|---|---|\n| 2 | Opt |')).toMatchObject([
      {skipReason: SKIP_REASONS.notACard},
      {quantity: 2, names: ['Opt']},
    ]);
  });

  test('a cell may run over lines, also across a batch, and line numbers stay right', () => {
    const before = Array<string>(BATCH_LINES - 1).fill('A,1,');
    const rows = rowsOf(['Name,Qty,Note', ...before, 'B,2,"x', '', 'y"', 'C,3,'].join('\n'));
    expect(rows).toHaveLength(BATCH_LINES + 1);
    expect(rows.slice(-2)).toMatchObject([
      {names: ['B'], lineNumber: BATCH_LINES + 1},
      {names: ['C'], lineNumber: BATCH_LINES + 4},
    ]);
  });

  const words = fc.stringMatching(/^[A-Zé][a-z,;|"' ]{0,12}z$/);

  test('means the same however it was saved', () => {
    const header = ['Count', 'Name', 'Folder'];
    const table = fc.array(fc.tuple(fc.integer({min: 1, max: 999}), words, words), {minLength: 1});
    const style = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
      mark: fc.constantFrom('', '\uFEFF'),
      above: fc.subarray(['sep=,', 'My cards, 2026', '', ',,']),
      isShouted: fc.boolean(),
      hasGaps: fc.boolean(),
    });
    fc.assert(
      fc.property(table, style, (rows, {mark, above, isShouted, hasGaps, ...config}) => {
        const titles = header.map(title => (isShouted ? title.toUpperCase() : title));
        const body = hasGaps ? rows.flatMap(row => [['', '', ''], row]) : rows;
        const saved = [...above, Papa.unparse([titles, ...body], config)].join(config.newline);
        expect(meaningOf(mark + saved)).toMatchObject(
          rows.map(([quantity, name, folder]) => ({quantity, names: [name], tags: [folder]})),
        );
      }),
      SEEDED,
    );
  });

  test('tags survive sharing a cell', () => {
    fc.assert(
      fc.property(fc.array(words), tags => {
        expect(splitTags(joinTags(tags))).toEqual(tags);
      }),
      SEEDED,
    );
    expect(splitTags('"Best" rares, 12" box')).toEqual(['"Best" rares', '12" box']);
  });
});

describe('refusals', () => {
  const decoded = (text: string, encoding: BufferEncoding) =>
    Buffer.from(text, encoding).toString();

  test.each([
    [decoded('Name,Qty,Tags\nOpt,1,Échange', 'latin1'), /not UTF-8.*"CSV UTF-8"/],
    [decoded('\uFEFFName\tQty\nOpt\t1', 'utf16le'), /not UTF-8/],
    [decoded('1 Opt', 'utf16le'), /not UTF-8/],
    ['PK\x03\x04', /workbook/],
    ['\uFEFF<?xml version="1.0"?>', /XML/],
    ['{"cards": []}', /JSON/],
    ['https://decks.example/1\n', /link/],
    ['Quantity,Set Code\n1,XLN', /line 1 has no Name column/],
    ['Title\nName,Set\nOpt,XLN', /line 2 has no Quantity column/],
    ['Name,Qty\nA,1\n"Opt,1\nB,1', /Line 3 has a quotation mark/],
    ['Name,Qty\n"Opt,1\n"B",1', /Line 2 has a quotation mark/],
    ['4,Opt,XLN\n1,"Dina, Soul Steeper",STX', /no header/],
    ['Name,Price,Qty\nOpt,1,50,4', /Line 2 has more cells/],
  ])('%j', (text, message) => {
    expect(() => rowsOf(text)).toThrow(message);
  });

  test('the limits are 200,000 lines and 50 MB', () => {
    expect(() => readList('1 Opt\n'.repeat(LIST_LINE_LIMIT), 'deck')).not.toThrow();
    expect(() => readList('1 Opt\n'.repeat(LIST_LINE_LIMIT + 1), 'deck')).toThrow('200,000 lines');
    expect(() => refuseOversize(50 * 1024 * 1024 + 1)).toThrow('50 MB');
  });

  test('any text gives rows or a refusal, never a crash', () => {
    const piece = fc.oneof(
      fc.constantFrom(...'\n\n,;\t"()[]<>#*^|: 1x'.split(''), 'Name,Qty\n', 'Sideboard', '// '),
      fc.string({unit: 'binary', maxLength: 4}),
    );
    fc.assert(
      fc.property(fc.array(piece, {maxLength: 40, size: 'max'}), pieces => {
        try {
          return rowsOf(pieces.join('')).every(row => Number.isInteger(row.quantity));
        } catch (error) {
          return error instanceof Refusal;
        }
      }),
      {...SEEDED, numRuns: 2000},
    );
  });
});
