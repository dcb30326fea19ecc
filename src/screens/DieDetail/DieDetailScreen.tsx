import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Column, Row } from '../../components/Flex';
import { StackLayout } from '../../components/layout/ScreenLayout';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useAppStore } from '../../hooks/useAppStore';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { ScreenProps } from '../../navigation/routes';
import { ChangesCard } from './ChangesCard';
import { LifecycleActions, MainActions } from './DieActions';
import { FactorCard } from './FactorCard';
import { ActiveLifeCard, RetiredLifeCard } from './LifeCard';
import { ReadingCards } from './ReadingCards';
import { SetupCard } from './SetupCard';

export const DieDetailScreen = observer(function DieDetailScreen({
  route,
  navigation,
}: ScreenProps<'DieDetail'>): ReactNode {
  const { dieId } = route.params;
  const { dies, life, records } = useAppStore();
  const { isWide } = useAppTheme();
  const isFocused = useIsFocused();
  const die = dies.findDie(dieId);

  // The die was deleted here, or on a screen that was opened from here.
  useEffect(() => {
    if (!die && isFocused) {
      navigation.goBack();
    }
  }, [die, isFocused, navigation]);
  if (!die) {
    return null;
  }

  const retiredDie = records.history.findRetiredDie(dieId);
  const summary = (
    <>
      {retiredDie ? (
        <RetiredLifeCard die={retiredDie} />
      ) : (
        <ActiveLifeCard snapshot={life.getSnapshot(dieId)} />
      )}
      <FactorCard die={die} />
    </>
  );
  const history = (
    <>
      <ReadingCards die={die} />
      <ChangesCard die={die} />
    </>
  );
  const setup = (
    <>
      <SetupCard die={die} />
      <LifecycleActions die={die} />
    </>
  );

  return (
    <StackLayout
      title={die.code}
      width="full"
      action={
        !retiredDie && (
          <ActionButton
            label="Edit"
            icon="create-outline"
            variant="subtle"
            size="small"
            onPress={() => navigation.navigate('DieForm', { dieId })}
          />
        )
      }
      footer={!retiredDie && <MainActions dieId={dieId} />}
    >
      <ScrollBody width="full">
        {isWide ? (
          <Row gap="lg" align="flex-start">
            <Column fill gap="md">
              {summary}
              {setup}
            </Column>
            <Column fill gap="md">
              {history}
            </Column>
          </Row>
        ) : (
          <>
            {summary}
            {history}
            {setup}
          </>
        )}
      </ScrollBody>
    </StackLayout>
  );
});
