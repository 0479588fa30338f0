import { Refusal, toIso } from '#rules';
import { found, seesFile } from '../access/visibility.js';
import { sha256 } from '../core/hashes.js';
import { insertRecord, rowsWhereIn } from '../db/rows.js';
import { mediaTypeOf } from './mediaType.js';

export async function storeFile(tx, { name, bytes }) {
  const mediaType = Buffer.isBuffer(bytes) && mediaTypeOf(bytes);
  if (!mediaType)
    throw new Refusal(
      'unreadable_file',
      'The file must be a PDF, a Word document, or a photo in JPEG, PNG or HEIC.',
    );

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
