import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { BottomInset } from '../components/layout/InsetView';
import { TouchTarget } from '../components/TouchTarget';
import { Typography } from '../components/Typography';
import { createStyleHook } from '../hooks/useAppTheme';
import { borderWidth, columnWidths, radius, spacing } from '../theme/tokens';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Pulse: 'pulse-outline',
  Archive: 'file-tray-full-outline',
  Insight: 'bar-chart-outline',
  Settings: 'settings-outline',
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  const tabs = state.routes.map(({ key, name }, index) => {
    const isSelected = index === state.index;
    const color = isSelected ? 'textPrimary' : 'textSecondary';
    const selectTab = (): void => {
      navigation.emit({
        type: 'tabPress',
        target: key,
        canPreventDefault: true,
      });
      navigation.navigate(name);
    };
    return (
      <TouchTarget
        key={key}
        role="tab"
        label={name}
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}
      >
        <View style={[styles.indicator, isSelected && styles.selected]}>
          <Icon
            name={TAB_ICONS[name as keyof TabRoutes]}
            size="large"
            color={color}
          />
        </View>
        <Typography
          variant="captionStrong"
          color={color}
          maxFontSizeMultiplier={1}
        >
          {name}
        </Typography>
      </TouchTarget>
    );
  });

  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {tabs}
      </View>
      <BottomInset />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isLandscapePhone, scale }) => ({
  bar: {
    borderTopWidth: borderWidth.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', justifyContent: 'center' },
  tab: {
    flex: 1,
    alignItems: 'center',
    flexDirection: isLandscapePhone ? 'row' : 'column',
    rowGap: spacing.xxs,
    columnGap: spacing.sm,
    maxWidth: isLandscapePhone ? undefined : columnWidths.tab * scale,
    paddingVertical: spacing.sm,
  },
  indicator: {
    paddingHorizontal: spacing.lg + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentTint },
}));
