import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { CardSegment } from '../../components/Card';
import { GroupLabel } from '../../components/GroupLabel';
import { StackLayout } from '../../components/layout/ScreenLayout';
import { useScrollContentStyle } from '../../components/layout/useContentStyle';
import { HistoryNotice } from '../../components/LoadNotice';
import { MessageView } from '../../components/MessageView';
import { useAppStore } from '../../hooks/useAppStore';
import { spacing } from '../../theme/tokens';
import { NoteComposer } from './NoteComposer';
import { NoteRow } from './NoteRow';

export const NotesScreen = observer(function NotesScreen(): ReactNode {
  const { allNotes, shiftNoteCount } = useAppStore().notes;
  const sections = [
    { key: 'This shift', data: allNotes.slice(0, shiftNoteCount) },
    { key: 'Earlier', data: allNotes.slice(shiftNoteCount) },
  ].filter(({ data }) => data.length > 0);

  return (
    <StackLayout title="Notes">
      <SectionList
        sections={sections}
        keyExtractor={(note) => note.id}
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={useScrollContentStyle('form')}
        renderSectionHeader={({ section }) => (
          <GroupLabel text={section.key} style={styles.groupLabel} />
        )}
        renderItem={({ item, index, section }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          >
            <NoteRow note={item} />
          </CardSegment>
        )}
        ListHeaderComponent={<NoteComposer />}
        ListFooterComponent={<HistoryNotice subject="older notes" />}
        ListFooterComponentStyle={styles.footer}
        ListEmptyComponent={
          <MessageView
            icon="chatbox-ellipses-outline"
            title="No notes yet"
            message="The latest note shows on Pulse for this shift and the next."
          />
        }
      />
    </StackLayout>
  );
});

const styles = StyleSheet.create({
  groupLabel: { marginTop: spacing.lg, marginBottom: spacing.sm },
  footer: { marginTop: spacing.md },
});
