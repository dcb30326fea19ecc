import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DateTimePickerProps } from '../types/PlatformAdapters';

interface DialogState {
  mode: 'date' | 'time';
  value: Date;
}

/** Android has no combined dialog: 'datetime' asks for a date, then a time. */
export function AndroidDateTimePicker({
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const [dialog, setDialog] = useState<DialogState>({
    mode: mode === 'datetime' ? 'date' : 'time',
    value: initialValue,
  });

  // Effect events, because reopening the dialog would reset its selection.
  const handleCancel = useEffectEvent(() => onCancel());
  const handleSelection = useEffectEvent((value: Date) => {
    if (dialog.mode === 'date') {
      setDialog({ mode: 'time', value });
    } else {
      onConfirm(value);
    }
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...dialog,
      is24Hour: true,
      onValueChange: (_event, value) => handleSelection(value),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(dialog.mode);
    };
  }, [dialog]);

  return null;
}
