import type { Credentials } from '@/lib/session/sessions';
import { setPassword } from '@/server/accounts/users';

import { REGISTRAR, SECOND_REGISTRAR } from './accounts';
import { BATCH, openClinic, type Clinic } from './clinic';
import { CHEAP_PASSWORD_COST } from './server';

export const LOGIN = '/auth/login';
export const LOGOUT = '/auth/logout';
export const ACCOUNT = '/auth/me';
export const DISABLED = '/auth/disabled';

/** The registrar is signed in, and the second registrar was before her. */
export async function sharedDevice() {
  const clinic = await openClinic(SECOND_REGISTRAR);
  const colleagueId = clinic.viewer.userId;
  await clinic.signIn(REGISTRAR);
  return Object.assign(clinic, { colleagueId });
}

export function cutOff(clinic: Clinic) {
  for (const path of [LOGIN, LOGOUT, ACCOUNT, DISABLED, BATCH, '/health', '/master'])
    clinic.faults.set(path, async () => null);
  clinic.device.setConnection({ connected: false });
}

export async function reconnect(clinic: Clinic) {
  clinic.faults.clear();
  clinic.device.setConnection({ connected: true });
  await clinic.app.sessions.checkTokens();
}

export const whoIsIn = async (clinic: Clinic) => (await clinic.app.sessions.current())?.email ?? null;

export const changePassword = (clinic: Clinic, email: string, password: string) =>
  setPassword(clinic.server.db, email, password, CHEAP_PASSWORD_COST);

export const tokenOf = async (clinic: Clinic) => ((await clinic.app.sessions.credentials()) as Credentials).token;

export async function works(clinic: Clinic, token: string) {
  const reply = await clinic.server.app.inject({ url: '/master', headers: { authorization: `Bearer ${token}` } });
  return reply.statusCode === 200;
}
