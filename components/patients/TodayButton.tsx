import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { tally } from '@/constants/strings/patients';
import { colors, radius, space, stroke, TOUCH_TARGET } from '@/constants/tokens';
import { useSubmittedOn } from '@/hooks/recordQueries';
import { useToday } from '@/hooks/useToday';

import { TallySheet } from './TallySheet';

export function TodayButton({ onOpen }: { onOpen(localId: string): void }): ReactNode {
  const count = useSubmittedOn(useToday());
  const [open, setOpen] = useState(false);

  function openRecord(localId: string): void {
    setOpen(false);
    onOpen(localId);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={tally.today}
        accessibilityValue={{ text: String(count ?? '') }}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Txt variant="name">{count ?? ' '}</Txt>
        <Txt variant="label">{tally.today}</Txt>
      </Pressable>
      {open ? <TallySheet onOpen={openRecord} onClose={() => setOpen(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: stroke.thin,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.blueTint },
});
