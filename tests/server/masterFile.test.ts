import { describe, expect, test } from 'vitest';

import { SERVER_LIMITS } from '@/server/limits';
import { readChanges } from '@/server/master/readChanges';

const read = async (file: string | Buffer) =>
  (await readChanges(Buffer.from(file))).changes.map(({ row: _row, ...change }) => change);

const CLEAN = [
  'list,code,label,sortOrder,active,region',
  'site,007,"Río Claro, east",,yes,Norte',
  'visit_type,V1,पुनः भेंट,20,no,',
];

describe('a file as a spreadsheet saves it reads like a clean one', () => {
  test.each(
    Object.entries({
      clean: CLEAN.join('\n'),
      'byte-order mark and CRLF': `\uFEFF${CLEAN.join('\r\n')}\r\n`,
      'a column of remarks': [`${CLEAN[0]},Remarks`, `${CLEAN[1]},Check`, CLEAN[2]].join('\n'),
      'UTF-16, big-endian': Buffer.from(`\uFEFF${CLEAN.join('\n')}`, 'utf16le').swap16(),
      'CR only': CLEAN.join('\r'),
      semicolons:
        'list;code;label;sortOrder;active;region\nsite;007;Río Claro, east;;yes;Norte\nvisit_type;V1;पुनः भेंट;20,0;no;',
      tabs: 'list\tcode\tlabel\tsortOrder\tactive\tregion\nsite\t007\tRío Claro, east\t\tyes\tNorte\nvisit_type\tV1\tपुनः भेंट\t20\tno\t',
      'a title and empty rows': [
        'Lists; "final", 2027,,',
        ',,,',
        '',
        CLEAN[0],
        ',,,,,',
        CLEAN[1],
        '',
        CLEAN[2],
        ' , ',
      ].join('\n'),
      'other spellings and order, and an empty first column':
        ',"Active",Region, LABEL ,Sort order,Code,LIST\n,TRUE,Norte,"Ri\u0301o  Claro, east ",, 007 ,Site\n,FALSE,,पुनः भेंट,२०,V1,Visit type',
    }),
  )('%s', async (_name, file) => {
    expect(await read(file)).toEqual([
      { list: 'site', code: '007', label: 'Río Claro, east', active: true, region: 'Norte' },
      { list: 'visit_type', code: 'V1', label: 'पुनः भेंट', sortOrder: 20, active: false },
    ]);
  });
});

describe('an ambiguous row is refused with its number and the cause', () => {
  test.each([
    ['town,T1,Name', 'list "town" is not one of site, sex, village'],
    ['village,,Name', 'code is empty'],
    ['village,V2', 'label is empty'],
    ['village,v1,Again', 'village "v1" is also in row 3'],
    ['village,V2,Name,1.000', 'sortOrder "1.000" must be a whole number'],
    ['village,V2,Name,1.5E+00', 'sortOrder "1.5E+00" must be a whole number'],
    ['village,V2,Name,1,maybe', 'active "maybe" must be yes or no'],
    ['village,V2,Name,1,yes,North,extra', '"extra" is under no heading'],
    ['village,1.23457E+11,Name', 'code "1.23457E+11" is a number that a spreadsheet shortened'],
    ['village,V2,R\uFFFDo', 'label "R\uFFFDo" was damaged'],
    ['village,V2,#N/A', 'label "#N/A" was damaged'],
    [`village,${'9'.repeat(65)},Name`, `code "${'9'.repeat(40)}…" is over 64 characters`],
    ['village,V2,"Open quote\nvillage,V3,Next', 'a quotation mark is out of place'],
  ])('%s', async (row, cause) => {
    const file = ['Title', CLEAN[0], 'village,V1,"Two\nlines"', '', row].join('\n');
    await expect(read(file)).rejects.toThrow(`Nothing was imported.\nRow 5: ${cause}`);
  });
});

describe('a file that cannot be read says what to do', () => {
  test.each([
    ['Windows-1252', Buffer.from('list,code,label\nvillage,V1,Río', 'latin1'), /not UTF-8.*"CSV UTF-8"/],
    ['UTF-16 with no byte-order mark', Buffer.from('list,code,label', 'utf16le'), /no header row.*"CSV UTF-8"/],
    ['empty', '', /no header row with the columns list, code, label/],
    ['a missing column', 'list,code\nvillage,V1', /no header row/],
    ['a misspelt column', 'list,code,label,activ', /Row 1: the column "activ" may mean active/],
    ['a column twice', 'list,code,label,Label', /Row 1: there are two label columns/],
    ['an entry above the header', 'village,V1,Lost\nlist,code,label', /Row 1: .*above the header/],
    ['too many bytes', Buffer.alloc(SERVER_LIMITS.importBytes + 1), /over 10 MiB. Split it/],
    ['too many rows', `list,code,label\n${'sex,F,F\n'.repeat(100_001)}`, /over 100000 rows. Split it/],
    ['too many cells', `list,code,label${'\n'.repeat(2_000_000)}`, /over 2000000 cells/],
    ['many faults', `list,code,label\n${'x,y,z\n'.repeat(25)}`, /Row 21: .*\n… and 5 more/],
  ])('%s', async (_name, file, message) => {
    await expect(read(file)).rejects.toThrow(message);
  });
});
