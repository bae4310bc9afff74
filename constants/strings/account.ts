import { OFFLINE_DAYS } from '@/lib/domain/session';
import type { Role } from '@/lib/domain/wire/accounts';

import { counted } from './common';

export const signIn = {
  title: 'Sign in',
  tagline: 'Register patients with or without signal.',
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show',
  hidePassword: 'Hide',
  enterEmail: 'Enter your e-mail address',
  enterPassword: 'Enter your password',
  wrongCredentials: 'Wrong credentials',
  disabled: 'Account disabled',
  firstNeedsInternet: 'No connection – first sign-in needs internet',
  needsInternet: 'No connection – signing in needs internet',
  tooManyTries: 'Too many tries. Wait a few minutes, then try again.',
  expired: `It has been over ${OFFLINE_DAYS} days. Sign in to upload, or go on working offline.`,
  again: 'Records on this phone stay, whoever signs in.',
  continueOffline: 'Continue offline',
};

export const sitePicker = {
  title: 'Choose your site',
  sites: 'Sites',
  closed: (name: string): string => `The office has closed ${name}. Choose another site. Saved records keep theirs.`,
  downloading: 'Downloading sites and lists…',
  notDownloaded: 'The sites and lists have not been downloaded. Connect to the internet and try again.',
  noSites: 'The office has not added any sites yet.',
};

export const settings = {
  site: 'Site',
  changeSite: 'Change site',
  autoUpload: 'Auto-upload',
  anyConnection: 'On any connection',
  wifiOnly: 'On Wi-Fi only',
  account: 'Account',
  roles: { registrar: 'Registrar', supervisor: 'Supervisor' } satisfies Record<Role, string>,
  device: 'Device ID',
  signInAgain: 'Sign in again',
  switchUser: 'Switch user',
  signOut: 'Sign out',
  notUploaded: (count: number): string => `${counted(count, 'record')} not uploaded`,
  blockedBody: 'You can sign out once they are uploaded. A colleague can sign in without your signing out.',
  allSentTitle: 'Everything is uploaded',
  offlineTitle: 'Sign out while offline?',
  offlineBody: 'Signing back in needs internet. Until then nobody can register patients on this phone.',
};
