import { createReadStream, statSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { TextDecoder } from '@exodus/bytes/encoding.js';

const MEGABYTE = 1024 * 1024;
const MAX_MEGABYTES = 50;
/** An export spells out ids, weekdays and whatever `--set` gave, so it outgrows its source. */
const MAX_MEGABYTES_WITH_IDS = 500;
const CHUNK_BYTES = 64 * 1024;
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const ENCODING_HELP =
  'A CSV file from Korean Excel needs --encoding euc-kr, and its "Unicode Text" --encoding utf-16le.';

/** Text that can be read again and again, a piece at a time, with `\n` ending every line. */
export interface TextFile {
  size: number;
  read(): AsyncIterable<string>;
}

type Bytes = () => Iterable<Buffer> | AsyncIterable<Buffer>;

export function checkSize(size: number, hasIds: boolean): void {
  const limit = hasIds ? MAX_MEGABYTES_WITH_IDS : MAX_MEGABYTES;
  if (size > limit * MEGABYTE) {
    throw new Error(`The file is larger than the limit of ${limit} MB. Split it.`);
  }
}

function decoderFor(encoding: string): InstanceType<typeof TextDecoder> {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch {
    throw new Error(`"${encoding}" is not the name of an encoding. ${ENCODING_HELP}`);
  }
}

/** Decodes strictly and never guesses, since a wrong guess would publish garbled names. */
async function* decode(bytes: Bytes, encoding: string): AsyncGenerator<string> {
  const decoder = decoderFor(encoding);
  const wrongEncoding = new Error(`The file's encoding is not ${encoding}. ${ENCODING_HELP}`);
  let afterReturn = false;
  function textOf(chunk?: Buffer): string {
    let text: string;
    try {
      text = decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw wrongEncoding;
    }
    if (text.includes('\0')) throw wrongEncoding;
    const rest = afterReturn ? text.replace(/^\n/, '') : text;
    afterReturn = text.endsWith('\r');
    return rest.replace(/\r\n?/g, '\n');
  }
  let first = true;
  for await (const chunk of bytes()) {
    if (first && WORKBOOK_SIGNATURES.includes(chunk.toString('hex', 0, 4))) {
      throw new Error('This is a workbook or an archive, not a CSV file. Save it as "CSV UTF-8".');
    }
    first = false;
    yield textOf(chunk);
  }
  yield textOf();
}

async function isUtf8BeyondAscii(bytes: Bytes): Promise<boolean> {
  let beyond = false;
  try {
    for await (const text of decode(bytes, 'utf-8')) beyond ||= /\P{ASCII}/u.test(text);
  } catch {
    return false;
  }
  return beyond;
}

async function textFile(size: number, bytes: Bytes, encoding: string): Promise<TextFile> {
  // Much UTF-8 is also valid EUC-KR, for other letters.
  if (!decoderFor(encoding).encoding.startsWith('utf-') && (await isUtf8BeyondAscii(bytes))) {
    throw new Error(`The file's encoding is UTF-8, not ${encoding}. Leave out --encoding.`);
  }
  return { size, read: () => decode(bytes, encoding) };
}

export function textInMemory(bytes: Buffer, encoding = 'utf-8'): Promise<TextFile> {
  function* chunks(): Generator<Buffer> {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES)
      yield bytes.subarray(at, at + CHUNK_BYTES);
  }
  return textFile(bytes.length, chunks, encoding);
}

export async function openTextFile(path: string, encoding: string): Promise<TextFile> {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file || file.isDirectory()) throw new Error(`There is no file named ${path}.`);
  if (file.isFile()) {
    checkSize(file.size, true);
    return textFile(file.size, () => createReadStream(path), encoding);
  }
  // A pipe can be read only once.
  const bytes = await buffer(createReadStream(path, { end: MAX_MEGABYTES * MEGABYTE }));
  checkSize(bytes.length, false);
  return textInMemory(bytes, encoding);
}
