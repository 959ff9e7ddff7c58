import { isAscii, isUtf8 } from 'node:buffer';
import { createReadStream, statSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { TextDecoder } from '@exodus/bytes/encoding.js';

const MAX_MEGABYTES = 50;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const ENCODING_HELP =
  'A CSV file from Korean Excel needs --encoding euc-kr, and its "Unicode Text" --encoding utf-16le.';

export async function readWithinLimit(path: string): Promise<Buffer> {
  const tooLarge = new Error(`${path} is larger than the limit of ${MAX_MEGABYTES} MB. Split it.`);
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file || file.isDirectory()) throw new Error(`There is no file named ${path}.`);
  if (file.size > MAX_BYTES) throw tooLarge;
  // A pipe has no size to ask for.
  const bytes = await buffer(createReadStream(path, { end: MAX_BYTES }));
  if (bytes.length > MAX_BYTES) throw tooLarge;
  return bytes;
}

/** Decodes strictly and never guesses, since a wrong guess would publish garbled names. */
export function decode(bytes: Buffer, encoding = 'utf-8'): string {
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) {
    throw new Error('This is a workbook or an archive, not a CSV file. Save it as "CSV UTF-8".');
  }
  let decoder: InstanceType<typeof TextDecoder>;
  try {
    decoder = new TextDecoder(encoding, { fatal: true });
  } catch {
    throw new Error(`"${encoding}" is not the name of an encoding. ${ENCODING_HELP}`);
  }
  if (!decoder.encoding.startsWith('utf-') && isUtf8(bytes) && !isAscii(bytes)) {
    throw new Error(`The file's encoding is UTF-8, not ${encoding}. Leave out --encoding.`);
  }
  const wrongEncoding = new Error(`The file's encoding is not ${encoding}. ${ENCODING_HELP}`);
  let text: string;
  try {
    text = decoder.decode(bytes);
  } catch {
    throw wrongEncoding;
  }
  if (text.includes('\0')) throw wrongEncoding;
  return text;
}
