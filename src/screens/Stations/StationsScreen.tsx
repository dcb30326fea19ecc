import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ListCard } from '../../components/Card';
import { StackLayout } from '../../components/layout/ScreenLayout';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { LinkRow } from '../../components/LinkRow';
import { MessageView } from '../../components/MessageView';
import { formatRate } from '../../data/labels';
import { useAppStore } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { formatCount } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/text';

export const StationsScreen = observer(function StationsScreen({
  navigation,
}: ScreenProps<'Stations'>): ReactNode {
  const { stations, records } = useAppStore();
  const rows = stations.sortedStations.map((station) => (
    <LinkRow
      key={station.id}
      label={station.name}
      description={joinDetails(
        formatRate(station),
        records.historyStatus === 'ready' &&
          formatCount(stations.countDies(station.id), 'die'),
      )}
      onPress={() =>
        navigation.navigate('StationForm', { stationId: station.id })
      }
    />
  ));

  return (
    <StackLayout
      title="Stations"
      footer={
        <ActionButton
          label="Add station"
          icon="add"
          onPress={() => navigation.navigate('StationForm', {})}
        />
      }
    >
      <ScrollBody>
        {rows.length > 0 ? (
          <ListCard>{rows}</ListCard>
        ) : (
          <MessageView
            icon="git-commit-outline"
            title="No stations yet"
            message="Add one for each place on the line that holds a die, such as Heading or Trimming."
          />
        )}
      </ScrollBody>
    </StackLayout>
  );
});
