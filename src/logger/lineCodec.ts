/** Excludes the line feed. */
export const MAX_LINE_BYTES = 8192;

/** Keeps the argument list of `String.fromCharCode` far below the engine's limit. */
const MAX_SLICE_BYTES = 4096;

/**
 * Returns a function that takes pieces of a byte stream and calls `onLine` for each complete line.
 * A line over `MAX_LINE_BYTES` is dropped without being buffered.
 */
export function createLineDecoder(onLine: (line: string) => void): (bytes: Uint8Array) => void {
  let partialLine = '';
  let isOverlong = false;

  function appendText(text: string): void {
    isOverlong ||= partialLine.length + text.length > MAX_LINE_BYTES;
    partialLine = isOverlong ? '' : partialLine + text;
  }

  function finishLine(): void {
    const line = partialLine;
    partialLine = '';
    isOverlong = false;
    if (line !== '') onLine(line);
  }

  return (bytes) => {
    const text = decodeAscii(bytes);
    let startIndex = 0;
    for (let end = text.indexOf('\n'); end !== -1; end = text.indexOf('\n', startIndex)) {
      appendText(text.slice(startIndex, end));
      finishLine();
      startIndex = end + 1;
    }
    appendText(text.slice(startIndex));
  };
}

/** Encodes `message`, whose strings must be ASCII, as one JSON line. */
export function encodeJsonLine(message: object): Uint8Array {
  return encodeAscii(`${JSON.stringify(message)}\n`);
}

export function encodeAscii(text: string): Uint8Array {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

/** One native call per slice: Hermes has no JIT, so a loop over the bytes is several times slower. */
function decodeAscii(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_SLICE_BYTES) {
    const slice = bytes.subarray(offset, offset + MAX_SLICE_BYTES);
    text += Reflect.apply(String.fromCharCode, null, slice) as string;
  }
  return text;
}
