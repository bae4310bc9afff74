import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { InputError } from '../inputError';

async function promptTwice(): Promise<string> {
  // With no output stream, nothing that is typed is echoed.
  const terminal = createInterface({ input: process.stdin, terminal: true, historySize: 0 });
  const lines = terminal[Symbol.asyncIterator]();
  const ask = async (prompt: string): Promise<string> => {
    process.stderr.write(prompt);
    const line = await lines.next();
    process.stderr.write('\n');
    if (line.done) throw new InputError('Cancelled. Nothing was changed.');
    return line.value;
  };
  try {
    const password = await ask('Password: ');
    if ((await ask('Again: ')) !== password) throw new InputError('The two passwords differ. Nothing was changed.');
    return password;
  } finally {
    terminal.close();
  }
}

/** Never an argument: those show in the process list and the shell's history. */
export async function readNewPassword(): Promise<string> {
  if (process.stdin.isTTY) return promptTwice();
  const password = (await text(process.stdin)).replace(/\r?\n$/, '');
  if (/[\r\n]/.test(password)) throw new InputError('Standard input must hold only the password, on one line.');
  return password;
}
