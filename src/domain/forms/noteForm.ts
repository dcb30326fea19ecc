import type { z } from 'zod';
import { noteSchema } from '../records';

export const noteFormSchema = noteSchema.pick({ text: true, author: true });

export type NoteFields = z.output<typeof noteFormSchema>;
