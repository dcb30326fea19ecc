import { times } from 'lodash-es';
import { WIRE_MATERIALS } from '../../src/data/wireMaterials';
import type { LineRecords } from '../../src/domain/backupFormat';
import { DAY_MIN } from '../../src/utils/timeUnits';
import { LineGenerator } from './LineGenerator';

const STATION_NAMES = [
  'Cut-off',
  'Extrusion',
  'Upsetting',
  'Heading',
  'Trimming',
  'Fließpresse Süd',
];
const THREAD_SIZES = ['M6', 'M8', 'M10', 'M12'];
const NOTES_PER_DAY = 3;
// 95% of this lasts four days at 100 strokes a minute and 80% utilisation.
const NOMINAL_STROKES = 483_000;

/** 24 active dies, each read three times a day and replaced every four days. */
export function buildBusyLine(
  now: Date,
  historyDays: number,
  seed?: number,
): LineRecords {
  const line = new LineGenerator(now, seed);
  STATION_NAMES.forEach((name, stationIndex) => {
    const station = line.addStation(name);
    THREAD_SIZES.forEach((codePrefix, sizeIndex) => {
      const index = stationIndex * THREAD_SIZES.length + sizeIndex;
      const material = WIRE_MATERIALS[index % WIRE_MATERIALS.length]?.name;
      const position = {
        station,
        codePrefix,
        codeNumber: 1_500 * (stationIndex + 1),
        setup: { nominalStrokes: NOMINAL_STROKES, material },
        usedPct: 4 * (index + 1),
        readingAgeMin: 30 + index,
      };
      line.addPosition(position, historyDays);
    });
  });
  times(historyDays * NOTES_PER_DAY, (index) =>
    line.addNote(
      `Shift handover ${index}: all counters read, lube topped up.`,
      (index * DAY_MIN) / NOTES_PER_DAY,
    ),
  );
  return line;
}
