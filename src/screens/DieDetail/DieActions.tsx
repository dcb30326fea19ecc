import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { findReplacingChange } from '../../domain/dieLifecycle';
import type { Die } from '../../domain/records';
import { useAppStore } from '../../hooks/useAppStore';
import { createStyleHook } from '../../hooks/useAppTheme';
import { useDieDeletion } from '../../hooks/useDieDeletion';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { columnWidths } from '../../theme/tokens';

/** The footer of an active die. */
export function MainActions({ dieId }: { dieId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={useStyles().mainActions}>
      <ButtonRow>
        <ActionButton
          label="Record change"
          icon="swap-horizontal-outline"
          variant="outline"
          onPress={() => navigation.navigate('ChangeForm', { dieId })}
        />
        <ActionButton
          label="Add reading"
          icon="speedometer-outline"
          onPress={() =>
            navigation.navigate('ReadingEntry', { dieId, isSequence: false })
          }
        />
      </ButtonRow>
    </View>
  );
}

/** Retire, return to service and delete. */
export const LifecycleActions = observer(function LifecycleActions({
  die,
}: {
  die: Die;
}): ReactNode {
  const { dies, records, feedback } = useAppStore();
  const navigation = useNavigation();
  const runAction = useGuardedAction();
  const deleteDie = useDieDeletion();
  const isActive = die.status === 'active';
  const isReplaced = Boolean(
    findReplacingChange(records.history.listChanges(die.id)),
  );

  const retireDie = async (): Promise<void> => {
    const choice = await feedback.requestChoice({
      title: `Retire ${die.code}?`,
      message:
        'It leaves Pulse and stays in the Archive. Retiring records no change, so Insight will not count it. If a new die went in, record a change instead.',
      choices: [
        { label: 'Record change', value: 'change', variant: 'primary' },
        { label: 'Retire die', value: 'retire', variant: 'outline' },
      ],
    });
    if (choice === 'change') {
      navigation.navigate('ChangeForm', { dieId: die.id });
    } else if (choice === 'retire') {
      await dies.retireDie(die.id);
      feedback.showSuccess(`${die.code} retired`);
    }
  };

  const returnToService = async (): Promise<void> => {
    await dies.returnToService(die.id);
    feedback.showSuccess(`${die.code} is back in service`);
  };

  return (
    <ButtonRow>
      {isActive && (
        <ActionButton
          label="Retire"
          icon="archive-outline"
          variant="subtle"
          size="small"
          onPress={() => runAction(retireDie)}
        />
      )}
      {!isActive && !isReplaced && (
        <ActionButton
          label="Return to service"
          icon="refresh-outline"
          variant="subtle"
          size="small"
          onPress={() => runAction(returnToService)}
        />
      )}
      <ActionButton
        label="Delete"
        icon="trash-outline"
        variant="subtleDanger"
        size="small"
        onPress={() => deleteDie(die)}
      />
    </ButtonRow>
  );
});

const useStyles = createStyleHook(({ isWide, scale }) => ({
  mainActions: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    width: isWide ? columnWidths.footerActions * scale : '100%',
  },
}));
