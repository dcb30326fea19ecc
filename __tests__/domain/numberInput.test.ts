import fc from 'fast-check';
import {
  formatDecimalInput,
  groupTypedDigits,
  parseDecimalInput,
  parseIntegerInput,
} from '../../src/domain/numberInput';

describe('parseIntegerInput', () => {
  it.each([
    '400000',
    '400,000',
    '400.000',
    '400 000',
    "400'000",
    '4,00,000',
    '0400000',
    ' 400000 ',
    '400’000',
    '400\u202f000',
    '４０００００',
    '٤٠٠٠٠٠',
  ])('reads %j as 400000', (text) => {
    expect(parseIntegerInput(text)).toEqual({ value: 400_000 });
  });

  it.each(['12.5', '1e5', '-3', '12abc', '40,00', '0.500', '1,200.500'])(
    'asks for a whole number for %j',
    (text) => {
      expect(parseIntegerInput(text)).toEqual({
        error: 'Enter a whole number, using digits only.',
      });
    },
  );
});

describe('groupTypedDigits', () => {
  it.each([
    ['2527000', '2,527,000'],
    ['400,000', '400,000'],
    ['400 000', '400 000'],
    ['4,00,000', '4,00,000'],
    ['12,5', '12,5'],
  ])('shows the keystrokes %j as %j', (keys, expectedText) => {
    const text = [...keys].reduce(
      (previous, key) => groupTypedDigits(previous, previous + key),
      '',
    );

    expect(text).toBe(expectedText);
  });

  it('groups again after a deletion', () => {
    expect(groupTypedDigits('252,700', '252,70')).toBe('25,270');
  });
});

describe('parseDecimalInput', () => {
  it.each([
    ['80.5', 80.5],
    ['80,5', 80.5],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1 200', 1200],
    ['0.125', 0.125],
    ['.5', 0.5],
    ['80.', 80],
    ['-5', -5],
    ['−5', -5],
    ['-0', 0],
  ])('reads %j as %d', (text, value) => {
    expect(parseDecimalInput(text)).toEqual({ value });
  });

  it.each(['1,200', '1.200'])('offers both readings of %j', (text) => {
    expect(parseDecimalInput(text)).toEqual({
      error: `${text} can be read two ways. Enter 1200 or 1.2.`,
    });
  });

  it.each(['abc', '1e2', '.', '-', '1.2.3', '8 0', '--5'])(
    'asks for a number for %j',
    (text) => {
      expect(parseDecimalInput(text)).toEqual({
        error: 'Enter a number, such as 80 or 80.5.',
      });
    },
  );

  it('reads back every value that a form prefills', () => {
    const values = fc.oneof(
      fc
        .double({ min: -20, max: 5_000, noNaN: true })
        .filter((value) => value !== 0),
      fc.integer({ min: -20_000, max: 999_999 }).map((value) => value / 1_000),
    );
    const property = fc.property(values, (value) => {
      expect(parseDecimalInput(formatDecimalInput(value))).toEqual({ value });
    });
    fc.assert(property, { numRuns: 2_000 });
  });
});
