import { zodResolver } from '@hookform/resolvers/zod';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/form/FieldRow';
import { NameSuggestions } from '../../components/form/NameSuggestions';
import { TextField } from '../../components/form/TextField';
import { Typography } from '../../components/Typography';
import { noteFormSchema } from '../../domain/forms/noteForm';
import { LIMITS } from '../../domain/limits';
import { useAppStore } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { sizes, spacing } from '../../theme/tokens';
import { countCharacters } from '../../utils/text';

export const NoteComposer = observer(function NoteComposer(): ReactNode {
  const { notes, feedback } = useAppStore();
  const form = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { text: '', author: '' },
  });
  const characterCount = countCharacters(form.watch('text').trim());
  useDiscardGuard(characterCount > 0);

  const submitNote = useFormSubmit(form, async (fields) => {
    await notes.addNote(fields);
    form.reset(undefined, { keepFieldsRef: true });
    Keyboard.dismiss();
    feedback.showSuccess('Note saved');
  });

  return (
    <Card>
      <TextField
        form={form}
        name="text"
        label="Note"
        isLabelHidden
        placeholder="What should the next shift know?"
        multiline
        autoCorrect
        returnKeyType="default"
      />
      <Typography
        variant="caption"
        align="right"
        color={
          characterCount > LIMITS.noteLength ? 'criticalText' : 'textSecondary'
        }
        style={styles.counter}
      >
        {characterCount} / {LIMITS.noteLength}
      </Typography>
      <FieldRow>
        <TextField
          form={form}
          name="author"
          label="Your name"
          isLabelHidden
          placeholder="Your name"
          icon="person-outline"
          autoCapitalize="words"
        />
        <ActionButton
          label="Save note"
          onPress={submitNote}
          style={styles.saveButton}
        />
      </FieldRow>
      <NameSuggestions
        form={form}
        name="author"
        suggestions={notes.recentAuthors}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  counter: { marginVertical: -spacing.xs },
  saveButton: { minHeight: sizes.field },
});
