import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../hooks/useAppTheme';
import { radius, sizes, spacing } from '../theme/tokens';
import { EntranceView } from './EntranceView';
import { FullScreenModal } from './FullScreenModal';
import { Typography } from './Typography';

interface DialogFrameProps {
  title: string;
  onRequestClose: () => void;
}

/** A centred modal card whose content scrolls when it does not fit. */
export function DialogFrame({
  title,
  onRequestClose,
  children,
}: PropsWithChildren<DialogFrameProps>): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <FullScreenModal label={title} onRequestClose={onRequestClose}>
      <View style={styles.scrim}>
        <EntranceView
          style={[styles.card, { marginTop: top, marginBottom: bottom }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Typography variant="subtitle">{title}</Typography>
            {children}
          </ScrollView>
        </EntranceView>
      </View>
    </FullScreenModal>
  );
}

const useStyles = createStyleHook(({ colors, isNarrow }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { gap: spacing.lg, padding: isNarrow ? spacing.lg : spacing.xl },
}));
