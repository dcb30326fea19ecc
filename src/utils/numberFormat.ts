// Shared instances: constructing a formatter is slow on Hermes for Android.
const integerFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 0,
});
const decimalFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 2,
});

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatDecimal(value: number): string {
  return decimalFormat.format(value);
}

/** Formats 1.495 as "×1.50", also when floating point makes it 1.4949…. */
export function formatFactor(factor: number, prefix = '×'): string {
  const hundredths = Math.round(Number((factor * 100).toPrecision(12)));
  return `${prefix}${(hundredths / 100).toFixed(2)}`;
}

/** Formats (2, 'die') as "2 dies". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats 1,500,000 as "1.5M" and 500,000 as "500k". */
export function formatCompact(value: number): string {
  if (value >= 1e6) {
    return `${formatDecimal(value / 1e6)}M`;
  }
  return value >= 1e3 ? `${formatDecimal(value / 1e3)}k` : formatInteger(value);
}
