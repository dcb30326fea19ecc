import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/ActionButton';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { TouchTarget } from '../../components/TouchTarget';
import { SecondaryText, Typography } from '../../components/Typography';
import { formatNoteByline } from '../../data/labels';
import { useAppStore } from '../../hooks/useAppStore';
import { createStyleHook } from '../../hooks/useAppTheme';
import { radius, spacing } from '../../theme/tokens';

const MAX_BADGE_COUNT = 99;

/** Opens Notes. Its badge counts the notes of the current shift. */
export const NotesButton = observer(function NotesButton(): ReactNode {
  const count = useAppStore().notes.shiftNoteCount;
  const navigation = useNavigation();
  const styles = useStyles();
  const badgeText = count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count;

  return (
    <IconButton
      label={count > 0 ? `Notes, ${badgeText} this shift` : 'Notes'}
      icon="chatbox-ellipses-outline"
      variant="subtle"
      onPress={() => navigation.navigate('Notes')}
    >
      {count > 0 && (
        <View style={styles.badge}>
          <Typography
            variant="captionStrong"
            color="onPrimary"
            maxFontSizeMultiplier={1}
          >
            {badgeText}
          </Typography>
        </View>
      )}
    </IconButton>
  );
});

/** The latest note of this shift or the previous one. */
export const HandoverNote = observer(function HandoverNote(): ReactNode {
  const { notes, clock } = useAppStore();
  const navigation = useNavigation();
  const styles = useStyles();
  const note = notes.handoverNote;
  if (!note) {
    return null;
  }
  const byline = formatNoteByline(note, clock.getNow());

  return (
    <TouchTarget
      label={`${note.text}, ${byline}`}
      onPress={() => navigation.navigate('Notes')}
      style={styles.note}
    >
      <Row>
        <Icon name="chatbox-ellipses-outline" />
        <Row wrap style={styles.noteTexts}>
          <Typography variant="bodySmall" numberOfLines={2}>
            {note.text}
          </Typography>
          <SecondaryText>{byline}</SecondaryText>
        </Row>
      </Row>
    </TouchTarget>
  );
});

const useStyles = createStyleHook(({ colors, isWide }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: spacing.xl,
    height: spacing.xl,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  noteTexts: { flexShrink: 1 },
  note: isWide
    ? { maxWidth: '45%', marginRight: spacing.sm }
    : {
        marginTop: -spacing.sm,
        marginBottom: spacing.xs,
        padding: spacing.xs,
      },
}));
