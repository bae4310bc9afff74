import { setImmediate as idle } from 'node:timers/promises';

import { hasExpired, pauseOf } from '@/lib/domain/accounts/session';
import { DAY, MINUTE } from '@/lib/domain/time/moments';

import { NOON } from '../support/device';
import { seededRandom } from '../support/random';
import { startInProcessServer } from '../support/server';
import { checkEnd, checkStep, versionOf } from './checks';
import { Clerk } from './clerk';
import { Reports } from './reports';
import { ANYONE, World } from './world';

const STEPS = 70;
const HOURS_LEFT_OPEN = 3;
const BATCH = '/patients/batch';
const MISTAKES = '/patients/mistakes';
const SECOND_DEVICES_SHARE = 0.3;
const SERVER_CLOCK_JUMP = 3650 * DAY;

const WEIGHTS = {
  register: 8,
  registerCrowd: 0.05,
  editAndSave: 8,
  openEditor: 3,
  type: 2,
  save: 3,
  closeEditor: 1,
  resumeOrDiscard: 3,
  remove: 3,
  sync: 10,
  uploadNow: 4,
  editAsUploadStarts: 3,
  backgroundTask: 3,
  backgroundDeadline: 1,
  moveRequest: 35,
  goodSignal: 4,
  deleteAfterLostReply: 1.5,
  restoreUnderBatch: 1.5,
  killWhileEditing: 1.5,
  restore: 1.5,
  signInThenRestore: 1,
  returnVisit: 3,
  correct: 3,
  erase: 1,
  link: 4,
  correctAroundRestore: 1.5,
  eraseThenRestore: 1,
  report: 3,
  reportWithSignal: 3,
  takeReportBack: 2,
  damageFile: 1.5,
  damageUnsentWork: 1,
  killBetweenFiles: 2,
  failBetweenFiles: 0.5,
  jumpServerClock: 0.3,
  lateArrival: 3,
  kill: 2,
  killSoon: 2,
  freeze: 2,
  failWrite: 2,
  signIn: 3,
  changePasswords: 0.3,
  jumpClock: 5,
  changeNetwork: 1,
};

/** What the phones share. */
interface Office {
  /** The server's database as it was at each earlier step, also in pasts that a restore has undone. */
  backups: Buffer[];
  /** Each version of a record that the server held when it was restored. */
  beforeRestores: Set<string>;
  seenUploaded: Set<string>;
  clockAhead: number;
  passwordsChanged: boolean;
  clerk: Clerk;
  reports: Reports;
}

async function observe(world: World, office: Office) {
  office.clerk.noteLearnt(world);
  await checkStep(world, office.seenUploaded);
}

function actionsIn(world: World, office: Office): Record<keyof typeof WEIGHTS, () => Promise<unknown> | void> {
  const { random, network, device, server } = world;
  const { clerk, reports } = office;
  const register = () => world.openNew().then(() => world.save());
  const editAndSave = () => world.openEdit().then(() => world.save());
  const upload = () => world.app.uploader.run(random.pick(['automatic', 'background', 'manual']));
  const letRun = () => world.act(async () => undefined);
  let deadline: AbortController | null = null;

  async function restore(backup = random.pick(office.backups.slice(random.chance(0.6) ? -12 : 0))) {
    for (const { localId, notes } of await server.exportPatients())
      office.beforeRestores.add(versionOf(localId, notes));
    await reports.noteComingRestore();
    await server.restore(backup);
    await clerk.noteRestore();
  }

  /** "Upload now", by someone who first sees to the signal and the sign-in. */
  async function startUpload() {
    device.setConnection({ connected: true });
    world.life.calm();
    if (pauseOf(await world.app.sessions.current(), device.time)) await world.signIn();
    await world.act(() => world.app.uploader.run('manual'));
  }

  async function deliver(count: number, until?: string) {
    await letRun();
    for (let left = count; left > 0 && network.inFlight[0] && network.inFlight[0].request.path !== until; left -= 1) {
      const { request, reply } = network.inFlight.shift()!;
      reply(await request.deliver());
      await letRun();
    }
  }

  /** Takes a pass as far as its batch, and leaves that one's fate to the caller. */
  async function nextBatch() {
    await startUpload();
    await deliver(4, BATCH);
    return network.inFlight[0]?.request.path === BATCH ? network.inFlight.shift() : undefined;
  }

  /** One whole pass on a good link. Resolves to false if the phone sent nothing, as when it was told to wait. */
  async function connect() {
    await deliver(Infinity);
    await startUpload();
    const connected = network.inFlight.some(({ request }) => request.path === '/health');
    await deliver(Infinity);
    await observe(world, office);
    return connected;
  }

  return {
    register: () => world.act(register),
    async registerCrowd() {
      for (let count = 0; count < 25; count += 1) await world.act(register);
    },
    editAndSave: () => world.act(editAndSave),
    openEditor: () => world.act(() => (random.chance(0.8) ? world.openEdit() : world.openNew())),
    type: () => world.act(async () => world.editor && world.type(world.editor)),
    save: () => world.act(() => world.save()),
    closeEditor: () => world.closeEditor(),
    resumeOrDiscard: () => world.act(() => world.resumeOrDiscard()),
    remove: () => world.act(() => world.remove()),
    sync: () => world.act(() => world.app.uploader.run('automatic')),
    uploadNow: () => world.act(() => world.app.uploader.run('manual')),
    backgroundTask() {
      const task = (deadline = new AbortController());
      return world.act(async () => {
        await world.app.uploader.run('background', { signal: task.signal });
        if (deadline === task) deadline = null;
      });
    },
    async backgroundDeadline() {
      if (!deadline) return;
      network.inFlight.forEach((each) => (each.abandoned = true));
      await world.act(async () => deadline?.abort());
    },

    // The health check passes, and an edit lands somewhere among the steps of claiming a batch.
    async editAsUploadStarts() {
      await world.act(upload);
      const at = network.inFlight.findIndex(({ request }) => request.path === '/health');
      const [health] = at === -1 ? [] : network.inFlight.splice(at, 1);
      health?.reply(await health.request.deliver());
      await world.act(async () => {
        for (let ticks = random.between(0, 400); ticks > 0; ticks -= 1) await Promise.resolve();
        await editAndSave();
      });
    },

    async moveRequest() {
      if (network.inFlight.length === 0) await world.act(upload);
      const [next] = network.inFlight.splice(random.between(0, network.inFlight.length - 1), 1);
      const fate = next && (await network.decide(next));
      await letRun();
      return next && `${next.request.path} ${fate}`;
    },
    async goodSignal() {
      await startUpload();
      await deliver(random.between(2, 8));
    },
    async deleteAfterLostReply() {
      await world.act(register);
      const batch = await nextBatch();
      await batch?.request.deliver();
      batch?.reply(null);
      office.backups.push(server.backUp());
      await deliver(2);
      await world.act(() => world.remove([...world.saved.keys()].at(-1)));
      await startUpload();
      await deliver(3);
    },
    async restoreUnderBatch() {
      await world.act(register);
      const batch = await nextBatch();
      await restore();
      batch?.reply(await batch.request.deliver());
      await deliver(random.between(0, 3));
    },
    async killWhileEditing() {
      await world.act(() => world.openEdit().then(() => world.editor && world.type(world.editor)));
      await world.act(async () => world.life.kill());
    },
    lateArrival: () => network.deliverOneLate(),

    restore: () => restore(),
    async signInThenRestore() {
      const backup = server.backUp();
      await world.signIn();
      await world.act(register);
      await startUpload();
      await deliver(4);
      await observe(world, office);
      await restore(backup);
    },
    returnVisit: () => world.act(() => world.openNew().then(() => (world.linkForm(), world.save()))),
    correct: () => clerk.correct(world),
    erase: () => clerk.erase(world),
    link: () => clerk.link(world),
    async correctAroundRestore() {
      const backup = server.backUp();
      const corrected = await clerk.correct(world);
      await connect();
      await restore(backup);
      if (random.chance(0.6)) await clerk.correct(world, corrected?.localId);
    },
    async eraseThenRestore() {
      const backup = random.chance(0.6) ? server.backUp() : undefined;
      await clerk.erase(world);
      await connect();
      await restore(backup);
      if (random.chance(0.5) || !(await connect())) return;
      if (!pauseOf(await world.app.sessions.current(), device.time)) await clerk.checkErasuresHold(world);
    },
    report: () => world.act(() => reports.write(world)),
    // The report is left on its way, or has just arrived.
    async reportWithSignal() {
      await world.act(register);
      await connect();
      await world.act(() => reports.write(world));
      await startUpload();
      await deliver(4, random.chance(0.6) ? MISTAKES : undefined);
    },
    takeReportBack: () => world.act(() => reports.takeBack(world)),
    jumpServerClock: () => void (office.clockAhead = office.clockAhead ? 0 : SERVER_CLOCK_JUMP),

    kill: () => world.act(async () => world.life.kill()),
    killSoon: () => world.life.plan('kill', random.between(1, 40)),
    freeze: () => world.freeze(),
    killBetweenFiles: () => world.life.plan('kill', 'between the files'),
    failBetweenFiles: () => world.life.plan('disk_full', 'between the files'),
    async damageFile() {
      world.damageDue = true;
      if (random.chance(0.6)) await world.act(async () => world.life.kill());
    },
    async damageUnsentWork() {
      await world.act(register);
      await world.act(() => reports.write(world));
      world.damageDue = true;
      await world.act(async () => world.life.kill());
    },
    failWrite: () => world.life.plan('disk_full', random.between(1, 30)),

    signIn: () => world.signIn(),
    async changePasswords() {
      office.passwordsChanged = true;
      await server.revokeTokens();
    },
    jumpClock: () => world.act(() => world.jumpClock()),
    changeNetwork: () => device.setConnection({ connected: random.chance(0.8), wifi: random.chance(0.5) }),
  };
}

/** The only reasons for which the app may ask for a password. A restore is not one, and nor is damage. */
async function mayNeedSignIn({ app, device, network, tokenInDoubt }: World, office: Office) {
  const session = await app.sessions.current();
  if (office.passwordsChanged || tokenInDoubt || network.saidDisabled) return true;
  return session !== null && hasExpired(session, device.time);
}

/** The network heals, forms are closed, and the app is left open for some hours. */
async function heal(world: World, office: Office, tell: (event: string) => void) {
  const { network, device, files } = world;
  world.life.calm();
  world.damageDue = false;
  device.setConnection({ connected: true });
  while (network.inFlight.length > 0) {
    const { request, reply } = network.inFlight.shift()!;
    network.late.push(request);
    reply(null);
    await idle();
  }
  world.healthy = true;
  await world.closeEditor();
  // A repair that found no room waits for a launch.
  if (files.current !== files.inUse()) await world.act(async () => world.life.kill());
  const { app } = world;
  for (const { localId } of await app.forms.unsaved(world.viewer))
    await app.forms.discardUnsaved(world.viewer, localId);
  // This finds any damage that the checks would.
  for (const localId of files.sound ? [] : world.saved.keys()) await app.records.open(ANYONE, localId);
  for (const localId of files.sound ? [] : world.saved.keys()) await app.mistakes.ofRecord(ANYONE, localId);

  for (let hour = 0; hour < HOURS_LEFT_OPEN; hour += 1) {
    device.time += 61 * MINUTE;
    await app.sessions.checkTokens();
    await app.uploader.run('automatic');
    const { queueState, counts } = await app.syncStatus();
    if (queueState === 'all_sent') break;
    if (queueState === 'sign_in' && (await mayNeedSignIn(world, office))) {
      tell('has to sign in');
      await world.signIn();
    } else if (counts.stalled > 0) {
      tell('has to tap Upload now, after 10 attempts');
      await app.uploader.run('manual');
    }
  }
  while (network.late.length > 0) await network.deliverOneLate();
}

/** Rejects if the run finds a fault. Resolves to the story of the run, which `onStep` also gets line by line. */
export async function simulate(seed: number, onStep?: (line: string) => void) {
  await World.prepare();
  const server = await startInProcessServer();
  const random = seededRandom(seed);
  const office: Office = {
    backups: [],
    seenUploaded: new Set(),
    beforeRestores: new Set(),
    clockAhead: 0,
    passwordsChanged: false,
    clerk: new Clerk(random, server),
    reports: new Reports(server),
  };
  const story: string[] = [];
  const tellOf = (at: number) => (event: string) => {
    story.push(`Phone ${at + 1}: ${event}`);
    onStep?.(story.at(-1)!);
  };
  const worlds = [0, 1].map((at) => new World(random, server, () => office.clockAhead > 0, tellOf(at)));
  const actions = worlds.map((world) => actionsIn(world, office));
  // The phones have clocks of their own, so this is the server's.
  const trueNow = Date.now;
  const start = trueNow();
  Date.now = () => NOON + trueNow() - start + office.clockAhead;
  try {
    for (const world of worlds) await world.begin();
    for (let step = 0; step < STEPS; step += 1) {
      office.backups.push(server.backUp());
      const at = random.chance(SECOND_DEVICES_SHARE) ? 1 : 0;
      const name = random.weighted(WEIGHTS);
      const outcome = await actions[at]![name]();
      tellOf(at)(typeof outcome === 'string' ? outcome : name);
      worlds[at]!.files.noteStates();
      await observe(worlds[at]!, office);
    }
    office.clockAhead = 0;
    for (const [at, world] of worlds.entries()) await heal(world, office, tellOf(at));
    for (const world of worlds) {
      // What one phone has sent can change who is who on the other.
      await world.app.uploader.run('automatic');
      // With nothing to send, this may have been the first use of a token that has ended.
      if ((await world.app.syncStatus()).queueState === 'sign_in' && (await mayNeedSignIn(world, office))) {
        await world.signIn();
        await world.app.uploader.run('automatic');
      }
      office.clerk.noteLearnt(world);
    }
    await checkEnd(worlds, office.beforeRestores, office.clerk.erased);
    for (const world of worlds) await office.clerk.checkEnd(world);
    await office.reports.checkEnd(office.clerk.erased);
    return story;
  } finally {
    Date.now = trueNow;
    for (const { files } of worlds) files.close();
    await server.close();
  }
}
