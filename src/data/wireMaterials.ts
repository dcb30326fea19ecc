/** The lower limit of the HRC scale, which softer wire is recorded as. */
export const MIN_SCALE_HRC = 20;

export const WIRE_MATERIALS = [
  { name: '1008/1010 carbon steel', hardnessHRC: MIN_SCALE_HRC },
  { name: '1018/1022 carbon steel', hardnessHRC: MIN_SCALE_HRC },
  { name: '1035 carbon steel', hardnessHRC: MIN_SCALE_HRC },
  { name: '4037 alloy steel', hardnessHRC: MIN_SCALE_HRC },
  { name: '4140 alloy steel', hardnessHRC: MIN_SCALE_HRC },
  { name: '302HQ stainless', hardnessHRC: MIN_SCALE_HRC },
  { name: '304 stainless', hardnessHRC: MIN_SCALE_HRC },
  { name: '304 quarter-hard', hardnessHRC: 25 },
  { name: '316 stainless', hardnessHRC: MIN_SCALE_HRC },
  { name: '410 stainless', hardnessHRC: MIN_SCALE_HRC },
  { name: '430 stainless', hardnessHRC: MIN_SCALE_HRC },
  { name: 'A286 aged', hardnessHRC: 30 },
  { name: 'Ti-6Al-4V', hardnessHRC: 36 },
  { name: 'Brass', hardnessHRC: MIN_SCALE_HRC },
  { name: 'Aluminium', hardnessHRC: MIN_SCALE_HRC },
];
