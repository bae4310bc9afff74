import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

async function complaints(code, filePath = 'lib/domain/sample.ts') {
  const [{ messages }] = await eslint.lintText(`${code}\n`, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

test.each([
  '[2, 1].toSorted()',
  'Object.groupBy([], String)',
  'Array.fromAsync([])',
  'new Map().values().map(String)',
  "'a'.matchAll(/a/g).find(Boolean)",
  'new Set().keys().toArray()',
  "'a'.normalize('NFKD')",
  'crypto.randomUUID()',
  'globalThis.crypto',
  "Buffer.from('a')",
  'new Intl.Segmenter()',
  'new AbortController().signal.reason',
  'new AbortController().signal.throwIfAborted()',
  '/[\\p{L}--a]/v',
])('%s is refused in code that a phone runs, and nowhere else', async (expression) => {
  const code = `export const value = ${expression};`;
  for (const file of ['lib/domain/sample.ts', 'components/Sample.tsx', 'index.ts']) {
    expect(await complaints(code, file)).toEqual([expect.stringMatching(/^no-restricted-/)]);
  }
  for (const file of ['server/sample.ts', 'lib/platform/sample.web.ts']) {
    expect(await complaints(code, file)).toEqual([]);
  }
});

test.each([
  "Object.hasOwn({}, 'a')",
  '[1].at(-1)',
  '[1].findLast(Boolean)',
  "'a'.replaceAll(/(?<=\\p{L})a/gu, '')",
  'Object.values({}).map(String)',
  '[...new Map().values()].map(String)',
  'new Intl.Collator()',
])('Hermes has %s', async (expression) => {
  expect(await complaints(`export const value = ${expression};`)).toEqual([]);
});

test('sessions don’t import sync', async () => {
  const code = "export { createUploader } from '@/lib/sync/uploader';";
  expect(await complaints(code, 'lib/session/sample.ts')).toEqual(['import/no-restricted-paths']);
});
