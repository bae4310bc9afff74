import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Announced } from '@/components/ui/Announced';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { colors, fontSize, SMALL_LINE, space, stroke } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSyncStatus } from '@/hooks/syncQueries';
import { useAction } from '@/hooks/useAction';
import { useCompact } from '@/hooks/useCompact';
import { useToday } from '@/hooks/useToday';

import { listsLine, statusDetail, statusLine, statusNotes, type Note } from './statusWords';

/** The share of the window that notes may take before they scroll. */
const NOTES_SHARE = 0.3;

function Notes({ notes, onSignIn }: { notes: Note[]; onSignIn(): void }): ReactNode {
  const t = useWords();
  const { clock } = useServices();
  const { run } = useAction();
  const { height } = useWindowDimensions();
  const buttons = {
    sign_in: { label: t('signIn.title'), onPress: onSignIn },
    confirm_clock: { label: t('notes.clockIsRight'), onPress: () => run(clock.confirm) },
  };
  return (
    <ScrollView
      focusable
      style={[styles.notes, { maxHeight: height * NOTES_SHARE }]}
      contentContainerStyle={styles.noteList}
    >
      {notes.map(({ message, spoken, action }, index) => (
        <View key={index} style={styles.note}>
          <Announced message={spoken ?? message} style={styles.message}>
            <Txt variant="small" style={styles.bold}>
              {message}
            </Txt>
          </Announced>
          {action ? <Button variant="outline" {...buttons[action]} style={styles.button} /> : null}
        </View>
      ))}
    </ScrollView>
  );
}

/** The state of the work, and under it whatever needs doing. It spans the screen. */
export function SyncBanner({ onSignIn }: { onSignIn(): void }): ReactNode {
  const t = useWords();
  const status = useSyncStatus();
  const today = useToday();
  const compact = useCompact();
  if (!status) return <View style={styles.line} />;
  const detail = statusDetail(t, status);
  const notes = statusNotes(t, status, today);
  // Above the keyboard there is room only for a sign that there are notes.
  const folded = compact && notes.length > 0;

  return (
    <View testID="banner">
      <View style={styles.line}>
        <Icon
          name={folded ? 'warning' : status.online ? 'cloud-queue' : 'cloud-off'}
          size={18}
          color={colors.textOnFill}
        />
        <Txt style={[styles.type, styles.bold, styles.state]}>
          {statusLine(t, status)}
          {detail ? `\n${detail}` : null}
        </Txt>
        <Txt style={[styles.type, styles.lists]}>{listsLine(t, status, today)}</Txt>
      </View>
      {notes.length > 0 && !folded ? <Notes notes={notes} onSignIn={onSignIn} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    // Room for two rows, so that the list stays still as the second comes and goes.
    minHeight: 2 * SMALL_LINE,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.xs,
    paddingHorizontal: space.sm,
    backgroundColor: colors.secondary,
  },
  type: { color: colors.textOnFill, fontSize: fontSize.sm, lineHeight: SMALL_LINE },
  bold: { fontWeight: '700' },
  state: { flex: 1 },
  lists: { flexShrink: 0 },
  notes: { flexGrow: 0, backgroundColor: colors.amberTint, borderBottomWidth: stroke.thin, borderColor: colors.amber },
  noteList: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.xs },
  note: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  message: { flex: 1 },
  button: { maxWidth: '40%' },
});
