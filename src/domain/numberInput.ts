export type ParsedNumber = { value: number } | { error: string };

const GROUP_SEPARATORS = /[ ',.]/g;
// Digits alone, or groups with one separator throughout: 400,000 or 4,00,000.
const INTEGER_PATTERN =
  /^(?:\d+|[1-9]\d{0,2}([ ',.])(?:\d{3}\1)*\d{3}|[1-9]\d?([ ',.])(?:\d{2}\2)+\d{3})$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_PATTERN = /^(.*)([.,])(\d*)$/;

/** Maps keyboard variants of digits, spaces, apostrophes and minus to ASCII. */
function normaliseInput(text: string): string {
  return (
    text
      .replace(/[’‘´`]/g, "'")
      .normalize('NFKC')
      // Both Arabic-Indic digit blocks start at a multiple of 16.
      .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace('٫', '.')
      .replace(/[−–]/, '-')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** Parses a non-negative integer with optional group separators. */
export function parseIntegerInput(text: string): ParsedNumber {
  const input = normaliseInput(text);
  return INTEGER_PATTERN.test(input)
    ? { value: Number(input.replace(GROUP_SEPARATORS, '')) }
    : { error: 'Enter a whole number, using digits only.' };
}

function parseUnsignedDecimal(input: string): ParsedNumber {
  if (AMBIGUOUS_PATTERN.test(input)) {
    const integerText = input.replace(GROUP_SEPARATORS, '');
    const decimalText = formatDecimalInput(Number(input.replace(',', '.')));
    return {
      error: `${input} can be read two ways. Enter ${integerText} or ${decimalText}.`,
    };
  }
  if (INTEGER_PATTERN.test(input)) {
    return parseIntegerInput(input);
  }

  const [, whole = '', mark = '', fraction = ''] =
    DECIMAL_PATTERN.exec(input) ?? [];
  const isValid =
    whole === ''
      ? fraction !== ''
      : INTEGER_PATTERN.test(whole) && !whole.includes(mark);
  return isValid
    ? { value: Number(`${whole.replace(GROUP_SEPARATORS, '')}.${fraction}`) }
    : { error: 'Enter a number, such as 80 or 80.5.' };
}

/** Parses a signed number whose decimal mark is a point or a comma. */
export function parseDecimalInput(text: string): ParsedNumber {
  const input = normaliseInput(text);
  const parsed = parseUnsignedDecimal(input.replace(/^[-+] ?/, ''));
  return 'value' in parsed && input.startsWith('-')
    ? { value: 0 - parsed.value }
    : parsed;
}

/** Formats `value` so that parseDecimalInput returns the same number. */
export function formatDecimalInput(value: number): string {
  if (value < 0) {
    return `-${formatDecimalInput(-value)}`;
  }
  const [mantissa = '', exponent] = String(value).split('e-');
  if (exponent) {
    return `0.${'0'.repeat(Number(exponent) - 1)}${mantissa.replace('.', '')}`;
  }
  return AMBIGUOUS_PATTERN.test(mantissa) ? `${mantissa}0` : mantissa;
}

/**
 * Adds thousands separators after a keystroke that adds a digit or deletes a
 * character. Pasted text and the user's own separators stay as they are.
 */
export function groupTypedDigits(previousText: string, text: string): string {
  const groupDigits = (digits: string): string =>
    digits.replace(/,/g, '').replace(/\B(?=(\d{3})+$)/g, ',');
  const countCommas = (digits: string): number => digits.split(',').length - 1;

  const shouldGroup =
    /^[1-9][\d,]*$/.test(text) &&
    Math.abs(text.length - previousText.length) === 1 &&
    countCommas(text) <= countCommas(previousText) &&
    previousText === groupDigits(previousText);
  return shouldGroup ? groupDigits(text) : text;
}
