import { OFFLINE_DAYS } from '@/lib/domain/accounts/session';
import { MINUTE, SECOND } from '@/lib/domain/time/moments';
import type { Role } from '@/lib/domain/wire/accounts';

import { counted, firstFew } from './common';

function duration(ms: number): string {
  return ms > MINUTE ? counted(Math.ceil(ms / MINUTE), 'minute') : counted(Math.ceil(ms / SECOND), 'second');
}

export const signIn = {
  title: 'Sign in',
  busy: 'Signing in…',
  knownHere: 'On this phone before: no signal needed',
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show',
  hidePassword: 'Hide',
  enterEmail: 'Enter your e-mail address',
  enterPassword: 'Enter your password',
  wrongCredentials: 'Wrong credentials',
  disabled: 'Account disabled',
  firstNeedsInternet: 'No connection – first sign-in needs internet',
  offlineRule: 'After that, your password works on this phone with no signal.',
  newPasswordHelp: 'A new password needs internet once. Until then, use your old one.',
  disabledHelp: 'Every record is still on this phone. A colleague can sign in and upload them.',
  oldPasswordHelp: 'The office no longer accepts that password. Every record is still on this phone.',
  tooManyTries: (wait?: number): string =>
    `Too many tries. Wait ${wait ? duration(wait) : 'a few minutes'}, then try again.`,
  needsPassword: 'Enter your password to go on. Your records are still on this phone.',
  mayContinueOffline: `It has been over ${OFFLINE_DAYS} days. Sign in to upload, or go on working offline.`,
  continueOffline: 'Continue offline',
};

const NAMES_SHOWN = 5;

export const handover = {
  handOver: 'Hand over drafts',
  staying: (count: number): string => `${counted(count, 'draft')} will stay with you`,
  going: (count: number): string => `${counted(count, 'draft')} will go to the next user`,
  names: (names: string[]): string => firstFew(names, NAMES_SHOWN),
  canUndo: 'You can take them back in Settings.',
  title: 'Drafts you handed over',
  unfinished: (count: number): string => `${counted(count, 'draft')} not submitted yet`,
  takeBack: 'Take back drafts',
  takenBack: 'The drafts are in your list again.',
};

export const settings = {
  site: 'Site',
  noSite: 'No open site is chosen',
  changeSite: 'Change site',
  autoUpload: 'Auto-upload',
  anyConnection: 'On any connection',
  wifiOnly: 'On Wi-Fi only',
  account: 'Account',
  roles: { registrar: 'Registrar', supervisor: 'Supervisor' } satisfies Record<Role, string>,
  device: 'Device ID',
  switchUser: 'Switch user',
  signOut: 'Sign out',
  notUploaded: (count: number): string => `${counted(count, 'record')} not uploaded`,
  blockedBody: 'You can sign out once they are uploaded. To hand the phone to a colleague now, switch user.',
  signOutTitle: 'Sign out?',
  canReturnOffline: 'Records stay on this phone, and you can sign back in with no signal.',
  needsInternetToReturn: 'Records stay on this phone. Signing back in needs internet.',
  draftsStay: (count: number): string => `${counted(count, 'draft')} on this phone will not upload until submitted.`,
  deletionsWait: (count: number): string =>
    `${counted(count, 'deletion')} still to be sent. The office won’t know until someone signs in here with internet.`,
};
