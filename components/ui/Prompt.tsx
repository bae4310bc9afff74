import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { colors, hardShadow, radius, space, stroke } from '@/constants/tokens';

import { Button, type ButtonProps } from './Button';
import { Txt } from './Txt';

interface PromptProps {
  title: string;
  body?: string;
  /** Top to bottom; an action is an outline button unless it says otherwise. */
  actions: ButtonProps[];
  onDismiss(): void;
  children?: ReactNode;
}

/** A question over the screen, shown while it is mounted. */
export function Prompt({ title, body, actions, onDismiss, children }: PromptProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <View role="dialog" aria-modal aria-label={title} style={styles.frame}>
          <ScrollView focusable contentContainerStyle={styles.content}>
            <Txt variant="heading">{title}</Txt>
            {body ? <Txt>{body}</Txt> : null}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="outline" {...action} />
            ))}
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: space.md,
    backgroundColor: colors.ground,
    borderWidth: stroke.thick,
    borderColor: colors.outline,
    borderRadius: radius.card,
    boxShadow: hardShadow,
  },
  // Paper gives a dialog's first child a top margin.
  frame: { flexShrink: 1, marginTop: 0 },
  content: { gap: space.sm, padding: space.md, paddingBottom: space.sm },
  actions: { gap: space.sm + space.xs, padding: space.md, paddingTop: space.sm },
});
