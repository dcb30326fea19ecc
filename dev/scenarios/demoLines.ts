import type { LineRecords } from '../../src/domain/backupFormat';
import { DAY_MIN } from '../../src/utils/timeUnits';
import { type DiePosition, LineGenerator } from './LineGenerator';

const NOTES: [text: string, ageMin: number][] = [
  ['Lube pump B noisy', 0],
  ['Spare for HD-2041 is on the tool cart, already gauged.', 95],
  ['New coil of 4140 runs harder than the last. Keep an eye on Trimming.', 760],
  ['Burr on the heads, cleared by resetting the knock-out pin.', 1_900],
];

/** The Watch dies last longer than a shift, so every risk shows at any hour. */
export function buildDemoLine(now: Date, historyDays: number): LineRecords {
  const line = new LineGenerator(now);
  const heading = {
    station: line.addStation('Heading'),
    codePrefix: 'HD',
    meanLifePct: 93,
  };
  const extrusion = {
    station: line.addStation('Extrusion', 100, 70),
    codePrefix: 'EX',
    meanLifePct: 88,
  };

  const positions: DiePosition[] = [
    {
      ...heading,
      codeNumber: 2041,
      setup: {
        material: 'A286',
        tonnage: 80,
        lubeGrade: 1,
        dieHardnessHRC: 61,
        wireHardnessHRC: 22,
        temperatureC: 80,
      },
      usedPct: 97.7,
      readingAgeMin: 25,
    },
    {
      station: line.addStation('Trimming', 90),
      codePrefix: 'TR',
      codeNumber: 877,
      setup: { material: '4140', nominalStrokes: 450_000, temperatureC: 68 },
      usedPct: 91.3,
      readingAgeMin: 40,
      meanLifePct: 66,
    },
    {
      ...extrusion,
      codeNumber: 1310,
      setup: {
        material: '302HQ',
        nominalStrokes: 400_000,
        tonnage: 96,
        lubeGrade: 2,
      },
      usedPct: 84.4,
      readingAgeMin: 65,
    },
    {
      station: line.addStation('Upsetting'),
      codePrefix: 'UP',
      codeNumber: 452,
      setup: { nominalStrokes: 800_000 },
      usedPct: 73.175,
      readingAgeMin: 560,
      meanLifePct: 97,
    },
    {
      station: line.addStation('Cut-off', 120),
      codePrefix: 'CO',
      codeNumber: 119,
      setup: { tonnage: 80 },
      usedPct: 51.2,
      readingAgeMin: 80,
      meanLifePct: 102,
    },
    {
      ...heading,
      codeNumber: 3058,
      setup: {
        material: '1035',
        nominalStrokes: 700_000,
        tonnage: 90,
        lubeGrade: 4,
      },
      usedPct: 28,
      readingAgeMin: 125,
    },
    {
      ...extrusion,
      codeNumber: 1624,
      setup: {
        material: 'Brass',
        nominalStrokes: 800_000,
        tonnage: 82,
        lubeGrade: 5,
      },
      usedPct: 9,
      readingAgeMin: 140,
    },
  ];
  positions.forEach((position, index) => {
    const die = line.addPosition(position, historyDays);
    if (index === 0) {
      line.addChange(die, 'productChange', line.getTimestamp(2 * DAY_MIN));
    }
  });
  NOTES.forEach(([text, ageMin]) => line.addNote(text, ageMin));
  return line;
}

export function buildHealthyLine(now: Date): LineRecords {
  const line = new LineGenerator(now);
  // Slow enough that the latest change is more than 30 days old.
  const position = {
    station: line.addStation('Heading', 5, 60),
    codePrefix: 'HD',
    readingAgeMin: 30,
  };
  line.addPosition({ ...position, codeNumber: 114, usedPct: 34 }, 365);
  line.addPosition({ ...position, codeNumber: 207, usedPct: 58 }, 365);
  return line;
}

export function buildWatchLine(now: Date): LineRecords {
  const line = new LineGenerator(now);
  const position = { station: line.addStation('Heading'), codePrefix: 'HD' };
  const die = line.addPosition({
    ...position,
    codeNumber: 114,
    usedPct: 78,
    readingAgeMin: 30,
  });
  line.addPosition({
    ...position,
    codeNumber: 207,
    usedPct: 22,
    readingAgeMin: 600,
  });
  line.addChange(die, 'productChange', line.getTimestamp(DAY_MIN));
  return line;
}
