import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { StatStrip } from '../../components/StatStrip';
import { TouchTarget } from '../../components/TouchTarget';
import { Typography } from '../../components/Typography';
import { WINDOW_LABELS } from '../../data/labels';
import { CLOCK_WARNING, OVERDUE_WARNING } from '../../data/lifeLabels';
import type { LineStatus } from '../../domain/lineStatus';
import { useAppStore } from '../../hooks/useAppStore';
import { createStyleHook, useAppTheme } from '../../hooks/useAppTheme';
import { stateAppearance } from '../../theme/stateAppearance';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/text';

const BANNERS = {
  critical: {
    ...stateAppearance.critical,
    tint: 'dangerSurface',
    text: 'onDanger',
    title: 'Line in danger zone',
  },
  watch: { ...stateAppearance.watch, title: 'Line needs attention' },
  healthy: { ...stateAppearance.healthy, title: 'Line is healthy' },
} as const;

function formatFinding(
  count: number,
  noun: string,
  state: string,
): string | false {
  const verb = count === 1 ? 'is' : 'are';
  return count > 0 && `${formatCount(count, noun)} ${verb} ${state}`;
}

function formatBannerMessage(status: LineStatus): string {
  if (status.risk === 'healthy') {
    return 'No die needs changing this shift';
  }
  const isWatch = status.risk === 'watch';
  return joinDetails(
    formatFinding(status.criticalCount, 'die', 'critical'),
    status.mayBeWornOutCount > 0 &&
      `${formatCount(status.mayBeWornOutCount, 'die')} may be worn out`,
    isWatch && formatFinding(status.watchCount, 'die', 'on watch'),
    isWatch && formatFinding(status.overdueCount, 'reading', 'overdue'),
    status.isClockBehind && CLOCK_WARNING,
  );
}

/** The state of the whole line. The red banner opens the critical dies. */
export const LineBanner = observer(function LineBanner(): ReactNode {
  const { life, archive } = useAppStore();
  const { colors, isNarrow } = useAppTheme();
  const navigation = useNavigation();
  const styles = useStyles();
  const status = life.lineStatus;
  const { icon, tint, text, title } = BANNERS[status.risk];
  const message = formatBannerMessage(status);
  const isCritical = status.risk === 'critical';
  const bannerStyle = [styles.banner, { backgroundColor: colors[tint] }];

  const openCriticalDies = (): void => {
    archive.resetFilters({ states: ['critical'] });
    navigation.navigate('Tabs', { screen: 'Archive' });
  };

  const content = (
    <Row gap="md">
      <Icon name={icon} size={isNarrow ? 'large' : 'banner'} color={text} />
      <Column fill>
        <Typography variant="heading" color={text}>
          {title}
        </Typography>
        <Typography variant="bodySmall" color={text}>
          {message}
        </Typography>
      </Column>
      {isCritical && !isNarrow && <Icon name="chevron-forward" color={text} />}
    </Row>
  );

  return (
    <CardSegment isFirst isLast style={styles.card}>
      {isCritical ? (
        <TouchTarget
          label={`${title}, ${message}`}
          accessibilityHint="Lists the critical dies"
          onPress={openCriticalDies}
          style={bannerStyle}
        >
          {content}
        </TouchTarget>
      ) : (
        <View style={bannerStyle}>{content}</View>
      )}
      <StatStrip
        style={styles.stats}
        stats={[
          { label: WINDOW_LABELS.thisShift, value: `${status.thisShiftCount}` },
          { label: WINDOW_LABELS.nextShift, value: `${status.nextShiftCount}` },
          { label: OVERDUE_WARNING, value: `${status.overdueCount}` },
        ]}
      />
    </CardSegment>
  );
});

const useStyles = createStyleHook(({ isWide }) => ({
  card: { flexDirection: isWide ? 'row' : 'column', marginBottom: spacing.md },
  banner: {
    flex: isWide ? 1 : undefined,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  stats: { flex: isWide ? 1 : undefined },
}));
