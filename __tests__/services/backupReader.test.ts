import { cloneDeep, mapValues, omit, set, times } from 'lodash-es';
import { parseBackup, readBackupText } from '../../src/services/backupReader';
import backupV1 from '../../test/fixtures/backup-v1.json';

const CLEAN_TEXT = JSON.stringify(backupV1);

function editBackup(path, value) {
  return JSON.stringify(set(cloneDeep(backupV1), path, value));
}

function mapObjects(mapObject) {
  return JSON.stringify(backupV1, (_key, value) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? mapObject(value)
      : value,
  );
}

function shiftTimestamps(suffix, offsetHours) {
  return CLEAN_TEXT.replace(/\d{4}-[\d-]+T[\d:.]+Z/g, (timestamp) => {
    const localTime = new Date(Date.parse(timestamp) + offsetHours * 3_600_000);
    return localTime.toISOString().slice(0, 16) + suffix;
  });
}

function repeatRecord(record, count, ...uniqueFields) {
  const suffixed = (index) =>
    mapValues(record, (value, key) =>
      uniqueFields.includes(key) ? `${value}${index}` : value,
    );
  return times(count, suffixed);
}

it.each([
  ['a byte-order mark', `\ufeff${CLEAN_TEXT}`],
  [
    'tabs and CRLF line ends',
    JSON.stringify(backupV1, null, '\t').replace(/\n/g, '\r\n'),
  ],
  [
    'reversed key order',
    mapObjects((object) =>
      Object.fromEntries(Object.entries(object).reverse()),
    ),
  ],
  ['unknown keys', mapObjects((object) => ({ ...object, comment: 'checked' }))],
  [
    'no calculated fields',
    mapObjects((object) =>
      omit(object, 'consumedEq', 'remaining', 'risk', 'window'),
    ),
  ],
  ['wrong calculated fields', editBackup('dies.0.risk', 'purple')],
  ['a space between date and time', CLEAN_TEXT.replace(/(\d)T(\d)/g, '$1 $2')],
  ['the offset +05:30', shiftTimestamps(':00+05:30', 5.5)],
  ['the offset -0800', shiftTimestamps(':00.000000-0800', -8)],
  ['the offset +01 and no seconds', shiftTimestamps('+01', 1)],
])('reads a file with %s like the clean one', async (_description, text) => {
  expect(await parseBackup(text)).toEqual(await parseBackup(CLEAN_TEXT));
});

it('orders readings by time, keeping file order for equal times', async () => {
  const [first, second] = backupV1.readings;
  const readings = [
    { ...second, id: 'later' },
    { ...first, id: 'z' },
    { ...first, id: 'a' },
  ];

  const { records } = await parseBackup(editBackup('readings', readings));

  expect(records.readingsByDieId.get('CO-1').map(({ id }) => id)).toEqual([
    'z',
    'a',
    'later',
  ]);
});

it.each([
  ['The file is empty.', ' \n'],
  ['not valid JSON', 'code;station'],
  ['may be damaged or cut short', CLEAN_TEXT.slice(0, 5_000)],
  ['not a Headroom backup', '[]'],
  ['a newer version of Headroom', editBackup('schemaVersion', 2)],
  ['The file has no notes.', editBackup('notes', undefined)],
  ['Die number 1 is not a record.', editBackup('dies.0', null)],
  [
    'Die number 2 has an invalid or out-of-range nominalStrokes: 999.',
    editBackup('dies.1.nominalStrokes', 999),
  ],
  ['out-of-range retiredAt: null', editBackup('dies.1.retiredAt', null)],
  ['out-of-range wearFactor: 0', editBackup('readings.0.wearFactor', 0)],
  [
    'out-of-range takenAt: "2027-02-30',
    editBackup('readings.0.takenAt', '2027-02-30T00:00:00Z'),
  ],
  [
    'out-of-range takenAt: "2027-01-07',
    editBackup('readings.0.takenAt', '2027-01-07T22:53:00'),
  ],
  ['out-of-range name', editBackup('stations.0.name', 'x'.repeat(61))],
  ['out-of-range material', editBackup('dies.0.material', 'x'.repeat(61))],
  ['out-of-range id', editBackup('notes.0.id', 'x'.repeat(65))],
  ['out-of-range text', editBackup('notes.0.text', 'x'.repeat(281))],
  ['duplicate station id', editBackup('stations.1.id', 'station-CO')],
  ['duplicate die id', editBackup('dies.1.id', 'CO-1')],
  ['duplicate reading id', editBackup('readings.20.id', 'CO-1-1')],
  ['duplicate change id', editBackup('changes.1.id', 'change-1')],
  ['duplicate note id', editBackup('notes.1', backupV1.notes[0])],
  [
    'duplicate station name: “CUT-OFF”',
    editBackup('stations.1.name', ' CUT-OFF '),
  ],
  ['duplicate active die code: “co-001”', editBackup('dies.4.code', 'co-001')],
  ['A die refers to station “x”', editBackup('dies.0.stationId', 'x')],
  ['A reading refers to die “x”', editBackup('readings.0.dieId', 'x')],
  ['A change refers to die “x”', editBackup('changes.0.dieId', 'x')],
  [
    'The counter of die CO-001 falls to 5 without a rollover.',
    editBackup('readings.1.counter', 5),
  ],
  [
    'The shift 06:00–14:01 overlaps 14:00–22:00.',
    editBackup('settings.shifts.0.lengthMin', 481),
  ],
  ['out-of-range settings.shifts: []', editBackup('settings.shifts', [])],
  [
    '101 stations',
    editBackup(
      'stations',
      repeatRecord(backupV1.stations[0], 101, 'id', 'name'),
    ),
  ],
  [
    '501 active dies',
    editBackup('dies', repeatRecord(backupV1.dies[0], 501, 'id', 'code')),
  ],
  [
    '4,001 readings for die CO-001',
    editBackup('readings', repeatRecord(backupV1.readings[0], 4_001, 'id')),
  ],
])('refuses a file with the cause: %s', async (expectedCause, text) => {
  await expect(parseBackup(text)).rejects.toThrow(expectedCause);
});

it.each([
  [
    'a newDieId whose die was deleted',
    editBackup('changes.0.newDieId', 'deleted'),
  ],
  [
    'a retired die with the code of an active one',
    editBackup('dies.1.code', 'CO-001'),
  ],
  ['a note without an author', editBackup('notes.0.author', undefined)],
])('accepts %s', async (_description, text) => {
  expect((await parseBackup(text)).counts).toEqual({
    stations: 6,
    dies: 12,
    readings: 84,
    changes: 8,
    notes: 1,
  });
});

describe('readBackupText', () => {
  it('refuses a file above 128 MB without reading it', async () => {
    const file = {
      sizeBytes: 128_000_001,
      readText: jest.fn(),
      release: jest.fn(),
    };

    await expect(readBackupText(file)).rejects.toThrow(
      'larger than the limit of 128 MB',
    );
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('releases a file that cannot be decoded', async () => {
    const file = {
      sizeBytes: 1,
      readText: () => Promise.reject(new URIError()),
      release: jest.fn(),
    };

    await expect(readBackupText(file)).rejects.toThrow(
      'could not be read as UTF-8',
    );
    expect(file.release).toHaveBeenCalled();
  });
});
