const fontFamilies = {
  heading: 'Bitter-Bold',
  semiBold: 'IBMPlexSans-SemiBold',
  regular: 'IBMPlexSans-Regular',
};

export interface TextPreset {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

const { heading, semiBold, regular } = fontFamilies;

export const textPresets = {
  title: { fontFamily: heading, fontSize: 30, lineHeight: 36 },
  subtitle: { fontFamily: heading, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: heading, fontSize: 18, lineHeight: 24 },
  display: { fontFamily: semiBold, fontSize: 48, lineHeight: 52 },
  counter: { fontFamily: semiBold, fontSize: 34, lineHeight: 44 },
  metricValue: { fontFamily: semiBold, fontSize: 24, lineHeight: 28 },
  dieCode: { fontFamily: semiBold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodySmall: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextPreset>;

export type TextVariant = keyof typeof textPresets;
