import { createContextFormSchema } from './outfitForms';

function parseRange(tempMin: string, tempMax: string, unit: 'C' | 'F' = 'C') {
  return createContextFormSchema(unit).safeParse({ name: '', occasion: 'work', tempMin, tempMax });
}

describe('createContextFormSchema', () => {
  it.each([
    ['-30', '50', -30, 50],
    ['0', '0', 0, 0],
    ['', '18', null, 18],
  ])('parses %p to %p', (tempMin, tempMax, tempMinC, tempMaxC) => {
    expect(parseRange(tempMin, tempMax).data).toMatchObject({ tempMinC, tempMaxC });
  });

  it.each([
    ['-31', ''],
    ['', '51'],
    ['20', '10'],
    ['mild', ''],
  ])('rejects %p to %p', (tempMin, tempMax) => {
    expect(parseRange(tempMin, tempMax).success).toBe(false);
  });

  it('states the limits in the unit of the form', () => {
    expect(parseRange('', '130', 'F').error?.issues[0].message).toBe(
      'Enter a whole number from −22°F to 122°F.',
    );
  });
});
