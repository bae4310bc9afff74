import { expect } from '@playwright/test';

import type { Office } from './office';

const matches = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, found]) => found);
const recordsIn = (printed: string) => matches(printed, /^ {2}([0-9a-f]{8}) /gm);
const namesIn = (printed: string) =>
  [...new Set(matches(printed, /^ {2}[0-9a-f]{8} {2}(.+?) {2}/gm))].sort().join(' / ');

/** The command that follows these words, on their line or the next. */
export function commandAfter(words: string, printed: string) {
  const [command] = matches(printed, new RegExp(`${words}:\\s+(npx .*)`, 'g'));
  if (!command) throw new Error(`No command follows "${words}" in:\n${printed}`);
  return command;
}

/** Knows only what the commands print and what staff tell him, and pastes the commands that he is offered. */
export class Clerk {
  constructor(readonly office: Office) {}

  private async review(kind: string) {
    const entries = (await this.office.run('patients review')).split('\n\n');
    return entries.filter((entry) => entry.startsWith(kind));
  }

  /** The IDs of the records that are shown with just this name. */
  async find(name: string) {
    const lines = (await this.office.run(`patients find ${name}`)).split('\n');
    return lines.filter((line) => namesIn(line) === name).flatMap(recordsIn);
  }

  /** `remedies` has what to do about each report that should be open, by some of its words. */
  async settleReports(remedies: Record<string, (report: Report) => unknown>) {
    const entries = await this.review('Reported mistake');
    expect(entries).toHaveLength(Object.keys(remedies).length);
    for (const [words, remedy] of Object.entries(remedies)) {
      const entry = entries.find((one) => one.includes(words));
      expect(entry, words).toBeDefined();
      await remedy(new Report(this.office, entry!));
      await this.office.shell(commandAfter('It is dealt with', entry!));
    }
  }

  /** `answers` has what staff say of each pair that should be offered, by the names that it shows. */
  async settleDuplicates(answers: Record<string, 'One person' | 'Two people'>) {
    const entries = await this.review('Likely duplicate');
    expect(new Set(entries.map(namesIn))).toEqual(new Set(Object.keys(answers)));
    for (const entry of entries) await this.office.shell(commandAfter(answers[namesIn(entry)], entry));
  }
}

/** A reported mistake, as the review printed it. */
export class Report {
  constructor(
    private readonly office: Office,
    readonly printed: string,
  ) {}

  unlink = () => this.office.shell(commandAfter('It is someone else', this.printed));

  correct = (values: string) =>
    this.office.shell(commandAfter('A value is wrong', this.printed).replace('FIELD=VALUE', values));
}
