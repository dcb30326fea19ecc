import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../components/Flex';
import { HistoryNotice } from '../../components/LoadNotice';
import type { SheetOption } from '../../components/OptionSheet';
import { TouchTarget } from '../../components/TouchTarget';
import { SecondaryText, Typography } from '../../components/Typography';
import type { ArchiveOrder, DieState } from '../../domain/archiveEntries';
import { useAppStore } from '../../hooks/useAppStore';
import { useAppTheme } from '../../hooks/useAppTheme';
import { spacing } from '../../theme/tokens';
import { formatCount, formatInteger } from '../../utils/numberFormat';
import { MenuButton } from './MenuButton';
import { SearchBox } from './SearchBox';
import { StateChips } from './StateChips';

const ORDER_OPTIONS: SheetOption<ArchiveOrder>[] = [
  { value: 'risk', label: 'Risk first' },
  { value: 'code', label: 'Code' },
  { value: 'lifeUsed', label: 'Most life used' },
  { value: 'newest', label: 'Newest' },
];

interface ArchiveFiltersProps {
  countByState: Record<DieState, number>;
  resultCount: number;
}

export const ArchiveFilters = observer(function ArchiveFilters({
  countByState,
  resultCount,
}: ArchiveFiltersProps): ReactNode {
  const { archive, stations, records } = useAppStore();
  const { isLandscapePhone } = useAppTheme();
  const stationOptions: SheetOption<string | null>[] = [
    { value: null, label: 'All stations' },
    ...stations.sortedStations.map(({ id, name }) => ({
      value: id,
      label: name,
    })),
  ];

  return (
    <Column gap="xxs" style={styles.filters}>
      <View style={[styles.controls, isLandscapePhone && styles.sideBySide]}>
        <Column fill={isLandscapePhone} justify="center">
          <SearchBox />
        </Column>
        <Column fill={isLandscapePhone}>
          <StateChips countByState={countByState} />
        </Column>
      </View>
      <Row wrap justify="space-between" style={styles.toolbar}>
        {archive.isFiltered ? (
          <Row gap="xs">
            <SecondaryText aria-live="polite">
              {formatInteger(resultCount)} of{' '}
              {formatInteger(archive.totalCount)}
            </SecondaryText>
            <SecondaryText aria-hidden>·</SecondaryText>
            <TouchTarget label="Clear" onPress={() => archive.resetFilters()}>
              <Typography variant="label" style={styles.link}>
                Clear
              </Typography>
            </TouchTarget>
          </Row>
        ) : (
          <SecondaryText>
            {formatCount(archive.totalCount, 'die')}
          </SecondaryText>
        )}
        <Row gap="lg" style={styles.shrinking}>
          <MenuButton
            title="Filter by station"
            options={stationOptions}
            value={archive.selectedStation?.id ?? null}
            onSelect={(stationId) => archive.setStationId(stationId)}
          />
          <MenuButton
            title="Sort by"
            options={ORDER_OPTIONS}
            value={archive.order}
            onSelect={(order) => archive.setOrder(order)}
          />
        </Row>
      </Row>
      {resultCount > 0 && records.historyStatus !== 'ready' && (
        <View style={styles.notice}>
          <HistoryNotice subject="retired dies" />
        </View>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  filters: { paddingBottom: spacing.xxs },
  controls: { gap: spacing.sm + spacing.xxs },
  sideBySide: { flexDirection: 'row' },
  toolbar: { paddingHorizontal: spacing.xs },
  link: { textDecorationLine: 'underline' },
  shrinking: { flexShrink: 1 },
  notice: { marginBottom: spacing.md },
});
