import { setImmediate as idle } from 'node:timers/promises';

import { startInProcessServer } from '../support/server';
import { checkEnd, checkUploaded } from './checks';
import { World } from './world';

const STEPS = 70;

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
  moveRequest: 30,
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

function actionsIn(world: World): Record<keyof typeof WEIGHTS, () => Promise<unknown> | void> {
  const { random, network, phone, server } = world;
  const register = () => world.openNew().then(() => world.save());
  const editAndSave = () => world.openEdit().then(() => world.save());
  const upload = () => world.app.uploader.run(random.pick(['automatic', 'manual']));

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
      await world.act(async () => undefined);
      return next && `${next.request.path} ${fate}`;
    },
    lateArrival: () => network.deliverOneLate(),

    kill: () => world.act(async () => world.life.kill()),
    killSoon: () => world.life.plan('kill', random.between(1, 40)),
    async freeze() {
      world.life.freeze();
      await world.launch();
    },
    failWrite: () => world.life.plan('disk_full', random.between(1, 30)),

    signIn: () => world.signIn(),
    revokeTokens: () => server.revokeTokens(),
    jumpClock: () => world.jumpClock(),
    changeNetwork: () => phone.setConnection({ connected: random.chance(0.8), wifi: random.chance(0.5) }),
  };
}

/** The network heals, editors close, someone signs in and presses "Upload now", once. */
async function heal(world: World) {
  const { network, phone } = world;
  world.life.calm();
  phone.setConnection({ connected: true });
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
  const world = new World(seed, server);
  const actions = actionsIn(world);
  const seen = new Set<string>();
  const story: string[] = [];
  try {
    await world.begin();
    for (let step = 0; step < STEPS; step += 1) {
      const name = world.random.weighted(WEIGHTS);
      const outcome = await actions[name]();
      story.push(typeof outcome === 'string' ? outcome : name);
      onStep?.(story.at(-1)!);
      await checkUploaded(world, seen);
    }
    await heal(world);
    await checkEnd(world);
    return story;
  } finally {
    world.phone.database.close();
    await server.close();
  }
}
