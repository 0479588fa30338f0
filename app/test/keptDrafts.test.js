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
