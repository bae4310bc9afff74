import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, radius, space, stroke } from '@/constants/tokens';
import type { PatientSummary } from '@/lib/domain/patient';

import { PatientLines } from './PatientLines';

export function PatientRow({ patient, onOpen }: { patient: PatientSummary; onOpen(localId: string): void }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(patient.localId)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <PatientLines patient={patient} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.md,
    marginBottom: space.sm,
    padding: space.sm,
    borderWidth: stroke.thin,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.blueTint },
});
