export interface WireMaterial {
  name: string;
  /** Absent when the wire is softer than the lower limit of the HRC scale. */
  typicalHardnessHRC?: number;
}

export const MIN_SCALE_HRC = 20;

export const WIRE_MATERIALS: readonly WireMaterial[] = [
  { name: '1008/1010 carbon steel' },
  { name: '1018/1022 carbon steel' },
  { name: '1035 carbon steel' },
  { name: '4037 alloy steel' },
  { name: '4140 alloy steel' },
  { name: '302HQ stainless' },
  { name: '304 stainless' },
  { name: '304 quarter-hard', typicalHardnessHRC: 25 },
  { name: '316 stainless' },
  { name: '410 stainless' },
  { name: '430 stainless' },
  { name: 'A286 aged', typicalHardnessHRC: 30 },
  { name: 'Ti-6Al-4V', typicalHardnessHRC: 36 },
  { name: 'Brass' },
  { name: 'Aluminium' },
];
