import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Card, ListCard } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { HistoryNotice } from '../../components/LoadNotice';
import { SecondaryText } from '../../components/Typography';
import { findReplacingChange } from '../../domain/dieLifecycle';
import type { Die } from '../../domain/records';
import { useAppStore } from '../../hooks/useAppStore';
import type { StackNavigation } from '../../navigation/routes';
import { ChangeRow, UndoChangeButton } from './ChangeRow';

/** The die's changes, newest first, between its successor and its predecessor. */
export const ChangesCard = observer(function ChangesCard({
  die,
}: {
  die: Die;
}): ReactNode {
  const { records, dies } = useAppStore();
  const navigation = useNavigation<StackNavigation>();
  const changes = records.history.listChanges(die.id);
  const latestChange = changes.at(-1);

  const renderDieLink = (
    relation: string,

    dieId: string | null | undefined,
  ): ReactNode => {
    const linkedDie = dieId ? dies.findDie(dieId) : undefined;
    return (
      linkedDie && (
        <LinkRow
          label={`${relation} ${linkedDie.code}`}
          icon="link-outline"
          onPress={() => navigation.push('DieDetail', { dieId: linkedDie.id })}
        />
      )
    );
  };
  const successorLink = renderDieLink(
    'Replaced by',

    findReplacingChange(changes)?.newDieId,
  );
  const predecessorLink = renderDieLink(
    'Replaced',

    records.history.findInstallingChange(die.id)?.dieId,
  );

  if (!latestChange && !predecessorLink) {
    return (
      <Card title="Changes">
        <HistoryNotice subject="changes" />
        {records.historyStatus === 'ready' && (
          <SecondaryText>
            No change has been recorded for this die.
          </SecondaryText>
        )}
      </Card>
    );
  }
  return (
    <ListCard
      title="Changes"
      action={
        latestChange && <UndoChangeButton die={die} change={latestChange} />
      }
    >
      {successorLink}
      {changes
        .map((change) => <ChangeRow key={change.id} change={change} />)
        .reverse()}
      {predecessorLink}
    </ListCard>
  );
});
