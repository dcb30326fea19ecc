export const LIMITS = {
  activeDies: 500,
  stations: 100,
  shifts: 6,
  readingsPerDie: 4_000,
  codeLength: 20,
  nameLength: 60,
  idLength: 64,
  noteLength: 280,
  backupBytes: 128_000_000,
} as const;
