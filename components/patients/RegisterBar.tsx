import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { screenStyles } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { list } from '@/constants/strings/patients';
import { colors, space, stroke } from '@/constants/tokens';

export type Confirmation = keyof typeof list.confirmations;

interface RegisterBarProps {
  confirmation?: Confirmation;
  onRegister(): void;
}

/** The "+", and the word that the last form was saved. Docked, since a floating one would hide a row's status. */
export function RegisterBar({ confirmation, onRegister }: RegisterBarProps): ReactNode {
  return (
    <Row style={[styles.bar, confirmation && styles.saved]}>
      {confirmation ? (
        <>
          <Txt variant="small" role="status" aria-live="polite" style={styles.confirmation}>
            {list.confirmations[confirmation]}
          </Txt>
          <Button variant="outline" label={list.registerNext} onPress={onRegister} style={styles.next} />
        </>
      ) : null}
      <Button
        icon="add"
        iconOnly={confirmation !== undefined}
        label={list.register}
        onPress={onRegister}
        style={!confirmation && screenStyles.grow}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: stroke.thin,
    borderColor: colors.grey,
  },
  saved: { backgroundColor: colors.greenTint, borderColor: colors.green },
  confirmation: { flex: 1, fontWeight: '700' },
  next: { maxWidth: '52%' },
});
