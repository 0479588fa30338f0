import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inflateSync } from 'node:zlib';
import jsQR from 'jsqr';
import { openPlant, openRealPlant, refused } from './support/index.js';
import { readableText } from './support/routes.js';

const PIXELS_PER_SQUARE = 4;
const PICTURE_SIZE = 300;
const MARGIN = 20;

const streamsOf = (pdf) =>
  [...pdf.toString('latin1').matchAll(/\nstream\n(.*?)\nendstream/gs)].map(([, bytes]) =>
    inflateSync(Buffer.from(bytes, 'latin1')).toString('latin1'),
  );

/** Paints each unbroken list of rectangles in the PDF, and scans it as a camera would. */
function linksIn(pdf) {
  return streamsOf(pdf)
    .flatMap((stream) => stream.match(/(\d+ \d+ \d+ 1 re\n)+/g) ?? [])
    .map((rectangles) => {
      const pixels = new Uint8ClampedArray(PICTURE_SIZE ** 2 * 4).fill(255);
      for (const line of rectangles.trim().split('\n')) {
        const [x, y, width, height] = line.split(' ').map((squares) => squares * PIXELS_PER_SQUARE);
        for (let row = MARGIN + y; row < MARGIN + y + height; row += 1) {
          const start = row * PICTURE_SIZE + MARGIN + x;
          pixels.fill(0, start * 4, (start + width) * 4);
        }
      }
      return jsQR(pixels, PICTURE_SIZE, PICTURE_SIZE).data;
    });
}

test("an area's labels link to its locations in use, under the plant's public address, ten to a page", async (t) => {
  const { admin } = await openRealPlant(t, { publicUrl: 'https://permits.example.com' });
  const add = (name, fields) => admin.post('/locations', { name, area: 'Yard', lat: 50, lng: 20, ...fields });
  const bays = [];
  for (let number = 1; number <= 11; number += 1) bays.push(await add(`Bay ${number}`));
  await add('Old bay', { archived: true });
  await add('Lodge', { area: 'Gate' });

  const pdf = await admin.get(`/areas/${bays[0].areaId}/labels.pdf`);
  assert.deepEqual(
    linksIn(pdf),
    bays.map(({ id }) => `https://permits.example.com/app/locations/${id}`),
  );
  assert.equal(pdf.toString('latin1').match(/\/Type \/Page\n/g).length, 2);
});

test('one label can be printed again, with its Polish, Greek and Cyrillic letters', async (t) => {
  const plant = await openPlant(t);
  const { id } = await plant.addLocation('Żółć Γιώργος Олена');
  const pdf = await plant.admin.get(`/locations/${id}/label.pdf`);

  assert.deepEqual(linksIn(pdf), [`http://localhost/app/locations/${id}`]);
  const characterMaps = streamsOf(pdf)
    .filter((stream) => stream.includes('begincmap'))
    .join();
  for (const letter of 'ŻώО')
    assert.match(characterMaps, new RegExp(`<0${letter.charCodeAt(0).toString(16)}>`));
});

test('labels are for administrators, and need a location to show', async (t) => {
  const { admin, performer, location } = await openPlant(t);
  await refused(performer.get(`/areas/${location.areaId}/labels.pdf`), 'forbidden');
  await refused(admin.get('/areas/unknown/labels.pdf'), 'not_found');
  await admin.patch(`/locations/${location.id}`, { archived: true });
  await refused(admin.get(`/areas/${location.areaId}/labels.pdf`), 'incomplete', /no locations/);
});

test('a label that leads to localhost says so', async (t) => {
  for (const [publicUrl, local] of [
    ['http://localhost:8080', true],
    ['http://127.0.0.1:8080', true],
    ['https://permits.example.com', false],
  ]) {
    const { admin } = await openRealPlant(t, { publicUrl });
    const { id } = await admin.post('/locations', { name: 'Bay', area: 'Yard', lat: 50, lng: 20 });
    const text = await readableText({ bytes: await admin.get(`/locations/${id}/label.pdf`), headers: {} });

    assert.deepEqual(await admin.get('/labels/address'), { origin: publicUrl, local });
    assert.match(text, local ? /Test only/ : /Scan with your camera/);
  }
});
