import { Refusal, toIso } from '#rules';
import { found, seesFile } from '../access/visibility.js';
import { sha256 } from '../core/hashes.js';
import { insertRecord, rowsWhereIn } from '../db/rows.js';

/** The kinds of file that are taken, each with the bytes that it starts with. */
export const FILE_SIGNATURES = {
  'application/pdf': Buffer.from('%PDF-'),
  'image/jpeg': Buffer.from([0xff, 0xd8, 0xff]),
  'image/png': Buffer.from([0x89, 0x50, 0x4e, 0x47]),
};

export async function storeFile(tx, { name, bytes }) {
  const mediaType = Object.keys(FILE_SIGNATURES).find((type) => {
    const start = FILE_SIGNATURES[type];
    return Buffer.isBuffer(bytes) && start.equals(bytes.subarray(0, start.length));
  });
  if (!mediaType) throw new Refusal('unreadable_file', 'The file must be a PDF, or a photo in JPEG or PNG.');

  const facts = { name, mediaType, size: bytes.length, sha256: sha256(bytes) };
  const { id } = await insertRecord(tx.db, 'files', {
    ...facts,
    bytes,
    uploadedById: tx.user.id,
    createdAt: toIso(tx.now),
  });
  tx.audit('file.stored', { subjectId: id, ...facts });
  return { id, ...facts };
}

export async function loadFile({ db, user }, id) {
  const file = await db('files').where({ id }).first();
  return found(file && seesFile(user, file) ? file : null, 'file');
}

/**
 * Ties uploads to what they belong to, { companyId, permitId?, holderId? }, which decides who may read them.
 * A file belongs to one thing of one company only, and only its uploader can give it away.
 */
export async function attachFiles({ db, user }, ids, owner, fieldName) {
  const { companyId, permitId = null, holderId = null } = owner;
  const files = await rowsWhereIn(
    db('files').select('id', 'uploadedById', 'companyId', 'permitId', 'holderId'),
    'id',
    ids,
  );
  const isFree = (file) => !file.companyId && file.uploadedById === user.id;
  const isOurs = (file) =>
    file.permitId === permitId && file.holderId === holderId && file.companyId === companyId;
  if (files.length < ids.length || !files.every((file) => isFree(file) || isOurs(file))) {
    throw Refusal.ofField('bad_reference', fieldName, 'That file is not available. Attach it again.');
  }
  for (const { id } of files) await db('files').where({ id }).update({ companyId, permitId, holderId });
}
