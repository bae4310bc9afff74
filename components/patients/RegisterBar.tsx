import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { list } from '@/constants/strings/patients';
import { colors, space, stroke } from '@/constants/tokens';

export type Confirmation = keyof typeof list.confirmations;

const PLUS_SIZE = 64;

/** How much of the list's foot the floating "+" covers. */
export const PLUS_CLEARANCE = PLUS_SIZE + space.md;

interface RegisterBarProps {
  confirmation?: Confirmation;
  onRegister(): void;
}

/** The floating "+", which docks beside the word that the last form was saved. */
export function RegisterBar({ confirmation, onRegister }: RegisterBarProps): ReactNode {
  if (!confirmation) return <Button icon="add" label={list.register} onPress={onRegister} style={styles.floating} />;
  return (
    <Row style={styles.bar}>
      <Txt variant="small" role="status" aria-live="polite" style={styles.confirmation}>
        {list.confirmations[confirmation]}
      </Txt>
      <Button variant="outline" label={list.registerNext} onPress={onRegister} style={styles.next} />
      <Button icon="add" label={list.register} onPress={onRegister} style={styles.docked} />
    </Row>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', right: space.md, bottom: space.md, width: PLUS_SIZE, height: PLUS_SIZE },
  bar: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.greenTint,
    borderTopWidth: stroke.thick,
    borderColor: colors.green,
  },
  confirmation: { flex: 1, fontWeight: '700' },
  next: { maxWidth: '52%' },
  docked: { paddingHorizontal: 0 },
});
