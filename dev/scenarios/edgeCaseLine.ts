import { times } from 'lodash-es';
import type { LineRecords } from '../../src/domain/backupFormat';
import { formatClockTime } from '../../src/utils/timeFormat';
import { DAY_MIN } from '../../src/utils/timeUnits';
import { type DiePosition, LineGenerator } from './LineGenerator';

const STATION_COUNT = 12;

const SPECIAL_POSITIONS: Partial<DiePosition>[] = [
  { codePrefix: 'PAST', usedPct: 114 },
  { codePrefix: 'UNREAD', usedPct: 62, readingAgeMin: 9 * DAY_MIN },
  { codePrefix: 'CLOCK', readingAgeMin: -DAY_MIN },
  {
    codePrefix: 'OVERLOAD',
    setup: { tonnage: 150, lubeGrade: 1, temperatureC: 200 },
    usedPct: 12,
  },
];

const UNREAD_NEW_POSITION = {
  codePrefix: 'M12X1.75-FLANGE',
  setup: { nominalStrokes: 50_000_000, tonnage: 50 },
  usedPct: 0,
};

export function buildEdgeCaseLine(now: Date): LineRecords {
  const line = new LineGenerator(now);
  // The only shift starts in two hours, so the line is between shifts.
  const start = formatClockTime(line.getTimestamp(-120));
  line.settings = { ...line.settings, shifts: [{ start, lengthMin: 480 }] };

  times(STATION_COUNT, (index) => {
    const position = {
      station: line.addStation(
        `Fließpresse Süd ${index + 1}, second blow and backward extrusion`,
      ),
      codePrefix: `S${index + 1}`,
      codeNumber: 500,
      usedPct: 5 * index,
      readingAgeMin: 45,
      meanLifePct: 105 - 4 * index,
      ...SPECIAL_POSITIONS[index],
    };
    line.addPosition(position, 30);
    if (index === 0) {
      line.addPosition({ ...position, ...UNREAD_NEW_POSITION });
    }
  });
  return line;
}
