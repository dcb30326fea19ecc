import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, IconButton } from '../../components/ActionButton';
import { TouchTarget } from '../../components/TouchTarget';
import { formatDieSummary } from '../../data/lifeLabels';
import type { DieSnapshot } from '../../domain/dieLife';
import { useAppTheme } from '../../hooks/useAppTheme';
import { spacing } from '../../theme/tokens';

/**
 * A row's two actions. The reading button overlays the row rather than nesting
 * in it, so that a screen reader reaches both.
 */
export function PulseRowFrame({
  snapshot,
  children,
}: PropsWithChildren<{ snapshot: DieSnapshot }>): ReactNode {
  const { isWide, isExtraWide } = useAppTheme();
  const navigation = useNavigation();
  const { id: dieId, code } = snapshot.die;
  const buttonName = `Reading for ${code}`;
  const buttonProps = {
    icon: 'speedometer-outline',
    variant: 'muted',
    onPress: () =>
      navigation.navigate('ReadingEntry', { dieId, isSequence: true }),
  } as const;

  return (
    <View testID="pulse-row">
      <TouchTarget
        label={formatDieSummary(snapshot)}
        onPress={() => navigation.navigate('DieDetail', { dieId })}
      >
        {children}
      </TouchTarget>
      <View style={[styles.overlay, isWide && styles.centred]}>
        {isExtraWide ? (
          <ActionButton
            label="Reading"
            accessibleName={buttonName}
            size="small"
            {...buttonProps}
          />
        ) : (
          <IconButton label={buttonName} {...buttonProps} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    pointerEvents: 'box-none',
  },
  centred: { top: spacing.md, right: spacing.lg, justifyContent: 'center' },
});
