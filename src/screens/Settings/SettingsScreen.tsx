import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../components/Card';
import { TabLayout } from '../../components/layout/ScreenLayout';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { LinkRow } from '../../components/LinkRow';
import { APP_VERSION } from '../../data/appVersion';
import { formatRate } from '../../data/labels';
import { useAppStore } from '../../hooks/useAppStore';
import { createStyleHook } from '../../hooks/useAppTheme';
import { useBackupActions } from '../../hooks/useBackupActions';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { formatDayAndTime } from '../../utils/timeFormat';
import { DisplayGroup } from './DisplayGroup';
import { SettingsGroup } from './SettingsGroup';

export const SettingsScreen = observer(function SettingsScreen(): ReactNode {
  const { stations, shifts, preferences, clock } = useAppStore();
  const { navigate } = useNavigation();
  const { startExport, startImport, startErase } = useBackupActions();
  const styles = useStyles();
  const { lastExportAt } = preferences.values;

  return (
    <TabLayout title="Settings" subtitle="Everything stays on this device">
      <ScrollBody width="full">
        <View style={styles.columns}>
          <View style={styles.column}>
            <SettingsGroup title="Line">
              <LinkRow
                icon="git-commit-outline"
                label="Stations"
                value={String(stations.sortedStations.length)}
                onPress={() => navigate('Stations')}
              />
              <LinkRow
                icon="time-outline"
                label="Shift pattern"
                value={joinDetails(
                  ...shifts.pattern.map((shift) => shift.start),
                )}
                onPress={() => navigate('ShiftPattern')}
              />
              <LinkRow
                icon="speedometer-outline"
                label="Default rate"
                value={formatRate(stations.defaultRate)}
                onPress={() => navigate('DefaultRate')}
              />
            </SettingsGroup>
            <DisplayGroup />
          </View>
          <View style={styles.column}>
            <SettingsGroup title="Backup">
              <LinkRow
                icon="share-outline"
                label="Export backup"
                value={
                  lastExportAt
                    ? `Last: ${formatDayAndTime(lastExportAt, clock.getNow())}`
                    : 'Never exported'
                }
                onPress={() => startExport('shareFile')}
              />
              <LinkRow
                icon="save-outline"
                label="Save to a file"
                onPress={() => startExport('saveFile')}
              />
              <LinkRow
                icon="download-outline"
                label="Import backup"
                onPress={startImport}
              />
            </SettingsGroup>
            <SettingsGroup title="About">
              <LinkRow
                icon="help-circle-outline"
                label="How Headroom calculates"
                onPress={() => navigate('CalculationHelp')}
              />
              <LinkRow
                icon="shield-checkmark-outline"
                label="Privacy and version"
                value={APP_VERSION}
                onPress={() => navigate('Privacy')}
              />
            </SettingsGroup>
            <ListCard>
              <LinkRow
                icon="trash-outline"
                label="Erase all data"
                color="criticalText"
                onPress={startErase}
              />
            </ListCard>
          </View>
        </View>
      </ScrollBody>
    </TabLayout>
  );
});

const useStyles = createStyleHook(({ isWide }) => ({
  columns: { flexDirection: isWide ? 'row' : 'column', gap: spacing.lg },
  column: { flex: isWide ? 1 : undefined, gap: spacing.lg },
}));
