import { strFromU8 } from 'fflate';

/** Large enough to hold any header, and small enough to parse within one frame. */
const CHUNK_BYTES = 32 * 1024;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const NON_ASCII_PATTERN = /[\x80-\xff]/;

export interface TextChunk {
  /** Whole lines, separated by line feeds. */
  text: string;
  endOffset: number;
}

/** Decodes about `CHUNK_BYTES` of a UTF-8 file from `startOffset`, up to the end of a line. */
export function readTextChunk(bytes: Uint8Array, startOffset: number): TextChunk {
  const maxOffset = Math.min(bytes.length, startOffset + 2 * CHUNK_BYTES);
  let endOffset = Math.min(bytes.length, startOffset + CHUNK_BYTES);
  while (endOffset < maxOffset && !isLineStart(bytes, endOffset)) endOffset++;

  const text = decodeUtf8(bytes.subarray(startOffset, endOffset));
  return { text: text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text, endOffset };
}

/** Nearly every chunk is ASCII, which decodes far faster as Latin-1 on Hermes. */
function decodeUtf8(bytes: Uint8Array): string {
  const latin1Text = strFromU8(bytes, true);
  return NON_ASCII_PATTERN.test(latin1Text) ? strFromU8(bytes) : latin1Text;
}

function isLineStart(bytes: Uint8Array, offset: number): boolean {
  const previousByte = bytes[offset - 1];
  return (
    previousByte === LINE_FEED || (previousByte === CARRIAGE_RETURN && bytes[offset] !== LINE_FEED)
  );
}
