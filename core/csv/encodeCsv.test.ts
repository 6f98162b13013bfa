import { encodeCsv } from './encodeCsv';

function encodeCell(cell) {
  return encodeCsv([[cell]]).slice(1);
}

test('the file starts with a byte order mark', () => {
  expect(encodeCsv([['Zoë', 'दिया']])).toBe('\uFEFFZoë,दिया');
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])('the formula %s stays text', (text) => {
  expect(encodeCell(text)).toBe(`'${text}`);
});

test('a formula after leading spaces stays text', () => {
  expect(encodeCell(' =1+1')).toBe(`' =1+1`);
});

test.each(['0123456789', '2026-0003'])('the digits of %s are not read as a number or date', (text) => {
  expect(encodeCell(text)).toBe(`"\t${text}"`);
});

test.each([1500.5, -200])('the amount %d stays a number', (amount) => {
  expect(encodeCell(amount)).toBe(String(amount));
});

test('a calendar date stays a date', () => {
  expect(encodeCell('2026-06-10')).toBe('2026-06-10');
});

test('commas, quotes and line breaks stay inside their cell', () => {
  expect(encodeCell('Flat 3, "Palm"\nKochi')).toBe('"Flat 3, ""Palm""\nKochi"');
});
