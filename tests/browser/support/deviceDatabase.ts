import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { BrowserContext, Page } from '@playwright/test';
import Sqlite from 'better-sqlite3';

import { fileName } from '@/lib/storage/sqlite/files';

/** expo-sqlite keeps each file under a random name, behind a header that starts with its real one. */
const HEADER = 4096;
const CHUNK = 4_000_000;

type Operation = { name: string; header: number; write?: { at: number; base64: string } };

async function inBrowser({ name, header, write }: Operation) {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of (folder as unknown as { values(): AsyncIterable<FileSystemFileHandle> }).values()) {
    const file = await handle.getFile();
    if (!(await file.slice(0, 512).text()).split('\0')[0]!.endsWith(`/${name}`)) continue;
    if (!write) {
      const bytes = new Uint8Array(await file.slice(header).arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    }
    const stream = await handle.createWritable({ keepExistingData: true });
    await stream.truncate(header + write.at);
    await stream.write({
      type: 'write',
      position: header + write.at,
      data: Uint8Array.from(atob(write.base64), (c) => c.charCodeAt(0)),
    });
    await stream.close();
  }
  return '';
}

async function replace(page: Page, name: string, content: Buffer) {
  for (let at = 0; at === 0 || at < content.length; at += CHUNK) {
    await page.evaluate(inBrowser, {
      name,
      header: HEADER,
      write: { at, base64: content.subarray(at, at + CHUNK).toString('base64') },
    });
  }
}

async function countSetAside() {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('set-aside');
  return (await Array.fromAsync(folder.keys())).length;
}

/** Hands `change` the closed preview's main file, or its second copy, and puts the file back afterwards. */
export async function changeDatabaseFile(
  context: BrowserContext,
  url: string,
  change: (file: string) => unknown,
  which: 'main' | 'copy' = 'main',
) {
  const folder = mkdtempSync(path.join(tmpdir(), 'preview-'));
  const page = await context.newPage();
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(`${url}/blank`);
  await page.evaluate((name) => navigator.locks.request(name, () => undefined), fileName(1));
  const inUse = fileName(which === 'copy' ? which : (await page.evaluate(countSetAside)) + 1);
  const file = path.join(folder, inUse);
  for (const name of [inUse, `${inUse}-wal`])
    writeFileSync(path.join(folder, name), await page.evaluate(inBrowser, { name, header: HEADER }), 'base64');
  if (statSync(`${file}-wal`).size > 0) runningSql('PRAGMA wal_checkpoint')(file);
  await change(file);
  await replace(page, inUse, readFileSync(file));
  await replace(page, `${inUse}-wal`, Buffer.alloc(0));
  await page.close();
  rmSync(folder, { recursive: true });
}

export const runningSql = (sql: string) => (file: string) => new Sqlite(file).exec(sql).close();

export const zeroingRootOf = (table: string) => (file: string) => {
  const database = new Sqlite(file);
  const page = database.prepare('SELECT rootpage FROM sqlite_master WHERE name = ?').pluck().get(table) as number;
  const size = database.pragma('page_size', { simple: true }) as number;
  database.close();
  writeFileSync(file, readFileSync(file).fill(0, (page - 1) * size, page * size));
};
