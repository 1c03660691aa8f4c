import {spawnSync} from 'node:child_process';
import {builtDataDir, CLI} from '../../test/support/catalogues';

const search = (input: string) => {
  const {status, stdout, stderr} = spawnSync(process.execPath, [...CLI, 'search'], {
    input,
    encoding: 'utf8',
    env: {...process.env, DATA_DIR: builtDataDir('sample')},
  });
  return {
    status,
    stderr,
    replies: stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  };
};

it('prints all results of each line, or the first `limit`', () => {
  const {status, replies} = search(
    '\ufeff{}\r\n\n{"text": "lightning tithe", "limit": 1}\n{"limit": 0}',
  );
  expect(status).toBe(0);
  expect(replies[0].count).toBeGreaterThan(50);
  expect(replies[0].cards).toHaveLength(replies[0].count);
  expect(replies.slice(1)).toEqual([
    {
      count: 3,
      ms: expect.any(Number),
      cards: [{id: expect.any(String), oracleId: expect.any(String), name: 'Lightning Tithe'}],
    },
    {count: replies[0].count, ms: expect.any(Number), cards: []},
  ]);
});

it('names what is wrong with a bad line, and goes on', () => {
  const {status, replies} = search(
    [
      'goblin',
      '{"filters": [{"field": "cost", "mode": "anyOf", "values": ["R"]}]}',
      '{"txet": "goblin"}',
      '{"text": "cliffside ox"}',
    ].join('\n'),
  );
  expect(status).toBe(1);
  expect(replies).toEqual([
    {error: expect.stringMatching(/^Line 1: Expected a JSON query/)},
    {error: expect.stringMatching(/^Line 2: filters\[0\]\.mode: .*"atLeast"/)},
    {error: expect.stringMatching(/^Line 3: .*"txet"/)},
    expect.objectContaining({count: 1}),
  ]);
});

it('says on standard error that a term was left out', () => {
  const {status, stderr, replies} = search('{"text": "cliffside ox mv<=two"}');
  expect([status, replies[0].count]).toEqual([0, 1]);
  expect(stderr).toContain('Line 1: “mv” takes a number');
});
