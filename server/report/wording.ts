// What the report says, whether as a plain table or as a spreadsheet.
import { formatDate } from '@/constants/words/dates';
import { english } from '@/constants/words/english';

import type { Report } from '.';

export interface Section {
  headings: string[];
  rows: [label: string, people: number, visits: number][];
}

export const TITLE = 'People and visits';
export const CAUTIONS_HEADING = 'What may still change these figures';
export const METHOD_HEADING = 'What is counted';
export const DEVICE_HEADINGS = ['Phone', 'Last contact', 'Days silent', 'Unsent records', 'Drafts'];

export const METHOD = [
  'A visit is a record that has reached the office. Its day is the day of its vital signs.',
  'A person counts once in the total, and once by sex and by age, as at their latest visit here.',
  'A person can count under several sites, visit types and programs, so those may exceed the total.',
  'A flag marks a vital sign outside the limits that the app uses. It is not a diagnosis.',
];

export function subtitlesOf({ from, to, site, timeZone, madeOn }: Report): [period: string, details: string] {
  const period = [...new Set([from, to])].map((day) => formatDate(english, day)).join(' to ');
  return [`${period}, ${site ?? 'all sites'}`, `Made on ${formatDate(english, madeOn)}. Time zone: ${timeZone}.`];
}

export function sectionsOf(report: Report): Section[] {
  const flagged = { label: 'With a flagged vital sign', people: report.flaggedPeople, visits: report.flagged };
  const linesByTitle = {
    Total: [{ label: 'All patients', people: report.people, visits: report.visits }, flagged],
    ...(report.visits > 0 && {
      Site: report.bySite,
      Sex: report.bySex,
      'Age in years': report.byAgeBand,
      'Visit type': report.byVisitType,
      Program: report.byProgram,
    }),
  };
  return Object.entries(linesByTitle).map(([title, lines]) => ({
    headings: [title, 'People', 'Visits'],
    rows: lines.map(({ label, people, visits }) => [label, people, visits]),
  }));
}

function counted(count: number, one: string, many: string): string {
  return `${count} ${count === 1 ? one : many}`;
}

export function cautionsOf({ to, madeOn, openDuplicates, countedOnArrival, phones }: Report): string[] {
  const pairs = counted(openDuplicates, 'likely duplicate is', 'likely duplicates are');
  const devices = counted(phones.length, 'phone has been silent or holds', 'phones have been silent or hold');
  const visits = counted(countedOnArrival, 'visit counts', 'visits count');
  return [
    ...(to >= madeOn ? ['The period is not over yet.'] : []),
    openDuplicates > 0 ? `${pairs} still open, so some people may be counted twice.` : 'No likely duplicates are open.',
    ...(countedOnArrival > 0
      ? [`${visits} on the day of arrival at the office, because a phone's clock was wrong.`]
      : []),
    phones.length > 0
      ? `${devices} unsent records or drafts, so visits may be missing.`
      : 'No phone is known to be silent or to hold unsent records.',
  ];
}
