import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_SETTINGS, distanceM, gasFaults } from '../index.js';

test('air passes right up to each limit and no further', () => {
  const passes = (readings) =>
    gasFaults({ oxygen: 20.9, lel: 0, h2s: 0, co: 0, ...readings }, DEFAULT_SETTINGS, {}).length === 0;

  for (const readings of [{ oxygen: 19.5 }, { oxygen: 23.5 }, { lel: 9.9 }, { h2s: 5 }, { co: 20 }]) {
    assert.ok(passes(readings), JSON.stringify(readings));
  }
  for (const readings of [{ oxygen: 19.4 }, { oxygen: 23.6 }, { lel: 10 }, { h2s: 5.1 }, { co: 20.1 }]) {
    assert.ok(!passes(readings), JSON.stringify(readings));
  }
});

test('a type cannot be laxer about flammable gas than the plant', () => {
  assert.equal(
    gasFaults({ oxygen: 20.9, lel: 15, h2s: 0, co: 0 }, DEFAULT_SETTINGS, { maxLel: 50 }).length,
    1,
  );
});

test('distance is measured over the globe, also far north and across the date line', () => {
  const metres = (a, b) => Math.round(distanceM(a, b));

  assert.equal(metres({ lat: 0, lng: 0 }, { lat: 1, lng: 0 }), 111_195);
  assert.equal(metres({ lat: 60, lng: 10 }, { lat: 60, lng: 10.001 }), 56);
  assert.equal(metres({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }), 111);
});
