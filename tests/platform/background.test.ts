import { expect, onTestFinished, test, vi } from 'vitest';

import { PASSWORD, REGISTRAR } from '../support/accounts';
import { formText } from '../support/phone';
import { startTestServer } from '../support/server';
import { fakePhone } from './fakePhone';

/** One record is Pending, the app has been closed, and the system has started its entry file with no screen. */
async function wokenPhone({ wifiOnly }) {
  const phone = fakePhone();
  const server = await startTestServer();
  onTestFinished(server.close);
  // Only a development build may talk to a server on plain HTTP.
  vi.stubGlobal('__DEV__', true);
  vi.stubEnv('EXPO_PUBLIC_API_URL', server.url);

  const app = await (await import('@/lib/deviceServices')).getServices();
  await app.sessions.signIn(REGISTRAR, PASSWORD);
  await app.masterSync.pull('changes');
  await app.settings.setWifiOnly(wifiOnly);
  const editor = await app.forms.open(await app.sessions.current(), {
    kind: 'new',
    siteId: (await app.lists.sites())[0].id,
  });
  editor.type(formText());
  await editor.save('submit');

  phone.restart();
  await import('@/index');
  return { phone, server, runTask: phone.tasks.get('upload-patients') };
}

test.each([
  [{ wifiOnly: true }, { isConnected: true, type: 'WIFI' }, 1],
  [{ wifiOnly: true }, { isConnected: true, type: 'CELLULAR' }, 0],
  [{ wifiOnly: false }, { isConnected: true, type: 'CELLULAR', isInternetReachable: false }, 1],
  [{ wifiOnly: false }, { isConnected: false, type: 'NONE' }, 0],
])('with %j on %j the background task uploads %i', async (settings, network, uploaded) => {
  const { phone, server, runTask } = await wokenPhone(settings);
  phone.network = network;
  expect(await runTask()).toBe(uploaded ? 'new data' : 'no data');
  expect(await server.exportPatients()).toHaveLength(uploaded);
});

test('a task that meets a locked keystore fails, and the next one works', async () => {
  const { phone, runTask } = await wokenPhone({ wifiOnly: false });
  const logged = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  onTestFinished(() => logged.mockRestore());
  phone.keystoreLocked = true;
  expect(await runTask()).toBe('failed');
  phone.keystoreLocked = false;
  expect(await runTask()).toBe('new data');
});

test('the task and the screens share one uploader', async () => {
  const { runTask } = await wokenPhone({ wifiOnly: false });
  const { getServices } = await import('@/lib/deviceServices');
  const [fromTask, fromScreen] = await Promise.all([
    runTask(),
    getServices().then(({ uploader }) => uploader.run('manual')),
  ]);
  expect([fromTask, fromScreen]).toEqual(['new data', { end: 'nothing_due', uploaded: 0, failed: 0 }]);
});

test('the task is scheduled in seconds, and outlives a closed app and a restart', async () => {
  const phone = fakePhone();
  await (await import('@/lib/platform/backgroundTask')).scheduleBackgroundTask();
  expect(phone.registerTask).toHaveBeenCalledWith('upload-patients', {
    minimumInterval: 900,
    stopOnTerminate: false,
    startOnBoot: true,
  });
});

test.each(['http://registry.example.org', 'registry.example.org', ''])(
  'a release build refuses the address "%s"',
  async (address) => {
    fakePhone();
    const { serverAddress } = await import('@/lib/platform/serverAddress');
    vi.stubEnv('EXPO_PUBLIC_API_URL', address);
    expect(serverAddress).toThrow('bad_server_address');
    vi.stubEnv('EXPO_PUBLIC_API_URL', 'https://registry.example.org');
    expect(serverAddress()).toBe('https://registry.example.org');
  },
);
