import { counted } from './common';

const KEEP_THE_APP = 'Don’t uninstall the app or clear its data: that would delete the records.';

/** Why the app could not start, by the error's code. */
export const launchTroubles: Record<string, string> & { failed: string } = {
  failed: `Nothing was changed. Restart the phone and try again. ${KEEP_THE_APP}`,
  disk_full: `The phone’s storage is full. Delete some photos or videos, then try again. ${KEEP_THE_APP}`,
  damaged: `The file of records can’t be read. It has been left as it is. Tell your supervisor. ${KEEP_THE_APP}`,
  newer_format: `The records were saved by a newer version of this app. Install that version. ${KEEP_THE_APP}`,
  key_unavailable: `The phone can’t unlock the records just now. Try again, or restart the phone. ${KEEP_THE_APP}`,
  key_lost:
    'The key to the records is gone from this phone, so they can’t be read. Records that were uploaded are safe at the office. Restart the phone and try again first.',
  no_encryption:
    'This copy of the app was built without encryption, so it won’t store patients. Ask the office for another.',
  bad_server_address: 'This copy of the app was built without an HTTPS server address. Ask the office for another.',
  open_elsewhere: 'The preview is open in another tab. Close that tab, then try again.',
  insecure_page: 'Browsers store the preview’s records only on localhost or over HTTPS. Open it that way.',
};

export const trouble = {
  launchTitle: 'Can’t open the records',
  setAside: 'Start again',
  setAsideTitle: 'Set the old records aside?',
  setAsideBody:
    'The old file is kept on the phone, but the app starts empty. Patients who were not uploaded must be registered again. You will need internet to sign in.',
  setAsideConfirm: 'Set aside',
  notRepaired: `The file of records is damaged, and could not be repaired. Restart the app, and tell your supervisor. ${KEEP_THE_APP}`,
  crashTitle: 'Something went wrong',
  crashBody: 'Saved records are safe. If you were filling in a form, it will be offered back.',
  reopen: 'Reopen the app',
};

const lostParts = {
  records: 'Some records can’t be read, and the phone can’t tell which. Tell your supervisor.',
  history: 'Some of the upload history was lost.',
  typing: 'An unfinished form may have been lost.',
  deletions: 'The office may still have a record that was deleted here. Tell your supervisor.',
  lists: 'Some choices may be missing from the lists until the phone has been online. Save drafts meanwhile.',
  settings: 'Some settings were lost.',
};

export const damage = {
  title: 'Damaged file',
  repairing: 'Repairing the records',
  keepOpen: 'Keep the app open. With many records this can take a few minutes.',
  headline(lost: number): string {
    const cost = lost > 0 ? `${counted(lost, 'record')} can’t be read.` : 'See what was lost.';
    return `The file of records was damaged, and has been repaired. ${cost}`;
  },
  view: 'See details',
  dismiss: 'I have noted this',
  lost: (count: number) => `${counted(count, 'record')} can’t be read. Register again:`,
  lostButUploaded: (count: number) => `${counted(count, 'uploaded record')} can’t be read here. The office has:`,
  unnamed: (count: number) => `${counted(count, 'record')} with no readable name. Ask the office what it has.`,
  lostParts,
  toRepair: (count: number) =>
    count === 1
      ? '1 record needs repair: some of its values were lost. Edit it and submit it again, or delete it.'
      : `${count} records need repair: some of their values were lost. Edit each and submit it again, or delete it.`,
  open: (name: string) => `Open ${name}`,
};
