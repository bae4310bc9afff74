import { countNotUploaded } from '@/lib/storage/notUploaded';

import { learnOfficeChanges } from './officeChanges';
import { anyDue, checkIn, pauseAfter, type Pass, type PassEnd } from './pass';
import { sendRecords } from './sendRecords';
import { pausesQueue } from './verdicts';
import { sendWithdrawals } from './withdrawals';

/**
 * Sends what is due, and learns what the office has changed.
 * With `onlyIfDue` it leaves the network alone unless it has a reason not to.
 */
export async function runUploadPass(pass: Pass, onlyIfDue: boolean): Promise<PassEnd> {
  if (pass.signal.aborted) return 'interrupted';
  await clearTheWay(pass);
  const reason = onlyIfDue ? await reasonToSkip(pass) : null;
  if (reason) return reason;

  let end = await checkInAndSend(pass);
  // The server was restored or replaced after the check-in. Another finds out what it has lost.
  if (end === 'declined') end = await checkInAndSend(pass);
  await reportNewCounts(pass);
  await learnOfficeChanges(pass);
  return end;
}

/** Ends what holds records back for no reason any more. */
async function clearTheWay({ dependencies, claims, gate, mode }: Pass): Promise<void> {
  await claims.requeueInterrupted();
  await claims.endGracePeriods(dependencies.now());
  if (mode === 'manual') await gate.retryToken();
}

async function reasonToSkip(pass: Pass): Promise<PassEnd | null> {
  const hasWork = (await anyDue(pass)) || (await waitsForAnswer(pass));
  return hasWork ? pass.gate.obstacle(pass.mode) : 'nothing_due';
}

/** Only the server's answer ends "Server not available", and tells whether a record with an added field may go. */
async function waitsForAnswer({ dependencies, checkIns }: Pass): Promise<boolean> {
  return !checkIns.lastWasHealthy() && (await dependencies.store.read(countNotUploaded)) > 0;
}

async function checkInAndSend(pass: Pass): Promise<PassEnd> {
  const health = await checkIn(pass);
  if (health === 'interrupted') return health;
  if (!(await anyDue(pass))) return 'nothing_due';
  if (health === 'unhealthy' && pass.mode !== 'manual') return 'unreachable';
  if (health !== 'healthy' && health !== 'unhealthy') return health;
  return (await sendDeletions(pass, health === 'healthy')) ?? sendRecords(pass);
}

/** Resolves to null unless the pass must end. A withdrawal that merely fails holds no record back. */
async function sendDeletions(pass: Pass, healthy: boolean): Promise<PassEnd | null> {
  const credentials = await pass.gate.enter(pass.mode);
  if (typeof credentials === 'string') return credentials;
  const failed = await sendWithdrawals(pass.dependencies, credentials.token, healthy, pass.signal);
  if (failed === 'declined') return failed;
  return failed && pausesQueue(failed.failure) ? pauseAfter(pass, credentials, failed) : null;
}

/** The check-in gave the office the counts as they were before any loss was found, and before anything was sent. */
async function reportNewCounts(pass: Pass): Promise<void> {
  if (!pass.signal.aborted && (await pass.checkIns.countsHaveChanged())) await checkIn(pass);
}
