import type { IconName } from '../../components/Icon';
import { APP_VERSION } from '../../data/appVersion';
import { CRITICAL_PCT, WATCH_PCT } from '../../domain/dieLife';
import type { DisplayState } from '../../theme/stateAppearance';

export interface HelpTopic {
  icon: IconName;
  title: string;
  /** A paragraph with a `state` is shown under that state's chip. */
  paragraphs: { text: string; state?: DisplayState }[];
}

export const CALCULATION_TOPICS: HelpTopic[] = [
  {
    icon: 'speedometer-outline',
    title: 'Strokes left',
    paragraphs: [
      {
        text: 'Not every stroke wears a die the same. Load, lubrication, hardness and heat make one combined factor: at ×2, each stroke uses two strokes of nominal life.',
      },
      {
        text: 'Each reading adds its strokes times that factor. The life that is left, divided by today’s factor, is the strokes left.',
      },
    ],
  },
  {
    icon: 'pulse-outline',
    title: 'Risk',
    paragraphs: [
      {
        state: 'critical',
        text: `${CRITICAL_PCT}% or more of the life is used, or the die runs out in this shift.`,
      },
      {
        state: 'watch',
        text: `${WATCH_PCT}% or more is used. Get the next die ready.`,
      },
      {
        state: 'healthy',
        text: `Less than ${WATCH_PCT}% is used, and the die lasts this shift.`,
      },
    ],
  },
  {
    icon: 'swap-horizontal-outline',
    title: 'Change window',
    paragraphs: [
      {
        text: 'From the last reading, Headroom counts on at the station’s stroke rate and utilisation. The shift in which the strokes run out is the window: this shift, next shift or later.',
      },
    ],
  },
  {
    icon: 'time-outline',
    title: 'Overdue readings',
    paragraphs: [
      {
        text: 'Read every counter once a shift. Strokes left only go down when you enter a reading, and after a shift without one it is overdue.',
      },
      {
        state: 'unverified',
        text: 'The die has gone unread for so long that it may be worn out. Read the counter before you trust it.',
      },
    ],
  },
];

export const PRIVACY_TOPICS: HelpTopic[] = [
  {
    icon: 'shield-checkmark-outline',
    title: 'Nothing is collected',
    paragraphs: [
      {
        text: 'Headroom has no accounts, uses no network and asks for no permissions. Records leave this device only in a backup that you export.',
      },
    ],
  },
  {
    icon: 'save-outline',
    title: 'This is the only copy',
    paragraphs: [
      {
        text: 'The records are not part of the device’s cloud backup, and removing the app removes them. Export a backup every week and keep it somewhere else.',
      },
      {
        text: 'A backup is not encrypted. It includes the names typed on changes and notes.',
      },
    ],
  },
  {
    icon: 'information-circle-outline',
    title: `Headroom ${APP_VERSION}`,
    paragraphs: [
      { text: 'Die life for cold heading lines.' },
      {
        text: 'Fonts: Bitter and IBM Plex Sans (SIL Open Font License). Icons: Ionicons (MIT License).',
      },
    ],
  },
];
