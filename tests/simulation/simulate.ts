import { setImmediate as idle } from 'node:timers/promises';

import { pauseOf } from '@/lib/domain/accounts/session';
import { DAY } from '@/lib/domain/time/moments';

import { seededRandom } from '../support/random';
import { startInProcessServer } from '../support/server';
import { checkEnd, checkStep } from './checks';
import { World } from './world';

const STEPS = 70;
const BATCH = '/patients/batch';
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
  jumpServerClock: 0.3,
  lateArrival: 3,
  kill: 2,
  killSoon: 2,
  freeze: 2,
  failWrite: 2,
  signIn: 3,
  revokeTokens: 0.5,
  jumpClock: 5,
  changeNetwork: 1,
};

/** What the phones share. */
interface Office {
  /** The server's database as it was at each earlier step, also in pasts that a restore has undone. */
  backups: Buffer[];
  clockAhead: number;
}

function actionsIn(world: World, office: Office): Record<keyof typeof WEIGHTS, () => Promise<unknown> | void> {
  const { random, network, device, server } = world;
  const register = () => world.openNew().then(() => world.save());
  const editAndSave = () => world.openEdit().then(() => world.save());
  const upload = () => world.app.uploader.run(random.pick(['automatic', 'background', 'manual']));
  const restore = () => server.restore(random.pick(office.backups.slice(random.chance(0.6) ? -12 : 0)));
  const letRun = () => world.act(async () => undefined);
  let deadline: AbortController | null = null;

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

    restore,
    jumpServerClock: () => void (office.clockAhead = office.clockAhead ? 0 : SERVER_CLOCK_JUMP),

    kill: () => world.act(async () => world.life.kill()),
    killSoon: () => world.life.plan('kill', random.between(1, 40)),
    async freeze() {
      world.life.freeze();
      await world.launch();
    },
    failWrite: () => world.life.plan('disk_full', random.between(1, 30)),

    signIn: () => world.signIn(),
    revokeTokens: () => server.revokeTokens(),
    jumpClock: () => world.act(() => world.jumpClock()),
    changeNetwork: () => device.setConnection({ connected: random.chance(0.8), wifi: random.chance(0.5) }),
  };
}

/** The network heals, editors close, someone signs in and presses "Upload now", once. */
async function heal(world: World) {
  const { network, device } = world;
  world.life.calm();
  device.setConnection({ connected: true });
  while (network.inFlight.length > 0) {
    const { request, reply } = network.inFlight.shift()!;
    network.late.push(request);
    reply(null);
    await idle();
  }
  world.healthy = true;
  await world.signIn();
  for (const { localId } of await world.app.forms.unsaved(world.viewer))
    await world.app.forms.discardUnsaved(world.viewer, localId);
  await world.app.uploader.run('manual');
  while (network.late.length > 0) await network.deliverOneLate();
}

/** Rejects if the run finds a fault. Resolves to the story of the run, which `onStep` also gets line by line. */
export async function simulate(seed: number, onStep?: (line: string) => void) {
  const server = await startInProcessServer();
  const random = seededRandom(seed);
  const office: Office = { backups: [], clockAhead: 0 };
  const worlds = [new World(random, server), new World(random, server)];
  const actions = worlds.map((world) => actionsIn(world, office));
  const seen = new Set<string>();
  const story: string[] = [];
  // The phones have clocks of their own, so this is the server's.
  const trueNow = Date.now;
  Date.now = () => trueNow() + office.clockAhead;
  try {
    for (const world of worlds) await world.begin();
    for (let step = 0; step < STEPS; step += 1) {
      office.backups.push(server.backUp());
      const at = random.chance(SECOND_DEVICES_SHARE) ? 1 : 0;
      const name = random.weighted(WEIGHTS);
      const outcome = await actions[at]![name]();
      story.push(`Phone ${at + 1}: ${typeof outcome === 'string' ? outcome : name}`);
      onStep?.(story.at(-1)!);
      await checkStep(worlds[at]!, seen);
    }
    for (const world of worlds) await heal(world);
    await checkEnd(worlds);
    return story;
  } finally {
    Date.now = trueNow;
    for (const { device } of worlds) device.database.close();
    await server.close();
  }
}
