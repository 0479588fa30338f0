import { EXPIRY_NOTICE_DAYS, REGISTRAR_ROLES, toPlantTime } from '#rules';
import { seesCompany } from '../access/visibility.js';
import { updateRecord } from '../db/rows.js';
import { expiringDocuments } from '../documents/expiring.js';
import { mailablePeople, post } from './outbox.js';

const SENT_FROM = '06:00';

/** Today's date, if its note is due and has not been posted. */
function dueDate({ plant, now }) {
  const { date, time } = toPlantTime(now, plant.utcOffsets);
  return time >= SENT_FROM && plant.expiryNoteDate !== date ? date : null;
}

/** Once a day, tells those who keep contracts, qualifications and papers which of them are about to run out. */
export async function postExpiryNotes({ read, write }) {
  if (!(await read(null, dueDate))) return;
  await write(null, async (tx) => {
    const today = dueDate(tx);
    if (!today) return;
    await updateRecord(tx.db, 'plant', tx.plant.id, { expiryNoteDate: today });

    const expiring = (await expiringDocuments(tx.db, today)).filter(({ validUntil }) => validUntil >= today);
    for (const keeper of await mailablePeople(tx, { roles: [...REGISTRAR_ROLES, 'contractor_supervisor'] })) {
      const theirs = expiring.filter(({ companyId }) => seesCompany(keeper, companyId));
      if (theirs.length === 0) continue;
      post(tx, [keeper.id], {
        subject: `Expiring within ${EXPIRY_NOTICE_DAYS} days: ${theirs.length}`,
        text: theirs
          .map(({ validUntil, holderName, kind }) => `${validUntil}  ${holderName}: ${kind}`)
          .join('\n'),
      });
    }
  });
}
