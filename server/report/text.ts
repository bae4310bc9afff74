import { shortId } from '@/lib/domain/people/patient';

import type { AwaitedDevice, Report } from '.';
import { printable, table } from '../terminal';
import {
  CAUTIONS_HEADING,
  cautionsOf,
  DEVICE_HEADINGS,
  METHOD,
  METHOD_HEADING,
  sectionsOf,
  subtitlesOf,
  TITLE,
} from './wording';

const FIGURE_WIDTH = 7;

function figuresTable(report: Report): string {
  const rows = sectionsOf(report).flatMap(({ headings, rows }) => [[], headings, ...rows]);
  return table(rows.map((row) => row.map((cell, column) => String(cell).padStart(column > 0 ? FIGURE_WIDTH : 0))));
}

function devicesTable(devices: AwaitedDevice[]): string {
  const rows = devices.map(({ deviceId, lastContact, daysSilent, waiting, drafts, lastUser }) =>
    [shortId(deviceId), lastContact, daysSilent, waiting, drafts ?? '?', lastUser].map(String),
  );
  return table([[...DEVICE_HEADINGS, 'Last user'], ...rows]);
}

function listUnder(heading: string, items: string[]): string {
  return [heading, ...items].join('\n- ');
}

export function cautionsText(report: Report): string {
  const cautions = listUnder(CAUTIONS_HEADING, cautionsOf(report));
  return report.phones.length > 0 ? `${cautions}\n\n${devicesTable(report.phones)}` : cautions;
}

export function asTable(report: Report): string {
  const head = [TITLE, ...subtitlesOf(report).map(printable), figuresTable(report)].join('\n');
  return `${[head, cautionsText(report), listUnder(METHOD_HEADING, METHOD)].join('\n\n')}\n`;
}
