import { times } from 'lodash-es';
import type { LineRecords } from '../../src/domain/backupFormat';
import { calculateConsumedEq } from '../../src/domain/consumption';
import { buildActiveDie } from '../../src/domain/dieLifecycle';
import {
  type Change,
  type ChangeReason,
  DEFAULT_SETTINGS,
  type Die,
  type DieSetup,
  type FloorNote,
  type LineSettings,
  type Reading,
  type Station,
} from '../../src/domain/records';
import { calculateWearFactors } from '../../src/domain/wearFactors';
import { DAY_MIN, MINUTE_MS } from '../../src/utils/timeUnits';
import { createDieSetup } from '../../test/factories';

const SETTERS = ['J. Doe', 'R. Okafor', 'M. Varga', 'T. Lindqvist'];
const MAX_CODE_NUMBER = 9_999;
const READING_INTERVAL_MIN = 480;
// The Park–Miller generator, so that a seed always gives the same line.
const RANDOM_MULTIPLIER = 48_271;
const RANDOM_MODULUS = 2 ** 31 - 1;

/** One position on a station: its active die, and how its earlier dies lasted. */
export interface DiePosition {
  station: Station;
  codePrefix: string;
  codeNumber: number;
  setup?: Partial<DieSetup>;
  usedPct: number;
  readingAgeMin: number;
  meanLifePct?: number;
}

/** Generates consistent records backwards from `now`. */
export class LineGenerator implements LineRecords {
  settings: LineSettings = DEFAULT_SETTINGS;
  readonly stations: Station[] = [];
  readonly dies: Die[] = [];
  readonly readingsByDieId = new Map<string, Reading[]>();
  readonly changes: Change[] = [];
  readonly notes: FloorNote[] = [];
  private idCount = 0;

  constructor(
    private readonly now: Date,
    private randomState = 20_270_112,
  ) {}

  addStation(name: string, strokesPerMin = 100, utilisationPct = 80): Station {
    const createdAt = this.getTimestamp(4_000 * DAY_MIN);
    const station = {
      id: this.createId(),
      name,
      strokesPerMin,
      utilisationPct,
      createdAt,
    };
    this.stations.push(station);
    return station;
  }

  /** Adds the active die, which it returns, and `historyDays` of predecessors. */
  addPosition(position: DiePosition, historyDays = 0): Die {
    const { usedPct, readingAgeMin, meanLifePct = 95 } = position;
    const activeDie = this.createDie(position, usedPct, readingAgeMin);
    this.dies.push(activeDie);

    let successor = activeDie;
    let { codeNumber } = position;
    while (this.getAgeMin(successor) < historyDays * DAY_MIN) {
      codeNumber = codeNumber - 1 || MAX_CODE_NUMBER;
      const lifePct = meanLifePct * (0.75 + this.getRandom() / 2);
      const die = this.createDie(
        { ...position, codeNumber },
        lifePct,
        this.getAgeMin(successor),
      );
      this.dies.push({
        ...die,
        status: 'retired',
        retiredAt: successor.createdAt,
      });
      this.addChange(
        die,
        this.pickReason(lifePct),
        successor.createdAt,
        successor.id,
      );
      successor = die;
    }
    return activeDie;
  }

  addChange(
    die: Die,
    reason: ChangeReason,
    changedAt: string,
    newDieId: string | null = null,
  ): void {
    const readings = this.readingsByDieId.get(die.id) ?? [];
    const achievedEq = calculateConsumedEq(
      readings.filter(({ takenAt }) => takenAt <= changedAt),
    );
    this.changes.push({
      id: this.createId(),
      dieId: die.id,
      newDieId,
      reason,
      setter: this.pickItem(SETTERS),
      downtimeMin: Math.round(
        (reason === 'broken' ? 45 : 15) + this.getRandom() * 20,
      ),
      achievedEq,
      achievedPct: (achievedEq * 100) / die.nominalStrokes,
      changedAt,
    });
  }

  addNote(text: string, ageMin: number): void {
    const author = this.pickItem(SETTERS);
    this.notes.push({
      id: this.createId(),
      text,
      author,
      createdAt: this.getTimestamp(ageMin),
    });
  }

  getTimestamp(ageMin: number): string {
    return new Date(this.now.getTime() - ageMin * MINUTE_MS).toISOString();
  }

  /** Creates a die whose readings reach `usedPct` at `endAgeMin` before now. */
  private createDie(
    position: DiePosition,
    usedPct: number,
    endAgeMin: number,
  ): Die {
    const { station, codePrefix, codeNumber } = position;
    const code = `${codePrefix}-${String(codeNumber).padStart(4, '0')}`;
    const setup = createDieSetup({
      code,
      stationId: station.id,
      ...position.setup,
    });
    const wearFactor = calculateWearFactors(setup).combined;
    const strokes = (setup.nominalStrokes * usedPct) / 100 / wearFactor;
    const runningMin = Math.round(
      (strokes * 100) / station.strokesPerMin / station.utilisationPct,
    );
    const die = buildActiveDie(
      setup,
      this.createId(),
      this.getTimestamp(endAgeMin + runningMin),
    );

    const readingCount = Math.max(
      Math.sign(strokes),
      Math.round(runningMin / READING_INTERVAL_MIN),
    );
    const readings = times(readingCount, (index): Reading => {
      const fraction = (index + 1) / readingCount;
      const jitter =
        fraction < 1 ? (this.getRandom() - 0.5) / 3 / readingCount : 0;
      return {
        id: this.createId(),
        dieId: die.id,
        counter: Math.round(strokes * (fraction + jitter)),
        takenAt: this.getTimestamp(
          endAgeMin + Math.round(runningMin * (1 - fraction)),
        ),
        wearFactor,
        segmentStart: false,
      };
    });
    this.readingsByDieId.set(die.id, readings);
    return die;
  }

  private pickReason(lifePct: number): ChangeReason {
    return this.pickItem<ChangeReason>(
      lifePct < 75
        ? ['broken', 'crack', 'worn', 'worn', 'productChange']
        : ['worn', 'worn', 'worn', 'preventive'],
    );
  }

  private pickItem<Item>(items: Item[]): Item {
    return items[Math.floor(this.getRandom() * items.length)] as Item;
  }

  private getAgeMin(die: Die): number {
    return (this.now.getTime() - Date.parse(die.createdAt)) / MINUTE_MS;
  }

  private getRandom(): number {
    this.randomState = (this.randomState * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return this.randomState / RANDOM_MODULUS;
  }

  /** Returns an id of UUID length, so that document sizes are realistic. */
  private createId(): string {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  }
}
