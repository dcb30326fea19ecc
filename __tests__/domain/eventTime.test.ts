import {
  getChangeLowerBound,
  getReadingLowerBound,
  resolveEventTime,
} from '../../src/domain/eventTime';
import {
  createChange,
  createDie,
  createReading,
  getTimestamp,
  NOW,
} from '../../test/factories';

const now = new Date(NOW);
const readings = [
  createReading({ counter: 248_100, takenAt: getTimestamp('09:20:30') }),
];

function resolveReadingTime(clockTime) {
  return resolveEventTime(
    new Date(getTimestamp(clockTime)),
    getReadingLowerBound(readings),
    now,
  );
}

it('defaults to the moment of saving', () => {
  expect(resolveEventTime(null, undefined, now)).toBe(
    '2027-01-12T11:00:00.000Z',
  );
});

it('refuses a future time', () => {
  expect(() => resolveReadingTime('12:01')).toThrow('That is in the future.');
});

it('names the latest reading when the time precedes it', () => {
  expect(() => resolveReadingTime('09:19')).toThrow(
    'That is before the latest reading of 248,100 (Today 09:20).',
  );
});

it('accepts the minute of the latest reading', () => {
  expect(resolveReadingTime('09:20')).toBe('2027-01-12T08:20:30.000Z');
});

it('points to the device clock when now precedes the latest reading', () => {
  const earlierNow = new Date(getTimestamp('08:00'));

  expect(() =>
    resolveEventTime(null, getReadingLowerBound(readings), earlierNow),
  ).toThrow('Check the device clock.');
});

it.each([
  ['the die’s installation', [], undefined],
  [
    'the latest reading of 248,100',
    readings,
    createChange({ changedAt: getTimestamp('08:00') }),
  ],
  [
    'the previous change',
    readings,
    createChange({ changedAt: getTimestamp('10:00') }),
  ],
])(
  'bounds a change by %s when that is the latest record',
  (description, dieReadings, change) => {
    expect(getChangeLowerBound(createDie(), dieReadings, change)).toMatchObject(
      { description },
    );
  },
);
