import { z } from 'zod';
import { timestampSchema } from './timestampSchema';

/** Preferences belong to the device and are not part of a backup. */
export const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  textSize: z.enum(['standard', 'large', 'largest']),
  lastExportAt: timestampSchema.nullable(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  textSize: 'standard',
  lastExportAt: null,
};
