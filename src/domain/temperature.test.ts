import {
  formatDegrees,
  formatTemperature,
  formatTemperatureRange,
  parseTemperature,
  stepTemperature,
} from './temperature';

describe('formatTemperature', () => {
  it.each([
    [0, 'C', '0°C'],
    [-0.4, 'C', '0°C'],
    [-3, 'C', '−3°C'],
    [10, 'F', '50°F'],
  ] as const)('formats %p °C in unit %s as %s', (celsius, unit, expected) => {
    expect(formatTemperature(celsius, unit)).toBe(expected);
  });
});

describe('formatTemperatureRange', () => {
  it.each([
    [10, 18, '10–18°C'],
    [-5, 3, '−5 to 3°C'],
    [0, null, 'From 0°C'],
    [null, 18, 'Up to 18°C'],
    [7, 7, '7°C'],
    [null, null, null],
  ])('formats %p to %p as %p', (minC, maxC, expected) => {
    expect(formatTemperatureRange(minC, maxC, 'C')).toBe(expected);
  });
});

describe('stepTemperature', () => {
  it('steps through the °F values of whole °C', () => {
    expect(formatTemperature(stepTemperature(10, 1), 'F')).toBe('52°F');
  });

  it.each([
    [50, 1],
    [-30, -1],
  ] as const)('stops at the limit %p', (celsius, direction) => {
    expect(stepTemperature(celsius, direction)).toBe(celsius);
  });
});

describe('parseTemperature', () => {
  it('round-trips every stored temperature through °F', () => {
    const storedValues = Array.from({ length: 81 }, (_, index) => index - 30);

    expect(
      storedValues.map((celsius) => parseTemperature(formatDegrees(celsius, 'F'), 'F')),
    ).toEqual(storedValues);
  });

  it.each(['', '-', '12.5', 'warm'])('returns null for %p', (text) => {
    expect(parseTemperature(text, 'C')).toBeNull();
  });
});
