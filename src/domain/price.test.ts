import { parsePrice } from './price';

describe.each(['.', ','])('parsePrice with the decimal separator "%s"', (separator) => {
  it.each([
    ['12,50', '12.50'],
    ['12.50', '12.50'],
    ['1.234,50', '1234.50'],
    ['1,234.50', '1234.50'],
    ['1 234,50', '1234.50'],
    ['1,234,567', '1234567'],
    ['1,23,456.5', '123456.5'],
    ['12.', '12'],
    [',5', '0.5'],
    ['0', '0'],
    ['007', '7'],
    ['0,125', '0.125'],
  ])('parses %s as %s', (text, expected) => {
    expect(parsePrice(text, separator)).toBe(expected);
  });

  it.each(['abc', '-5', '1e3', '.', '12,5,0', '1.2,3', '1.2345', '1234567890'])(
    'rejects %s',
    (text) => {
      expect(parsePrice(text, separator)).toBeNull();
    },
  );
});

it.each([
  ['.', '1234'],
  [',', '1.234'],
])('parses the ambiguous 1,234 by the decimal separator "%s"', (separator, expected) => {
  expect(parsePrice('1,234', separator)).toBe(expected);
});
