import { afterAll, beforeAll, expect, test } from 'vitest';

import { Engine } from './support/engine';

let engine: Engine;
beforeAll(() => void (engine = new Engine()));
afterAll(() => engine.stop());

async function faultsOf(source: string) {
  await engine.run(source);
  return engine.faults.splice(0);
}

test.each([
  '[2, 1].toSorted()',
  'new Uint8Array(1).toReversed()',
  'Object.groupBy([], String)',
  'new Map().values().map(String)',
  'crypto.randomUUID()',
  'globalThis.crypto.subtle',
  'new FinalizationRegistry(String)',
  "new Intl.PluralRules('en')",
])('%s is a fault, though it is caught', async (expression) => {
  expect(await faultsOf(`try { ${expression} } catch {}`)).toHaveLength(1);
  expect(await faultsOf(`Promise.resolve().then(async () => ${expression}).catch(String)`)).toHaveLength(1);
});

test.each([
  '[2, 1].toReversed()',
  '[2, 1].toSorted?.()',
  "typeof crypto === 'undefined'",
  "try { JSON.parse('{') } catch {}",
])('%s is no fault', async (source) => {
  expect(await faultsOf(source)).toEqual([]);
});
