import { z } from 'zod';
import { fieldSchemas } from '../fieldSchemas';

export const noteFormSchema = z.object({
  text: fieldSchemas.noteText,
  author: fieldSchemas.author,
});

export type NoteFields = z.output<typeof noteFormSchema>;
