import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { frozenFile } from '../../released/frozen';
import { scratchFolder } from '../../server/harness';
import { Device } from '../../support/device';
import { openDeviceCopy } from '../../support/deviceDatabase';
import { apiOver } from '../../support/link';
import { SUPERVISOR_VIEW } from './support';

/** A release's database, not yet launched, on a device with no signal. */
export function released(release) {
  const file = path.join(scratchFolder(), 'patients.db');
  const device = new Device(openDeviceCopy(frozenFile('device.db', release), file));
  onTestFinished(device.files.close);
  return {
    device,
    launch: () => device.launch(apiOver(async () => null, null)),
    damage(change) {
      device.files.close();
      writeFileSync(file, change(readFileSync(file)));
    },
  };
}

export async function contentsOf({ records }, which = 'all') {
  const opened = [];
  for (const { localId, status } of await records.page(SUPERVISOR_VIEW, { search: '', status: null })) {
    if (which === 'all' || status !== 'uploaded') opened.push((await records.open(SUPERVISOR_VIEW, localId))?.patient);
  }
  return opened.filter(Boolean);
}
