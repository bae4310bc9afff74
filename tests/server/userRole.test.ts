import { expect, test } from 'vitest';

import { bundledCommand } from './command';
import { ENGINES, REGISTRAR, startApi } from './harness';

const commandOn = bundledCommand();

test.each(ENGINES)('"user role" changes a role on %s, and refuses an unknown role or account', async (engine) => {
  const { location, device } = await startApi(engine);
  const changeRole = (...args) => commandOn(location).run(['user', 'role', ...args]);
  const role = async () => (await device.send('/auth/me')).body.role;

  expect(await changeRole(REGISTRAR, 'admin')).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/registrar, supervisor/),
  });
  expect(await changeRole('nobody@example.org', 'supervisor')).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/No account/),
  });
  expect(await role()).toBe('registrar');
  expect(await changeRole(' Registrar@Example.org', 'supervisor')).toMatchObject({ code: 0 });
  expect(await role()).toBe('supervisor');
});
