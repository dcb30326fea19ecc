import {
  formatRetirementReason,
  STATE_LABELS,
  WINDOW_LABELS,
} from '../../data/labels';
import { formatDieSummary, getDisplayState } from '../../data/lifeLabels';
import type { ArchiveEntry } from '../../domain/archiveEntries';
import type { DisplayState } from '../../theme/stateAppearance';
import { formatInteger } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/text';
import { formatDay } from '../../utils/timeFormat';

export interface EntryTexts {
  state: DisplayState;
  usedPct: number;
  description: string;
  figure: string;
  figureLabel: string;
  details: [string, string];
  accessibleName: string;
}

/** Returns what a row shows, in the same shape for active and retired dies. */
export function formatEntry(
  entry: ArchiveEntry,
  stationName: string | undefined,
  now: Date,
): EntryTexts {
  const description = joinDetails(stationName, entry.die.material);

  if (entry.state !== 'retired') {
    const { life } = entry.snapshot;
    return {
      state: getDisplayState(life),
      usedPct: life.usedPct,
      description,
      figure: formatInteger(life.remaining),
      figureLabel: 'left',
      details: [
        `${formatInteger(life.usedPct)}% used`,
        WINDOW_LABELS[life.window],
      ],
      accessibleName: formatDieSummary(entry.snapshot),
    };
  }

  const figure = `${formatInteger(entry.achievedPct)}%`;
  const reason = formatRetirementReason(entry.reason);
  const day = formatDay(entry.die.retiredAt, now);
  return {
    state: 'retired',
    usedPct: entry.achievedPct,
    description,
    figure,
    figureLabel: 'achieved',
    details: [reason, day],
    accessibleName: `${entry.die.code}, ${STATE_LABELS.retired}, ${figure} achieved, ${reason}, ${day}, ${stationName}`,
  };
}
