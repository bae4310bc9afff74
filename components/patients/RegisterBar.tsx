import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { list } from '@/constants/strings/patients';
import { space } from '@/constants/tokens';

export type Confirmation = keyof typeof list.confirmations;

const PLUS_SIZE = 64;

/** How much of the list's foot the bar can cover. */
export const REGISTER_BAR_HEIGHT = 2 * PLUS_SIZE;

/** The "+", and beside it the word that the last form was saved. */
export function RegisterBar({
  confirmation,
  onRegister,
}: {
  confirmation?: Confirmation;
  onRegister(): void;
}): ReactNode {
  return (
    <View style={styles.bar}>
      {confirmation ? (
        <View style={styles.confirmation}>
          <Notice tone="success" message={list.confirmations[confirmation]}>
            <Button variant="outline" label={list.registerNext} onPress={onRegister} />
          </Notice>
        </View>
      ) : null}
      <Button icon="add" label={list.register} onPress={onRegister} style={styles.plus} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  confirmation: { flex: 1 },
  plus: { width: PLUS_SIZE, height: PLUS_SIZE },
});
