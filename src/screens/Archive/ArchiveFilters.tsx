import { observer } from 'mobx-react-lite';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ActionButton';
import { Column, Row } from '../../components/Flex';
import { InputBox } from '../../components/form/InputBox';
import { Icon } from '../../components/Icon';
import { HistoryNotice } from '../../components/LoadNotice';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet';
import { TouchTarget } from '../../components/TouchTarget';
import { SecondaryText, Typography } from '../../components/Typography';
import type { ArchiveOrder, DieState } from '../../domain/archiveEntries';
import { useAppStore } from '../../hooks/useAppStore';
import { useAppTheme } from '../../hooks/useAppTheme';
import { spacing } from '../../theme/tokens';
import { formatCount, formatInteger } from '../../utils/numberFormat';
import { StateChips } from './StateChips';

const SEARCH_LABEL = 'Search code, station or material';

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

function MenuButton<Value>(
  props: Omit<ComponentProps<typeof OptionSheet<Value>>, 'onClose'>,
): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = props.options.find(({ value }) => value === props.value)?.label;
  return (
    <View style={styles.shrinking}>
      <TouchTarget
        label={`${label}, ${props.title}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <Row gap="xs">
          <Typography variant="label" numberOfLines={1}>
            {label}
          </Typography>
          <Icon name="chevron-down" size="small" />
        </Row>
      </TouchTarget>
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

export const ArchiveFilters = observer(function ArchiveFilters({
  countByState,
  resultCount,
}: ArchiveFiltersProps): ReactNode {
  const { archive, stations, records } = useAppStore();
  const { isNarrow, isLandscapePhone } = useAppTheme();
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
          <InputBox
            label={SEARCH_LABEL}
            placeholder={isNarrow ? 'Search dies' : SEARCH_LABEL}
            icon="search-outline"
            autoCapitalize="none"
            returnKeyType="search"
            value={archive.searchText}
            onChangeText={(text) => archive.setSearchText(text)}
            trailing={
              archive.searchText !== '' && (
                <IconButton
                  label="Erase search text"
                  icon="close-circle-outline"
                  onPress={() => archive.setSearchText('')}
                  style={styles.eraseButton}
                />
              )
            }
          />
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
  eraseButton: { marginRight: -spacing.md },
  toolbar: { paddingHorizontal: spacing.xs },
  link: { textDecorationLine: 'underline' },
  shrinking: { flexShrink: 1 },
  notice: { marginBottom: spacing.md },
});
