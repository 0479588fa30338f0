import { ATTACHMENT_TYPES } from '#rules';

// Office files are containers, told apart by the names of their parts.
const KINDS = {
  pdf: { start: /^(\xef\xbb\xbf)?\s*%PDF-/ },
  jpg: { start: /^\xff\xd8\xff/ },
  png: { start: /^\x89PNG/ },
  heic: { start: /^.{4}ftyphe(ic|ix|im|is|vc|vx)/s },
  heif: { start: /^.{4}ftypm(if|sf)1/s },
  docx: { start: /^PK/, part: Buffer.from('word/document') },
  doc: { start: /^\xd0\xcf.\xe0/, part: Buffer.from('WordDocument', 'utf16le') },
};

/** A file's type by its own bytes, whatever it is called or sent as. Undefined if it can't be attached. */
export function mediaTypeOf(bytes) {
  const head = bytes.toString('latin1', 0, 64);
  const kind = Object.keys(KINDS).find((name) => {
    const { start, part } = KINDS[name];
    return start.test(head) && (!part || bytes.includes(part));
  });
  return ATTACHMENT_TYPES[kind];
}
