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

export const damage = {
  repairing: 'Repairing the records',
  keepOpen: 'Keep the app open. With many records this can take a few minutes.',
  repaired: 'The file of records was damaged, and is repaired.',
  uploaded: (count: number) => `${counted(count, 'uploaded record')} can’t be read here. The office is not affected.`,
  unsent: (count: number | null) =>
    `${count === null ? 'Records may have been' : `${counted(count, 'record')} ${count === 1 ? 'was' : 'were'}`} lost before upload. Tell your supervisor.`,
  awaitsRepair:
    'Uploaded records are hidden until a damaged file is repaired. You can go on working. Delete some photos or videos, then restart the phone.',
  dismiss: 'I have noted this',
};
