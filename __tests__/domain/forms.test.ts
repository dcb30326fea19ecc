import {
  createChangeFormSchema,
  getChangeFormValues,
} from '../../src/domain/forms/changeForm';
import {
  createDieFormSchema,
  getDieFormValues,
} from '../../src/domain/forms/dieForm';
import { counterInputSchema } from '../../src/domain/forms/readingForm';
import { shiftPatternFormSchema } from '../../src/domain/forms/shiftForm';
import { createStationFormSchema } from '../../src/domain/forms/stationForm';
import { createDie, createStation } from '../../test/factories';

function listMessages(schema, values) {
  return (
    schema.safeParse(values).error?.issues.map(({ message }) => message) ?? []
  );
}

describe('die form', () => {
  const schema = createDieFormSchema([createDie({ code: 'B2' })]);
  const validValues = getDieFormValues(createDie());

  it.each([
    ['code', ' ', 'Code is required.'],
    ['code', 'X'.repeat(21), 'Use at most 20 characters.'],
    ['code', ' b2 ', 'An active die already has the code b2.'],
    ['stationId', '', 'Station is required.'],
    ['material', 'X'.repeat(61), 'Use at most 60 characters.'],
    ['nominalStrokes', '999', 'Enter 1,000 to 50,000,000 strokes.'],
    ['nominalStrokes', '50,000,001', 'Enter 1,000 to 50,000,000 strokes.'],
    ['tonnage', '0', 'Enter more than 0 and at most 5,000 t.'],
    ['ratedTonnage', '5000.1', 'Enter more than 0 and at most 5,000 t.'],
    ['wireHardnessHRC', '19.9', 'Enter 20 to 70 HRC.'],
    ['dieHardnessHRC', '71', 'Enter 20 to 70 HRC.'],
    ['temperatureC', '-21', 'Enter −20 to 300 °C.'],
    ['temperatureC', '', 'Temperature is required.'],
  ])('refuses %s %j', (field, text, expectedMessage) => {
    expect(listMessages(schema, { ...validValues, [field]: text })).toEqual([
      expectedMessage,
    ]);
  });

  it('accepts the limits themselves', () => {
    const limits = {
      nominalStrokes: '50 000 000',
      tonnage: '5000',
      dieHardnessHRC: '70',
      temperatureC: '−20',
    };

    expect(listMessages(schema, { ...validValues, ...limits })).toEqual([]);
  });
});

describe('change form', () => {
  const schema = createChangeFormSchema([]);
  const emptyValues = getChangeFormValues(createDie(), []);
  const validValues = {
    ...emptyValues,
    reason: 'worn',
    setter: 'J. Doe',
    downtimeMin: '0',
  };

  it('reports errors of the change and of the new die together', () => {
    expect(listMessages(schema, { ...emptyValues, code: '' })).toEqual([
      'Reason is required.',
      'Setter is required.',
      'Downtime is required.',
      'Code is required.',
    ]);
  });

  it('refuses a downtime above one day', () => {
    expect(
      listMessages(schema, { ...validValues, downtimeMin: '1441' }),
    ).toEqual(['Enter 0 to 1,440 minutes.']);
  });

  it('ignores the new die’s fields for a refit', () => {
    expect(
      schema.parse({ ...validValues, isNewDie: false, code: '' }).newDie,
    ).toBeNull();
  });
});

it('refuses a counter above ten digits', () => {
  expect(listMessages(counterInputSchema, '10000000000')).toEqual([
    'Enter 0 to 9,999,999,999.',
  ]);
});

it.each([
  ['name', ' HEADING ', 'There is already a station named HEADING.'],
  ['strokesPerMin', '2001', 'Enter 1 to 2,000 strokes per minute.'],
  ['utilisationPct', '0.8', 'Enter 1 to 100%.'],
])('refuses the station %s %j', (field, text, expectedMessage) => {
  const values = {
    name: 'Trimming',
    strokesPerMin: '100',
    utilisationPct: '80',
    [field]: text,
  };

  expect(
    listMessages(createStationFormSchema([createStation()]), values),
  ).toEqual([expectedMessage]);
});

describe('shift pattern form', () => {
  it.each([
    ['0', '0'],
    ['24', '1'],
  ])('refuses a length of %s h %s min', (hours, minutes) => {
    const shifts = [{ start: '06:00', hours, minutes }];

    expect(listMessages(shiftPatternFormSchema, { shifts })).toEqual([
      'A shift lasts from 1 minute to 24 hours.',
    ]);
  });

  it('names both shifts of an overlap across midnight', () => {
    const shifts = [
      { start: '06:00', hours: '8', minutes: '' },
      { start: '22:00', hours: '8', minutes: '1' },
    ];

    expect(listMessages(shiftPatternFormSchema, { shifts })).toEqual([
      '06:00–14:00 overlaps 22:00–06:01.',
      '22:00–06:01 overlaps 06:00–14:00.',
    ]);
  });
});
