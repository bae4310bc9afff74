import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';

import { createHttpApi } from '@/lib/api/api';
import { reportError } from '@/lib/platform/crashReports';
import { openDeviceStore } from '@/lib/platform/database';
import { inFront, leftFront } from '@/lib/platform/leftFront';
import { network } from '@/lib/platform/network';
import { secret } from '@/lib/platform/secrets';
import { serverAddress } from '@/lib/platform/serverAddress';
import { launchServices, type Services } from '@/lib/services';
import { createLanguageChoices } from '@/lib/session/languageChoices';
import { slowHash } from '@/lib/session/slowHash';
import { createLongWorkState } from '@/lib/storage/longWork';
import type { PassResult } from '@/lib/sync/uploader';

export const languageChoices = createLanguageChoices({ preferences: AsyncStorage, report: reportError });
export const longWork = createLongWorkState();

let launched: Promise<Services> | undefined;

async function launch(): Promise<Services> {
  const api = createHttpApi({ baseURL: serverAddress() });
  return launchServices({
    api,
    store: await openDeviceStore(longWork.show),
    network,
    leftFront,
    inFront,
    secret,
    preferences: AsyncStorage,
    now: () => Date.now(),
    uptime: () => performance.now(),
    appVersion: Constants.expoConfig?.version ?? '',
    newId: randomUUID,
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    slowHash,
    report: reportError,
  });
}

/** The screens and the background task share one database connection and one uploader. */
export function getServices(): Promise<Services> {
  launched ??= launch().catch((error: unknown) => {
    launched = undefined;
    throw error;
  });
  return launched;
}

export async function uploadInBackground(signal: AbortSignal): Promise<PassResult> {
  const { uploader, sessions } = await getServices();
  const result = await uploader.run('background', { signal });
  // A lost phone may never be opened with a connection again.
  await sessions.checkTokensBefore(signal);
  return result;
}
