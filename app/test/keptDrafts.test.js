import { resumedCopy } from '../src/helpers/permitDraft';
import { setClock } from '../src/libs/clock';
import keptDrafts, { MOST_KEPT_DRAFTS } from '../src/libs/keptDrafts';
import storage from '../src/libs/storage';

test('only the editor text that was typed last stays on the device', async () => {
  for (let minute = 0; minute < MOST_KEPT_DRAFTS + 5; minute++) {
    setClock(minute * 60_000);
    await keptDrafts.write(`permit ${minute}`, { description: `Typed in minute ${minute}` });
  }
  await keptDrafts.write('permit 0', { description: 'Taken up again' });

  await keptDrafts.prune();

  expect(await storage.readUnder('drafts/')).toHaveLength(MOST_KEPT_DRAFTS);
  expect(await keptDrafts.read('permit 0')).toEqual({ description: 'Taken up again' });
  expect(await keptDrafts.read('permit 5')).toBeNull();
  expect(await keptDrafts.read('permit 6')).toEqual({ description: 'Typed in minute 6' });
});

test('a copy that was left until its time had passed gets new times, and loses its ticks', () => {
  const kept = {
    plannedStart: '2027-06-14T08:00:00.000Z',
    plannedEnd: '2027-06-14T10:00:00.000Z',
    precautions: ['Drain'],
    offeredPrecautions: ['Lock'],
  };

  expect(resumedCopy(kept, Date.parse(kept.plannedStart))).toBe(kept);
  expect(resumedCopy(kept, Date.parse('2027-06-17T06:02Z'))).toEqual({
    plannedStart: '2027-06-17T06:00:00.000Z',
    plannedEnd: '2027-06-17T08:00:00.000Z',
    precautions: [],
    offeredPrecautions: ['Lock', 'Drain'],
  });
});
