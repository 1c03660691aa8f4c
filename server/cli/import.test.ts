import {execFile} from 'node:child_process';
import fs from 'node:fs';
import {promisify} from 'node:util';
import {previewImport} from '../../src/database/transfer/preview';
import type {Database} from '../../src/database/connection';
import {nameKey} from '../../src/domain/folding';
import {reviewLines} from '../../src/domain/lists/review';
import {builtDataDir, CLI, openTestDatabase, sharedPath} from '../../test/support/catalogues';
import {describeWithRealData} from '../../test/support/realData';

const runImport = async (name: string, target: string) => {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [...CLI, 'import', sharedPath('imports', name), '--to', target],
    {env: {...process.env, DATA_DIR: builtDataDir('real')}, maxBuffer: Infinity},
  );
  return JSON.parse(stdout);
};

const REFUSED = {
  'mtgo-deck.dek': 'XML',
  'tcgplayer-no-name-column.csv': 'no Name column',
};

describeWithRealData("other apps' exports", () => {
  let db: Database;
  beforeAll(async () => {
    db = await openTestDatabase('real');
  });
  afterAll(() => db.close());

  test('every copy is accounted for, and a card that the catalogue holds is found', async () => {
    const readme = fs.readFileSync(sharedPath('imports', 'README.md'), 'utf8');
    const files = [...readme.matchAll(/^\| (\S+) \| \d+ \| (\d+) \|/gm)];
    // A token's name does not identify it, so a line for one cannot be judged by its name.
    const known = await db.all<{name: string}>('SELECT name FROM cat.cards WHERE NOT is_extra');
    const names = new Set(
      known.flatMap(({name}) => [name, name.split(' // ')[0]!]).map(name => nameKey(name)),
    );
    expect(files.length).toBeGreaterThan(30);

    for (const [, file, copies] of files.filter(([, name]) => !(name! in REFUSED))) {
      const target = file!.endsWith('.csv') ? 'collection' : 'deck';
      const text = fs.readFileSync(sharedPath('imports', file!), 'utf8');
      const {matched, unmatched, skipped} = reviewLines(
        (await previewImport(db, text, target)).lines,
        target,
      );
      const counted = [...matched, ...unmatched, ...skipped].reduce(
        (sum, line) => sum + line.row.quantity,
        0,
      );
      const missed = unmatched.filter(line =>
        line.row.names.some(name => names.has(nameKey(name))),
      );
      expect([file, counted]).toEqual([file, Number(copies)]);
      expect([file, missed.length > 0.01 * (matched.length + missed.length)]).toEqual([
        file,
        false,
      ]);
    }
  });

  test('no card that can be played is taken for a heading, a remark or its namesake', async () => {
    const cards = await db.all<{name: string}>(
      `SELECT DISTINCT name FROM cat.cards WHERE NOT is_extra AND legality GLOB '*[LRB]*'`,
    );
    const {lines} = await previewImport(db, cards.map(({name}) => `2 ${name}`).join('\n'), 'deck');
    const found = new Set(
      reviewLines(lines, 'deck').matched.map(
        ({row, match}) => `${row.quantity} ${match.card!.name}`,
      ),
    );
    expect(cards.filter(({name}) => !found.has(`2 ${name}`))).toEqual([]);
  });

  test('the command line prints the preview', async () => {
    const report = await runImport('arena-companion-dar.txt', 'deck');
    expect(Object.keys(report)).toEqual(['matched', 'unmatched', 'skipped', 'unusedColumns']);
    expect(report.matched[0]).toEqual({
      cardId: expect.any(String),
      name: 'Doom Foretold',
      quantity: 4,
      board: 'main',
      foil: false,
      condition: 'NM',
      tags: [],
    });
    expect(report.skipped).toEqual([
      {
        text: '1 Yorion, Sky Nomad (IKO) 232',
        quantity: 1,
        reason: expect.stringMatching('companion'),
      },
    ]);
  });

  test.each(Object.entries({...REFUSED, 'absent.csv': 'no file'}))(
    'the command line refuses %s with its cause',
    async (file, cause) => {
      await expect(runImport(file, 'collection')).rejects.toMatchObject({
        code: 1,
        stdout: '',
        stderr: expect.stringContaining(cause),
      });
    },
  );

  test('headings, an Arena set code, a bare name and namesakes give the right cards', async () => {
    const text = `Commander\n1 Alela, Artful Provocateur (ELD) 324\n\nDeck\n1 Opt (DAR) 60\nNotion Thief
      1 Lightning Bolt\n1 Ajani's Pridemate\n1 Opt (ELD) 324`;
    const {lines} = await previewImport(db, text, 'deck');
    expect(lines.map(({row, match}) => [row.quantity, match.card?.name, row.board])).toEqual(
      [
        'Alela, Artful Provocateur',
        'Opt',
        'Notion Thief',
        'Lightning Bolt',
        "Ajani's Pridemate",
        'Opt',
      ].map(name => [1, name, 'main']),
    );
    expect(lines[1]!.match.card?.setCode).toBe('dom');
    expect(lines[4]!.match.card?.typeLine).not.toContain('Token');
  });
});
