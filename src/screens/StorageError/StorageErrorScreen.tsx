import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Column } from '../../components/Flex';
import { BottomInset, InsetView } from '../../components/layout/InsetView';
import { ScreenContent } from '../../components/layout/ScreenLayout';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { MessageView } from '../../components/MessageView';
import { UserFacingError } from '../../domain/UserFacingError';
import { useAppStore } from '../../hooks/useAppStore';
import { useBackupActions } from '../../hooks/useBackupActions';
import { useGuardedAction } from '../../hooks/useGuardedAction';

export function StorageErrorScreen(): ReactNode {
  const store = useAppStore();
  const { startImport, startErase } = useBackupActions();
  const runAction = useGuardedAction();

  const retryLoad = async (): Promise<void> => {
    await store.loadStartupData();
    if (store.records.status === 'failed') {
      throw new UserFacingError('The records are still not readable.');
    }
  };

  return (
    <InsetView background="background">
      <ScreenContent>
        <ScrollBody>
          <MessageView
            icon="alert-circle-outline"
            state="critical"
            title="Records not readable"
            message="Headroom could not read the records on this device, and has left them untouched. Restart the device and try again before you replace or erase them."
          >
            <Column gap="sm" style={styles.actions}>
              <ActionButton
                label="Try again"
                onPress={() => runAction(retryLoad)}
              />
              <ActionButton
                label="Import backup"
                variant="outline"
                onPress={startImport}
              />
              <ActionButton
                label="Erase all data"
                variant="subtleDanger"
                onPress={startErase}
              />
            </Column>
          </MessageView>
        </ScrollBody>
      </ScreenContent>
      <BottomInset />
    </InsetView>
  );
}

const styles = StyleSheet.create({ actions: { alignSelf: 'stretch' } });
