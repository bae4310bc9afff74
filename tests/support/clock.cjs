// Moves the date of a Node process and of those that it starts. Time runs on from there, and timers are left alone.
const { ServerResponse } = require('node:http');

/** Works in a page too, so it uses nothing from outside itself. */
function shiftDate(offset) {
  const Machine = globalThis.Date.machine ?? globalThis.Date;
  const now = () => Machine.now() + offset;
  function Date(...parts) {
    if (!new.target) return String(new Machine(now()));
    return Reflect.construct(Machine, parts.length > 0 ? parts : [now()], new.target);
  }
  // Not enumerable, or Playwright's clock would copy them over its own.
  for (const [name, value] of Object.entries({ now, parse: Machine.parse, UTC: Machine.UTC, machine: Machine })) {
    Object.defineProperty(Date, name, { value, writable: true, configurable: true });
  }
  globalThis.Date = Object.assign(Date, { prototype: Machine.prototype });
}

const machineNow = (Date.machine ?? Date).now;
const offset = () => Number(process.env.TEST_CLOCK_OFFSET);

/** Node writes a reply's Date header by the machine's clock, and the app takes the server's time from it. */
function shiftDateHeaders() {
  const { writeHead } = ServerResponse.prototype;
  ServerResponse.prototype.writeHead = function (...args) {
    if (!this.hasHeader('date')) this.setHeader('date', new Date(machineNow() + offset()).toUTCString());
    return writeHead.apply(this, args);
  };
}

function shiftProcess() {
  if (!Date.machine) shiftDateHeaders();
  shiftDate(offset());
}

/** Gives the offset from the machine's clock. */
function setDate(time) {
  process.env.TEST_CLOCK_OFFSET = String(time - machineNow());
  shiftProcess();
  return offset();
}

/** The settings with which a child process keeps this one's date. */
function clockSettings(nodeOptions) {
  const TEST_CLOCK_OFFSET = process.env.TEST_CLOCK_OFFSET;
  if (!TEST_CLOCK_OFFSET) return {};
  return { TEST_CLOCK_OFFSET, NODE_OPTIONS: `${nodeOptions ?? ''} --require ${JSON.stringify(__filename)}` };
}

if (process.env.TEST_CLOCK_OFFSET) shiftProcess();

module.exports = { clockSettings, setDate, shiftDate };
