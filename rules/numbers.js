const SIGNED = /^([+\-−–]?) ?(.+)$/;
const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^([1-9]\d{0,2}([ '’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;

const LONGEST_NUMBER = 40;
const NOT_A_NUMBER = { problem: 'Write a number in digits, like 12 or 20.9.' };

function whichIsMeant(written) {
  const asThousands = written.replace(/[.,]/, '');
  const asDecimal = written.endsWith('0') ? written.replace(/[.,]?0{1,3}$/, '') : `${written}0`;
  return `Is "${written}" thousands or a decimal? Write ${asThousands} or ${asDecimal}.`;
}

function sizeOf(digits) {
  if (PLAIN.test(digits)) return Number(digits.replace(',', '.'));
  const [, whole, , fraction = '0'] = GROUPED.exec(digits) ?? [];
  return whole ? Number(`${whole.replace(/\D/g, '')}.${fraction}`) : NaN;
}

/**
 * A number as people type it, with a point or a comma: { value }, which is null for no text, or { problem }.
 * "1,200" is 1200 to some and 1.2 to others, so it is a problem unless the field is `neverThousands`.
 */
export function readNumber(text, { neverThousands = false } = {}) {
  if (Number.isFinite(text)) return { value: text };
  const written = String(text ?? '')
    .replace(/\s+/g, ' ')
    .trim();
  if (written === '') return { value: null };
  if (written.length > LONGEST_NUMBER) return NOT_A_NUMBER;

  const [, sign, digits] = SIGNED.exec(written);
  if (!neverThousands && THOUSANDS_OR_DECIMAL.test(digits)) return { problem: whichIsMeant(written) };
  const size = sizeOf(digits);
  if (!Number.isFinite(size)) return NOT_A_NUMBER;
  return { value: sign === '' || sign === '+' ? size : 0 - size };
}
