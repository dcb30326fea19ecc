import { z } from 'zod';

const UTC_PATTERN = z.regexes.datetime({ precision: 3 });
const ISO_PATTERN = z.regexes.datetime({ offset: true });

function convertToUtc(text: string): string {
  // Other programs also write a space for "T", "10:20Z", "+0100" and "+01".
  const expandedText = text
    .replace(' ', 'T')
    .replace(/(T\d\d:\d\d)([Z+-])/, '$1:00$2')
    .replace(/(T.+[+-]\d\d)$/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  return ISO_PATTERN.test(expandedText)
    ? new Date(expandedText).toISOString()
    : text;
}

/**
 * Accepts an ISO 8601 time with any offset and outputs it as toISOString()
 * does, so that timestamps order correctly as strings.
 */
export const timestampSchema = z
  .string()
  .overwrite((text) => (UTC_PATTERN.test(text) ? text : convertToUtc(text)))
  .regex(UTC_PATTERN);
