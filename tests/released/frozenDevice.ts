import path from 'node:path';

import { onTestFinished } from 'vitest';

import { launchServices } from '@/lib/services';
import { slowHash } from '@/lib/session/slowHash';

import { scratchFolder } from '../server/harness';
import { Device } from '../support/device';
import { openDeviceCopy } from '../support/deviceDatabase';
import { apiOver } from '../support/link';
import { frozenFile, frozenJson } from './frozen';
import { frozenServer } from './frozenServer';

/** Today's app and server on what a release stored, at the moment when that was frozen. */
export async function frozenDevice(release: number) {
  const { time, keystore, preferences } = frozenJson('device.json', release);
  const file = path.join(scratchFolder(), 'patients.db');
  const device = new Device(openDeviceCopy(frozenFile('device.db', release), file));
  onTestFinished(() => device.files.close());
  device.time = time;
  for (const [name, value] of Object.entries<string>(keystore)) device.secrets.set(name, value);
  for (const [key, value] of Object.entries<string>(preferences)) device.preferences.set(key, value);
  const server = await frozenServer('SQLite', release);
  const link = async (request) => (device.connection.connected ? request.deliver() : null);
  const { dependencies } = await device.launch(apiOver(link, server));
  // The stored passwords went through the real hash, which other tests have no time for.
  return { device, server, store: dependencies.store, app: await launchServices({ ...dependencies, slowHash }) };
}
