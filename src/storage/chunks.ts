// Android fails to read a value of about 2 MB. A UTF-16 code unit takes at most 3 bytes of UTF-8.
const MAX_CHUNK_LENGTH = 300_000;
/** Precedes the index in the key of a chunk, and the chunk count in the value of its row. */
const CHUNK_MARKER = '#';

export type Entries = Record<string, string>;

export function isChunkKey(key: string): boolean {
  return key.includes(CHUNK_MARKER);
}

/** True when the stored `value` of a row holds a chunk count in place of JSON. */
export function isChunked(value: string): boolean {
  return value.startsWith(CHUNK_MARKER);
}

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** The storage entries that hold `json` under `key`. */
export function splitValue(key: string, json: string): Entries {
  if (json.length <= MAX_CHUNK_LENGTH) {
    return {[key]: json};
  }
  const entries: Entries = {};
  let chunkCount = 0;
  for (let start = 0; start < json.length; chunkCount++) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if (isHighSurrogate(json.charCodeAt(end - 1))) {
      end--;
    }
    entries[`${key}${CHUNK_MARKER}${chunkCount}`] = json.slice(start, end);
    start = end;
  }
  entries[key] = `${CHUNK_MARKER}${chunkCount}`;
  return entries;
}

/** The keys of the chunks that the stored `value` of `key` refers to. */
export function listChunkKeys(key: string, value: string): string[] {
  const chunkCount = isChunked(value) ? Number(value.slice(1)) : 0;
  return Array.from({length: chunkCount}, (_, index) => `${key}${CHUNK_MARKER}${index}`);
}
