import {once} from 'node:events';
import fs from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {fileURLToPath} from 'node:url';
import * as files from 'react-native-fs';
import {http} from './http';
import {findPicture, forgetPicture, PICTURE_CACHE_BYTES} from './pictures';

jest.mock('../platform/apiAddress', () => ({apiAddress: () => 'http://api.test'}));
jest.mock('./http', () => ({http: require('axios').create({adapter: 'fetch'})}));

// The phone's own store runs here, over real files.
jest.mock('react-native-fs', () => {
  const disk = require('node:fs');
  return {
    CachesDirectoryPath: disk.mkdtempSync(`${require('node:os').tmpdir()}/pictures-`),
    exists: async (path: string) => disk.existsSync(path),
    mkdir: (path: string) => disk.promises.mkdir(path, {recursive: true}),
    writeFile: jest.fn(disk.promises.writeFile),
    moveFile: disk.promises.rename,
    unlink: disk.promises.unlink,
    readDir: async (folder: string) =>
      disk.readdirSync(folder).map((name: string) => {
        const {size, mtime} = disk.statSync(`${folder}/${name}`);
        return {name, size, mtime};
      }),
  };
});

globalThis.FileReader = class {
  async readAsDataURL(blob: Blob) {
    this.result = `data:${blob.type};base64,${Buffer.from(await blob.arrayBuffer()).toString('base64')}`;
    this.onload();
  }
};

const FOLDER = `${files.CachesDirectoryPath}/pictures`;
const BYTES = Buffer.from([0xff, 0xd8, 0, 1, 2, 0xfe]);
let answer: {status: number; type: string};
let requests: number;

const server = createServer((_, response) => {
  requests++;
  response.writeHead(answer.status, {'content-type': answer.type, connection: 'close'}).end(BYTES);
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  http.defaults.baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});
afterAll(() => {
  server.close();
  fs.rmSync(files.CachesDirectoryPath, {recursive: true});
});
beforeEach(() => {
  fs.rmSync(FOLDER, {recursive: true, force: true});
  answer = {status: 200, type: 'image/jpeg'};
  requests = 0;
});

test('a viewed picture is kept as a file, until it is forgotten', async () => {
  const uri = await findPicture('/media/a_front.jpg');
  expect(fs.readFileSync(fileURLToPath(uri!))).toEqual(BYTES);
  expect(await findPicture('/media/a_front.jpg')).toBe(uri);
  expect(requests).toBe(1);
  await forgetPicture('/media/a_front.jpg');
  await findPicture('/media/a_front.jpg');
  expect(requests).toBe(2);
});

test('a missing picture is not a failure', async () => {
  answer.status = 404;
  expect(await findPicture('/media/a_front.jpg')).toBeNull();
});

test.each([
  {status: 500, type: 'application/json'},
  {status: 200, type: 'text/html'},
])('an answer of $status in $type fails, and is not kept', async given => {
  answer = given;
  await expect(findPicture('/media/a_front.jpg')).rejects.toThrow();
  expect(fs.existsSync(FOLDER)).toBe(false);
});

test('with a full disk the picture shows from the API', async () => {
  jest.mocked(files.writeFile).mockRejectedValueOnce(new Error('ENOSPC'));
  expect(await findPicture('/media/a_front.jpg')).toBe('http://api.test/media/a_front.jpg');
});

test('past the cap, the oldest pictures go first', async () => {
  fs.mkdirSync(FOLDER);
  for (const [name, savedAt] of Object.entries({b: 2000, c: 1000, a: 3000})) {
    fs.writeFileSync(`${FOLDER}/${name}`, '');
    fs.truncateSync(`${FOLDER}/${name}`, PICTURE_CACHE_BYTES / 3);
    fs.utimesSync(`${FOLDER}/${name}`, savedAt, savedAt);
  }
  await findPicture('/media/new_front.jpg');
  while (fs.readdirSync(FOLDER).length > 3) {
    await new Promise(resolve => setTimeout(resolve, 10));
  }
  expect(fs.readdirSync(FOLDER).sort()).toEqual(['a', 'b', 'new_front.jpg']);
});

test('a picture is kept on Android too, where a blob has no type', async () => {
  const untyped = http.interceptors.response.use(reply => ({
    ...reply,
    data: new Blob([reply.data]),
  }));
  const uri = await findPicture('/media/a_front.jpg').finally(() =>
    http.interceptors.response.eject(untyped),
  );
  expect(fs.readFileSync(fileURLToPath(uri!))).toEqual(BYTES);
});
