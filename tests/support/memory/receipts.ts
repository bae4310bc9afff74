import { DUE_AT_ONCE, type Mistake } from '@/lib/domain/queue/mistake';
import type { ReceiptRepository } from '@/lib/storage/repository/receipts';

import { hasValueIn, isDue } from './queue';
import { upserted, type MemoryReceipt, type MemoryState } from './state';

const UNTRIED = { attemptCount: 0, retryAt: null, refused: false };

export function memoryReceipts(state: MemoryState): ReceiptRepository {
  const recordOf = ({ localId }: { localId: string }) => state.rows.find(({ patient }) => patient.localId === localId);
  const owedTo = (registryId: string | null) => (row: MemoryReceipt) =>
    row.registryId === registryId && row.number === null;

  async function owe(registryId: string, where: (row: MemoryReceipt) => boolean) {
    const rows = state.receipts.map((row) => (where(row) ? { ...row, ...UNTRIED, registryId, number: null } : row));
    const requeued = rows.filter((row) => !recordOf(row) && (owedTo(registryId)(row) || owedTo(null)(row)));
    state.receipts = rows.filter((row) => !requeued.includes(row));
    state.withdrawals = [...new Set([...state.withdrawals, ...requeued.map(({ localId }) => localId)])];
  }

  function oweMistakes(where: (row: Mistake) => boolean) {
    state.mistakes = state.mistakes.map((row) => (where(row) ? { ...row, ...DUE_AT_ONCE } : row));
  }

  return {
    async keep(localIds, receipt) {
      for (const localId of localIds) {
        const row = { localId, author: recordOf({ localId })?.patient.createdBy, ...receipt, ...UNTRIED };
        state.receipts = upserted(state.receipts, row, (other) => other.localId === localId);
      }
    },
    last: async (registryId) =>
      Math.max(
        0,
        ...state.receipts.map((row) => (row.registryId === registryId && row.number) || 0),
        ...state.mistakes.map((row) => (row.registryId === registryId && row.receipt) || 0),
      ),
    async voidAfter(registryId, number) {
      await owe(registryId, (row) => row.registryId === registryId && (row.number ?? 0) > number);
      oweMistakes((row) => row.registryId === registryId && (row.receipt ?? 0) > number);
    },
    isHeldBy: async (registryId, localId) =>
      state.receipts.some((row) => row.localId === localId && row.registryId === registryId && row.number !== null),
    unplacedAuthors: async (limit) =>
      [...new Set(state.receipts.filter(owedTo(null)).flatMap(({ author }) => author ?? []))].slice(0, limit),
    place: (authors, registryId) => owe(registryId, (row) => owedTo(null)(row) && authors.includes(row.author!)),
    async oweAll(registryId) {
      await owe(registryId, () => true);
      oweMistakes(({ status }) => status === 'uploaded');
    },

    owed: async (registryId, { afterSeq, backingOff, dropped, limit }) =>
      state.rows
        .filter(({ seq, patient }) => seq > afterSeq && !hasValueIn(patient, dropped))
        .flatMap(({ seq, patient }) => {
          const row = state.receipts.filter(owedTo(registryId)).find(({ localId }) => localId === patient.localId);
          const due = row && (!backingOff || row.retryAt === null || isDue(row.retryAt, backingOff));
          return due ? [{ patient: { ...patient, seq }, attemptCount: row.attemptCount }] : [];
        })
        .slice(0, limit),

    async noteFailed(resend) {
      state.receipts = state.receipts.map((row) => (row.localId === resend.localId ? { ...row, ...resend } : row));
    },

    async forgetRefusals() {
      state.receipts = state.receipts.map((row) => (row.refused ? { ...row, refused: false, retryAt: null } : row));
    },

    async counts(registryId) {
      const records = state.receipts.filter(recordOf);
      const owed = records.filter(owedTo(registryId));
      const elsewhere = records.filter((row) => ![null, registryId].includes(row.registryId));
      return { owed: owed.length, refused: owed.filter(({ refused }) => refused).length, elsewhere: elsewhere.length };
    },
  };
}
