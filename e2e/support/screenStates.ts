// Every state of every screen, for the screenshots and the accessibility scan.
import type { ScenarioName } from '../../dev/scenarios/ScenarioName';
import type { PreviewPage } from './PreviewPage';

/** The name of a control to press, or another interaction. */
type Step = string | RegExp | ((app: PreviewPage) => Promise<unknown>);
type ScreenState = [scenario: ScenarioName, ...steps: Step[]];

const fillFields =
  (textByLabel: Record<string, string>): Step =>
  (app) =>
    app.fillFields(textByLabel);
const scrollToText =
  (text: string | RegExp): Step =>
  (app) =>
    app.getText(text).scrollIntoViewIfNeeded();
const importFile =
  (path: string): Step =>
  (app) =>
    app.importFile(path);
const swipeFirstRow: Step = (app) =>
  app.swipeLeft(app.page.getByTestId('archive-row').first());

const SEARCH = 'Search code, station or material';
const BACKUP_PATH = 'test/fixtures/backup-v1.json';
const READING_BUTTON = 'Reading for EX-1310';

export const SCREEN_STATES: Record<string, ScreenState> = {
  'start-splash': ['splash'],
  'start-unreadable': ['unreadable', scrollToText('Records not readable')],
  'start-render-error': ['render-error', scrollToText('Something went wrong')],

  'pulse-empty': ['empty'],
  'pulse-healthy': ['healthy'],
  'pulse-watch': ['watch'],
  'pulse-danger': ['demo'],
  'pulse-edge-cases': ['edge-cases'],
  'pulse-long-code': ['edge-cases', scrollToText('100,000,000')],

  'detail-critical': ['demo', /^HD-2041,/],
  'detail-watch': ['demo', /^EX-1310,/],
  'detail-healthy': ['demo', /^CO-0119,/],
  'detail-chart': ['demo', /^HD-2041,/, scrollToText('Readings')],
  'detail-end': ['demo', /^HD-2041,/, scrollToText('Retire')],
  'detail-overdue': ['edge-cases', /^UNREAD-0500,/],
  'detail-overload': ['edge-cases', /^OVERLOAD-0500,/],
  'detail-no-history': ['edge-cases', /^M12X1.75-FLANGE-0500,/],
  'detail-all-readings': ['healthy', /^HD-0207,/, /^All \d+ readings/],
  'detail-retired': ['demo', /^HD-2041,/, 'Replaced HD-2040'],
  'detail-retire': ['demo', /^HD-2041,/, 'Retire'],
  'detail-delete': ['demo', /^HD-2041,/, 'Delete', scrollToText('Delete die')],

  'reading-first': ['edge-cases', /^Reading for M12/],
  'reading-preview': [
    'demo',
    READING_BUTTON,
    fillFields({ Counter: '286,400' }),
  ],
  'reading-implausible': [
    'demo',
    READING_BUTTON,
    fillFields({ Counter: '2864000' }),
  ],
  'reading-invalid': [
    'demo',
    READING_BUTTON,
    fillFields({ Counter: '12.5' }),
    'Save reading',
  ],
  'reading-time-picker': ['demo', READING_BUTTON, /^Time,/],
  'reading-rollover': [
    'demo',
    READING_BUTTON,
    fillFields({ Counter: '900' }),
    'Save reading',
  ],
  'reading-rollover-count': [
    'demo',
    'Reading for UP-0452',
    fillFields({ Counter: '999000' }),
    /^Time,/,
    fillFields({ 'Date and time': '2027-01-12T06:00' }),
    'Done',
    'Save reading',
    'Reading for UP-0452',
    fillFields({ Counter: '14000' }),
    'Save reading',
  ],
  'reading-failed-write': [
    'failing-writes',
    READING_BUTTON,
    fillFields({ Counter: '286400' }),
    'Save reading',
  ],

  'die-form-new': ['demo', 'Archive', 'Add die'],
  'die-form-edit': ['demo', /^HD-2041,/, 'Edit'],
  'die-form-no-station': ['empty', 'Add a die', /^Station,/],
  'die-form-station-picker': ['demo', 'Archive', 'Add die', /^Station,/],
  'die-form-material-picker': ['empty', 'Add a die', /^Wire material,/],
  'die-form-errors': [
    'empty',
    'Add a die',
    fillFields({ 'Nominal strokes': '500', 'Working tonnage': '1,200' }),
    'Save die',
  ],
  'die-form-overload': [
    'demo',
    /^CO-0119,/,
    'Edit',
    fillFields({ 'Working tonnage': '130' }),
    scrollToText('Overload'),
  ],

  'archive-empty': ['empty', 'Archive'],
  'archive-all': ['demo', 'Archive', scrollToText(/\d retired$/)],
  'archive-loading': ['history-loading', 'Archive'],
  'archive-loading-retired': ['history-loading', 'Archive', /^Retired,/],
  'archive-unreadable': ['history-unreadable', 'Archive'],
  'archive-healthy': ['edge-cases', 'Archive', /^Healthy,/],
  'archive-watch-critical': ['demo', 'Archive', /^Watch,/, /^Critical,/],
  'archive-retired': ['demo', 'Archive', /^Retired, \d/],
  'archive-no-critical': ['healthy', 'Archive', /^Critical,/],
  'archive-no-match': [
    'demo',
    'Archive',
    /^Watch,/,
    fillFields({ [SEARCH]: 'hd 203' }),
    scrollToText(/^Show all/),
  ],
  'archive-sort': ['demo', 'Archive', /^Risk first/],
  'archive-swiped': ['demo', 'Archive', /^Retired, \d/, swipeFirstRow],
  'archive-delete': [
    'demo',
    'Archive',
    /^Retired, \d/,
    swipeFirstRow,
    /^Delete /,
  ],

  'change-new-die': [
    'demo',
    /^HD-2041,/,
    'Record change',
    'Worn',
    'J. Doe',
    fillFields({ Downtime: '25' }),
  ],
  'change-setup': [
    'demo',
    /^HD-2041,/,
    'Record change',
    'Review',
    scrollToText('Nominal strokes'),
  ],
  'change-refit': ['demo', /^HD-2041,/, 'Record change', 'New die installed'],
  'change-errors': ['demo', /^HD-2041,/, 'Record change', 'Save change'],

  'insight-empty': ['empty', 'Insight'],
  'insight-demo': ['demo', 'Insight', scrollToText('Average life')],
  'insight-table': ['demo', 'Insight', scrollToText(/^Average life counts/)],
  'insight-empty-period': ['healthy', 'Insight'],
  'insight-one-station': ['healthy', 'Insight', '365 days'],
  'insight-six-stations': ['busy', 'Insight'],
  'insight-long-names': ['edge-cases', 'Insight'],
  'insight-long-names-table': [
    'edge-cases',
    'Insight',
    scrollToText('Stations side by side'),
  ],
  'insight-refits-only': ['watch', 'Insight'],

  'notes-empty': ['empty', 'Notes'],
  'notes-list': ['demo', /^Notes/],
  'notes-at-limit': [
    'empty',
    'Notes',
    fillFields({
      Note: 'Lube pump B is noisy again.'.padEnd(280, ' Check it.'),
    }),
  ],
  'notes-delete': ['demo', /^Notes/, /^Delete note,/],

  settings: ['demo', 'Settings'],
  'settings-no-stations': ['empty', 'Settings', /^Stations/],
  'settings-stations': ['demo', 'Settings', /^Stations/],
  'settings-station-form': ['demo', 'Settings', /^Stations/, /^Heading/],
  'settings-station-in-use': [
    'demo',
    'Settings',
    /^Stations/,
    /^Heading/,
    'Delete',
    scrollToText('OK'),
  ],
  'settings-shifts': ['empty', 'Settings', /^Shift pattern/],
  'settings-shift-errors': [
    'empty',
    'Settings',
    /^Shift pattern/,
    fillFields({ Length: '9' }),
    'Save shifts',
  ],
  'settings-defaults': ['demo', 'Settings', /^Default rate/],
  'settings-apply-defaults': [
    'demo',
    'Settings',
    /^Default rate/,
    'Save defaults',
  ],
  'settings-export-progress': ['slow-storage', 'Settings', /^Export backup/],
  'settings-import-confirmation': [
    'demo',
    'Settings',
    importFile(BACKUP_PATH),
    scrollToText('Restore this backup?'),
  ],
  'settings-import-progress': [
    'slow-storage',
    'Settings',
    importFile(BACKUP_PATH),
    'Replace all data',
  ],
  'settings-import-unreadable': [
    'demo',
    'Settings',
    importFile('index.js'),
    scrollToText('Backup not readable'),
  ],
  'settings-erase': [
    'demo',
    'Settings',
    'Erase all data',
    scrollToText('Erase all data?'),
  ],
  'settings-help': ['empty', 'Settings', 'How Headroom calculates'],
  'settings-privacy': ['empty', 'Settings', /^Privacy and version/],
};

export async function runSteps(app: PreviewPage, steps: Step[]): Promise<void> {
  for (const step of steps) {
    await (typeof step === 'function' ? step(app) : app.pressControls(step));
  }
}
