import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { simulate } from './simulate';

/** Short-lived workers, since a killed app's jobs never end and so are never freed. */
const SEEDS_PER_WORKER = 250;
// Most of what a run makes is soon garbage.
const execArgv = [...process.execArgv, '--max-semi-space-size=64'];

function readOptions() {
  const { values } = parseArgs({ options: { runs: { type: 'string' }, seed: { type: 'string' } } });
  const runs = Number(values.runs ?? (values.seed ? 1 : 1000));
  const first = Number(values.seed ?? 1);
  if (!Number.isInteger(runs) || runs < 1 || !Number.isInteger(first))
    throw new Error('--runs and --seed take whole numbers');
  return { runs, first };
}

async function runHere(first: number, runs: number) {
  // Node runs out of work only if a run waits for something that will never come.
  const hung = once(process, 'beforeExit').then(() => Promise.reject(new Error('The run hangs')));
  for (let seed = first; seed < first + runs; seed += 1) {
    try {
      await Promise.race([simulate(seed, runs === 1 ? console.log : undefined), hung]);
    } catch (fault) {
      console.error(fault);
      console.error(`Fault at seed ${seed}. Replay it with: npm run -s simulate -- --seed ${seed}`);
      return false;
    }
  }
  return true;
}

async function runInWorkers(first: number, runs: number) {
  let next = first;
  let clean = true;
  async function work() {
    while (clean && next < first + runs) {
      const share = Math.min(SEEDS_PER_WORKER, first + runs - next);
      const worker = fork(__filename, [`--seed=${next}`, `--runs=${share}`], { execArgv });
      next += share;
      const [code] = await once(worker, 'exit');
      clean &&= code === 0;
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, work));
  return clean;
}

async function main() {
  const { runs, first } = readOptions();
  const clean = await (runs > SEEDS_PER_WORKER ? runInWorkers(first, runs) : runHere(first, runs));
  if (clean && !process.send) console.log(`No fault in seeds ${first} to ${first + runs - 1}.`);
  process.exit(clean ? 0 : 1);
}

main().catch((error: Error) => {
  console.error(`${error.message}\nUsage: npm run -s simulate -- [--runs N] [--seed FIRST]`);
  process.exit(2);
});
