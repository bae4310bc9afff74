import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createHttpApi } from '@/lib/api/httpApi';
import { reportError } from '@/lib/platform/crashReports';
import { openDeviceStore } from '@/lib/platform/database';
import { network } from '@/lib/platform/network';
import { secret } from '@/lib/platform/secrets';
import { serverAddress } from '@/lib/platform/serverAddress';
import type { PassResult } from '@/lib/sync/uploader';
import { launchUseCases, type UseCases } from '@/lib/useCases';

let launched: Promise<UseCases> | undefined;

async function launch(): Promise<UseCases> {
  const api = createHttpApi({ baseURL: serverAddress() });
  return launchUseCases({
    api,
    store: await openDeviceStore(),
    network,
    token: secret('token'),
    preferences: AsyncStorage,
    now: () => Date.now(),
    newId: randomUUID,
    report: reportError,
  });
}

/** The screens and the background task share one database connection and one uploader. */
export function getServices(): Promise<UseCases> {
  launched ??= launch().catch((error: unknown) => {
    launched = undefined;
    throw error;
  });
  return launched;
}

export async function uploadInBackground(): Promise<PassResult> {
  return (await getServices()).uploader.run('automatic');
}
