import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readNumber } from '../index.js';

test('a number reads the same with a point or a comma, and with its thousands set apart', () => {
  const VALUES = [
    ['1200', 1200],
    ['1 200', 1200],
    ['1\u202f200', 1200],
    ["1'200", 1200],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1.200.000', 1_200_000],
    [' 20,9 ', 20.9],
    ['0,125', 0.125],
    ['52.5812', 52.5812],
    ['1200.125', 1200.125],
    [',5', 0.5],
    ['20.', 20],
    ['+3', 3],
    ['−3,5', -3.5],
    ['-0', 0],
    ['1.200E+03', 1200],
    [1.125, 1.125],
    [' ', null],
    [undefined, null],
  ];
  for (const [text, value] of VALUES) assert.deepEqual(readNumber(text), { value }, text);
});

test('what could be thousands or a decimal is asked about, with a way to write each', () => {
  const SPELLINGS = [
    ['1,200', '1200', '1,2'],
    ['1.200', '1200', '1.2'],
    ['10.000', '10000', '10'],
    ['-52,581', '-52581', '-52,5810'],
  ];
  for (const [text, thousands, decimal] of SPELLINGS) {
    assert.deepEqual(readNumber(text), {
      problem: `Is "${text}" thousands or a decimal? Write ${thousands} or ${decimal}.`,
    });
    assert.deepEqual(readNumber(thousands), { value: Number(thousands) });
    assert.deepEqual(readNumber(decimal), readNumber(text, { neverThousands: true }));
  }
  assert.deepEqual(readNumber('52,581', { neverThousands: true }), { value: 52.581 });
});

test('anything else is not a number', () => {
  for (const text of ['abc', '-', '.', '1 2', '1,2,3', '1,200,5', '0x10', '5 ppm', 'Infinity', '1e999', NaN])
    assert.match(readNumber(text).problem, /in digits/, String(text));
});
