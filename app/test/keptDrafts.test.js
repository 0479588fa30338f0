import { baseAfter, merge } from '../src/helpers/merge';
import { resumedCopy } from '../src/helpers/permitDraft';
import { setClock } from '../src/libs/clock';
import keptDrafts, { MOST_KEPT_DRAFTS } from '../src/libs/keptDrafts';
import storage from '../src/libs/storage';

const typed = (description) => ({ values: { description }, saved: { description: '' } });

test('only the editor text that was typed last stays on the device', async () => {
  for (let minute = 0; minute < MOST_KEPT_DRAFTS + 5; minute++) {
    setClock(minute * 60_000);
    await keptDrafts.write(`permit ${minute}`, typed(`Typed in minute ${minute}`));
  }
  await keptDrafts.write('permit 0', typed('Taken up again'));

  await keptDrafts.prune();

  expect(await storage.readUnder('drafts/')).toHaveLength(MOST_KEPT_DRAFTS);
  expect(await keptDrafts.read('permit 0')).toMatchObject(typed('Taken up again'));
  expect(await keptDrafts.read('permit 5')).toBeNull();
  expect(await keptDrafts.read('permit 6')).toMatchObject(typed('Typed in minute 6'));
});

test('a copy that was left until its time had passed gets new times, and loses its ticks', () => {
  const values = {
    plannedStart: '2027-06-14T08:00:00.000Z',
    plannedEnd: '2027-06-14T10:00:00.000Z',
    precautions: ['Drain'],
    offeredPrecautions: ['Lock'],
  };
  const kept = { values };

  expect(resumedCopy(kept, Date.parse(values.plannedStart))).toBe(kept);
  expect(resumedCopy(kept, Date.parse('2027-06-17T06:02Z')).values).toEqual({
    plannedStart: '2027-06-17T06:00:00.000Z',
    plannedEnd: '2027-06-17T08:00:00.000Z',
    precautions: [],
    offeredPrecautions: ['Lock', 'Drain'],
  });
});

test('text that the first release kept names no permit, and overwrites nothing unasked', async () => {
  const mine = { description: 'Old text', precautions: ['Lock'], attachments: [] };
  await storage.write('drafts/old', {
    name: 'old',
    values: { ...mine, draftId: 'of another permit' },
    typedAt: 0,
  });

  const { saved, values } = await keptDrafts.read('old');

  const attachments = [{ id: 'plan' }];
  expect(merge(saved, values, { description: 'New text', precautions: [], attachments })).toEqual({
    values: { ...mine, attachments },
    clashes: ['description'],
  });
});

test('what is undone after a save that got no answer stays undone, whether or not that arrived', () => {
  const base = { name: 'Dock', limit: 4, hazards: ['noise'] };
  const sent = { name: 'Quay ', limit: '5', hazards: ['ice', 'dust'] };
  const mine = { ...base, hazards: ['noise', 'dust'] };
  const mergedWith = (theirs) => merge(baseAfter([sent], base, mine, theirs), mine, theirs);
  const joined = { name: 'Dock', limit: 4, hazards: expect.arrayContaining(['noise', 'dust', 'acid']) };

  for (const theirs of [
    { name: 'Quay', limit: 5, hazards: ['ice', 'dust', 'acid'] },
    { ...base, hazards: ['noise', 'acid'] },
  ]) {
    expect(mergedWith(theirs)).toEqual({ values: joined, clashes: [] });
    expect(mergedWith(theirs).values.hazards).toHaveLength(3);
  }
  expect(mergedWith({ ...base, name: 'Pier' }).clashes).toEqual(['name']);
});

test('text that is taken up from another tab leaves it, unless more was typed there', async () => {
  const name = 'shared#other';
  await storage.write(`drafts/${name}`, { ...typed('Theirs'), name, typedAt: 1 });
  const kept = await keptDrafts.read('shared');

  await keptDrafts.takeOver({ ...kept, typedAt: 0 });
  expect(await keptDrafts.read('shared')).toMatchObject(typed('Theirs'));
  await keptDrafts.takeOver(kept);
  expect(await keptDrafts.read('shared')).toBeNull();
});

test('changes to different fields, and to one list, are both kept', () => {
  const base = { name: 'Dock', tag: 'D', hazards: ['noise', 'steam', 'dust'] };
  const mine = { name: 'Quay', tag: 'D', hazards: ['steam', 'dust', 'ice'] };
  const theirs = { name: 'Dock', tag: 'D-1', hazards: ['noise', 'dust', 'acid'] };

  expect(merge(base, mine, theirs)).toEqual({
    values: { name: 'Quay', tag: 'D-1', hazards: ['dust', 'acid', 'ice'] },
    clashes: [],
  });
});
