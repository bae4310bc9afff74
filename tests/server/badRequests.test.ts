import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { SERVER_LIMITS } from '@/server/limits';

import { aPatient, ENGINES, patients, scratchFolder, startApi, type Reply } from './harness';

const POST_ROUTES = ['/auth/login', '/patients/batch', '/patients/withdraw'];

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string16bits(),
  fc.constantFrom('\0', 'a\0b', '\uD800', '', ' ', 2 ** 31, 1e308, -1, 0.5, 5e-324, '37', true, [], {}, null),
  fc.constantFrom('0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z', '2027-02-30', "'; drop table patients; --"),
  fc.constant('x'.repeat(5000)),
);

function expectRefusal(reply: Reply, status: number) {
  expect({ status: reply.status, body: reply.body }).toEqual({ status, body: { error: expect.any(String) } });
  expect(reply.headers.get('cache-control')).toBe('no-store');
  expect(Date.parse(reply.headers.get('date')!)).not.toBeNaN();
}

describe.each(ENGINES)('bad requests on %s', (engine) => {
  test('a malformed, mistyped or oversized body gets a 4xx with {error}', async () => {
    const { device } = await startApi(engine);
    for (const route of POST_ROUTES) {
      const post = (body: BodyInit, headers = {}) => device.send(route, { method: 'POST', body, headers });
      for (const body of ['', '{"patients": [{"givenName": "Cut', 'null', '[]', '{}', '<html>', '['.repeat(8000)]) {
        expectRefusal(await post(body), 400);
      }
      expectRefusal(await post(new Uint8Array([0x22, 0xff, 0x22])), 400);
      expectRefusal(await post('{}', { 'content-type': 'text/plain' }), 415);
      const limit = route === '/patients/batch' ? SERVER_LIMITS.batchBytes : SERVER_LIMITS.otherBodyBytes;
      expectRefusal(await post(' '.repeat(limit + 1)), 413);
    }
  });

  test('more than 20, a bad time and an unknown route are refused', async () => {
    const { device, exportPatients } = await startApi(engine);
    expectRefusal(await device.upload(...patients(21)), 400);
    expectRefusal(await device.withdraw(...patients(21).map(({ localId }) => localId)), 400);
    expectRefusal(await device.withdraw('not-a-uuid'), 400);
    for (const query of ['yesterday', '%00', '2027-02-30T00:00:00.000Z', 'a&since=b', '9999-12-31T23:59:59-23:00']) {
      expectRefusal(await device.send(`/master?since=${query}`), 400);
    }
    expectRefusal(await device.send('/%zz'), 400);
    for (const route of ['/', '/health/', '/patients/batch']) expectRefusal(await device.send(route), 404);
    expect(await exportPatients()).toEqual([]);
  });

  test('20 records at every limit, with every character escaped, fit in one body', async () => {
    const { device, importMaster } = await startApi(engine);
    const code = 'é'.repeat(64);
    const lists = ['site', 'sex', 'village', 'id_doc_type', 'visit_type', 'program', 'payer'];
    await importMaster(['list,code,label', ...lists.map((list) => `${list},${code},Long`)].join('\n'));
    const name = '\u{20BB7}\u{E0100}\u{E0100}\u{E0100}'.repeat(60);
    const codes = { siteId: code, sexCode: code, villageCode: code, idDocTypeCode: code, visitTypeCode: code };
    const texts = { givenName: name, familyName: name, idDocNumber: '😀'.repeat(64), notes: '😀'.repeat(2000) };
    const largest = { ...codes, ...texts, programCode: code, payerCode: code, createdBy: code };
    const body = JSON.stringify({ patients: patients(20).map((patient) => ({ ...patient, ...largest })) }).replace(
      /[^ -~]/g,
      (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
    expect(body.length).toBeGreaterThan(650_000);
    const { results } = (await device.send('/patients/batch', { method: 'POST', body })).body;
    expect(results).toEqual(Array(20).fill(expect.objectContaining({ ok: true })));
  });

  test('each bad record is refused alone, naming the field and never the value', async () => {
    const { device, exportPatients } = await startApi(engine);
    const { vitals } = aPatient();
    const faults: [object, string][] = [
      [{ givenName: 'Ruma2' }, 'givenName: bad_character'],
      [{ familyName: 'a'.repeat(61) }, 'familyName: too_long'],
      [{ notes: 'a\0b' }, 'notes: bad_character'],
      [{ notes: 'a'.repeat(2001) }, 'notes: too_long'],
      [{ villageCode: 'V1\0' }, 'villageCode: custom'],
      [{ dateOfBirth: '2001-02-30', estimatedAgeYears: null }, 'dateOfBirth: no_such_date'],
      [{ vitals: { ...vitals, pulseBpm: '72' } }, 'vitals.pulseBpm: invalid_type'],
      [{ vitals: { ...vitals, systolic: 80, diastolic: 90 } }, 'diastolic: not_below_systolic'],
    ];
    const bad = faults.map(([fields]) => aPatient(fields));
    const good = { ...aPatient(), ...JSON.parse('{"__proto__": {"a": 1}, "constructor": {"prototype": {}}}') };
    expect((await device.upload(null, ...bad, good)).body.results).toEqual([
      { localId: null, serverId: null, ok: false, error: 'record: invalid_type' },
      ...bad.map(({ localId }, index) => ({ localId, serverId: null, ok: false, error: faults[index]![1] })),
      { localId: good.localId, serverId: expect.any(String), ok: true },
    ]);
    expect(await exportPatients()).toMatchObject([{ localId: good.localId }]);
  });

  test('any value in any field is refused or stored unchanged, and never fails its batch', async () => {
    const { device, exportPatients } = await startApi(engine);
    const { vitals, ...fields } = aPatient();
    const spoilt = fc.oneof(
      fc.tuple(fc.constantFrom('vitals', ...Object.keys(fields)), oddValue).map(([key, value]) => ({ [key]: value })),
      fc
        .tuple(fc.constantFrom(...Object.keys(vitals)), oddValue)
        .map(([key, value]) => ({ vitals: { ...vitals, [key]: value } })),
    );
    const accepted = new Map<string, any>();
    const property = fc.asyncProperty(fc.array(spoilt, { minLength: 19, maxLength: 19 }), async (changes) => {
      const sent = [aPatient(), ...changes.map((change) => JSON.parse(JSON.stringify(aPatient(change))))];
      const { status, body } = await device.upload(...sent);
      expect(status).toBe(200);
      expect(body.results).toHaveLength(20);
      expect(body.results[0].ok).toBe(true);
      sent.forEach((patient, index) => body.results[index].ok && accepted.set(patient.localId, patient));
    });
    await fc.assert(property, { numRuns: 200 });

    const exported = await exportPatients();
    expect(exported).toHaveLength(accepted.size);
    for (const stored of exported) {
      const sent = accepted.get(stored.localId);
      expect(stored).toMatchObject({ ...sent, vitals: { ...sent.vitals, bmi: stored.vitals.bmi } });
    }
  });

  test('no body of any shape gets a 5xx', async () => {
    const { device } = await startApi(engine);
    const field = fc.oneof(oddValue, fc.array(oddValue, { maxLength: 3 }));
    const body = fc.oneof(oddValue, fc.record({ email: field, password: field, patients: field, localIds: field }));
    const property = fc.asyncProperty(fc.constantFrom(...POST_ROUTES), body, async (route, sent) => {
      expect((await device.post(route, sent)).status).toBeLessThan(500);
    });
    await fc.assert(property, { numRuns: 500 });
  });
});

test('the preview is served beside the API, and nothing outside its folder is', async () => {
  const folder = scratchFolder();
  const previewDir = path.join(folder, 'web');
  const asset = 'assets/node_modules/@scope/engine.wasm';
  mkdirSync(path.dirname(path.join(previewDir, asset)), { recursive: true });
  writeFileSync(path.join(previewDir, asset), 'wasm');
  writeFileSync(path.join(previewDir, 'index.html'), '<title>Preview</title>');
  writeFileSync(path.join(folder, 'outside.txt'), 'outside');
  const { url, stranger } = await startApi('SQLite', { previewDir });

  expect(await (await fetch(url)).text()).toBe('<title>Preview</title>');
  expect((await fetch(`${url}/${asset}`)).headers.get('content-type')).toBe('application/wasm');
  expectRefusal(await stranger.pull(), 401);
  for (const route of ['/missing.js', '/..%2Foutside.txt', '/%00', '/assets/', `/${'a'.repeat(3000)}`]) {
    expect([400, 403, 404]).toContain((await stranger.send(route)).status);
  }
});
