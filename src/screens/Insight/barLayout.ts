// Widths in multiples of the axis font size.
const CHARACTER_WIDTH = 0.5;
const AXIS_AND_PADDING_WIDTH = 6;
const MIN_GROUP_WIDTH = 1.5;
const MIN_BAR_AREA_WIDTH = 12;
const MAX_SIDE_LABEL_SHARE = 0.45;

interface BarLayout {
  /** Where the station names go. With 'key', the bars are numbered. */
  names: 'below' | 'beside' | 'key';
  /** How many stations fit side by side without scrolling. */
  visibleCount: number;
}

/** Counts a Chinese, Japanese or Korean character as two. */
function estimateNameWidth(name: string): number {
  return name.replace(/[\u2e80-\ud7af]/g, '..').length * CHARACTER_WIDTH;
}

/** Chooses the first layout in which no name has to be cut. */
export function chooseBarLayout(
  names: string[],
  cardWidth: number,
  fontSize: number,
): BarLayout {
  const totalWidth = cardWidth / fontSize;
  const plotWidth = totalWidth - AXIS_AND_PADDING_WIDTH;
  const nameWidth = Math.max(...names.map(estimateNameWidth));
  const visibleCount = Math.floor(plotWidth / MIN_GROUP_WIDTH);

  if (cardWidth === 0 || nameWidth <= plotWidth / names.length) {
    return { names: 'below', visibleCount };
  }
  const fitsBeside =
    nameWidth <= totalWidth * MAX_SIDE_LABEL_SHARE &&
    totalWidth - nameWidth >= MIN_BAR_AREA_WIDTH;
  return { names: fitsBeside ? 'beside' : 'key', visibleCount };
}
