import fs from 'node:fs';
import {pipeline, type Readable} from 'node:stream';
import zlib from 'node:zlib';
import {messageOf, Refusal} from '../../src/domain/errors';

/** Real cards stay under 20 KB; a longer line means that the file is something else. */
const RECORD_LIMIT = 4 * 1024 * 1024;

const CUT_SHORT = 'it is cut short; download it again';

export type Progress = (share: number) => void;

/** Runs `read`, and words any failure as a problem with `file`. */
export const naming = async <T>(file: string, read: () => T | Promise<T>): Promise<T> => {
  try {
    return await read();
  } catch (error) {
    const {code = ''} = error as NodeJS.ErrnoException;
    // Rows are written as they are read, and a full disk is no fault of the file.
    if (code.startsWith('SQLITE_')) {
      throw error;
    }
    const causes: Record<string, string> = {
      ENOENT: 'there is no such file',
      EISDIR: 'it is a folder',
      ERR_ENCODING_INVALID_ENCODED_DATA:
        'it is not UTF-8 text; download it again, or save it as UTF-8',
      Z_BUF_ERROR: CUT_SHORT,
      Z_DATA_ERROR: 'it is damaged; download it again',
    };
    const cause = causes[code] ?? messageOf(error);
    throw new Refusal(`Cannot read ${file}: ${cause}.`);
  }
};

// Browsers unpack some downloads and keep the name, so the first bytes decide, not the extension.
const isGzip = (file: string): boolean => {
  const start = Buffer.alloc(2);
  const descriptor = fs.openSync(file, 'r');
  try {
    fs.readSync(descriptor, start);
  } finally {
    fs.closeSync(descriptor);
  }
  return start[0] === 0x1f && start[1] === 0x8b;
};

/** V8 gives each longer string memory pages of its own, which doubles the time that reading takes. */
const PIECE_BYTES = 32 * 1024;

/** A file's text in pieces, unpacked and without a byte order mark. */
async function* textOf(file: string, onProgress?: Progress): AsyncGenerator<string> {
  const packed = isGzip(file);
  const {size} = fs.statSync(file);
  const source = fs.createReadStream(file, {highWaterMark: 256 * 1024});
  const bytes: Readable = packed
    ? pipeline(source, zlib.createGunzip({chunkSize: 256 * 1024}), () => {})
    : source;
  const decoder = new TextDecoder('utf-8', {fatal: true});
  for await (const chunk of bytes as AsyncIterable<Buffer>) {
    for (let at = 0; at < chunk.length; at += PIECE_BYTES) {
      yield decoder.decode(chunk.subarray(at, at + PIECE_BYTES), {stream: true});
    }
    onProgress?.(source.bytesRead / size);
  }
}

export const wholeTextOf = async (file: string): Promise<string> => {
  let whole = '';
  for await (const text of textOf(file)) {
    whole += text;
    if (whole.length > 16 * RECORD_LIMIT) {
      throw new Error('it is over 64 MB, so it is the wrong file');
    }
  }
  return whole;
};

/** Cuts text into the JSON of single records. `rest` is what belongs to the next piece. */
type Cutter = (text: string) => {records: string[]; rest: string};

const cutLines: Cutter = text => {
  const records = text.split('\n');
  return {rest: records.pop()!, records};
};

const STRUCTURE = /(?:[^"{}]+|"[^"\\]*(?:\\.[^"\\]*)*"){0,1000}/y;

// Only finds where each object ends and leaves the rest to JSON.parse, which is many times faster
// than a streaming parser.
const cutObjects: Cutter = text => {
  const records: string[] = [];
  let start = 0;
  let depth = 0;
  for (let at = 0; at < text.length;) {
    STRUCTURE.lastIndex = at;
    STRUCTURE.test(text);
    const next = STRUCTURE.lastIndex;
    if (text[next] === '{' || text[next] === '}') {
      depth += text[next] === '{' ? 1 : -1;
      at = next + 1;
      if (depth === 0) {
        records.push(text.slice(start, at).replace(/^\s*[[,]/, ''));
        start = at;
      }
    } else if (next === at) {
      break;
    } else {
      at = next;
    }
  }
  return {records, rest: text.slice(start)};
};

/** Streams the records of a JSON Lines file or of one JSON array, packed with gzip or not. */
export const readRecords = async (
  file: string,
  onRecord: (record: unknown) => void,
  onProgress?: Progress,
): Promise<void> => {
  let cut: Cutter | undefined;
  let pending = '';
  let count = 0;
  const take = (json: string, isLast: boolean = false): void => {
    count += 1;
    if (!/\S/.test(json)) {
      return;
    }
    let record: unknown;
    try {
      record = JSON.parse(json);
    } catch {
      throw new Error(
        isLast && count > 1
          ? CUT_SHORT
          : `${cut === cutLines ? 'line' : 'item'} ${count} is not a JSON object; expected JSON Lines or one JSON array`,
      );
    }
    onRecord(record);
  };
  for await (const text of textOf(file, onProgress)) {
    pending += text;
    cut ??= /^\s*\[/.test(pending) ? cutObjects : cutLines;
    const {records, rest} = cut(pending);
    records.forEach(record => take(record));
    pending = rest;
    if (pending.length > RECORD_LIMIT) {
      throw new Error(`record ${count + 1} is over 4 MB, so it is the wrong file`);
    }
  }
  if (cut === cutLines) {
    take(pending, true);
  } else if (cut && !/^\s*(\[\s*)?\]\s*$/.test(pending)) {
    throw new Error(
      count === 0 && /^[^{]*\]\s*$/.test(pending) ? 'it is an array with no objects' : CUT_SHORT,
    );
  }
};
