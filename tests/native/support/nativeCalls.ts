import { setImmediate as nextTurn } from 'node:timers/promises';

/** Counts the work that the app is waiting for. */
export class NativeCalls {
  underWay = 0;

  /** As a native call does, this answers on a later turn, and with errors of the app's own realm. */
  async make(call) {
    this.underWay += 1;
    try {
      await nextTurn();
      return await call();
    } catch (error) {
      throw new Error(error.message);
    } finally {
      this.underWay -= 1;
    }
  }
}
