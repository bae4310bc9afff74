import { json, webPage, type LinkReply, type LinkRequest } from '../support/link';
import type { Random } from '../support/random';
import type { Life } from './life';

export interface InFlight {
  request: LinkRequest;
  reply(reply: LinkReply | null): void;
  /** The run of the app that sent it. */
  life: Life;
  /** The app has stopped waiting for it, and it may still arrive. */
  abandoned?: boolean;
}

const FATES = {
  delivered: 14,
  dropped: 1,
  replyLost: 3,
  late: 3,
  cutOff: 1,
  partial: 2,
  falseAck: 1,
  errorAfterStoring: 1,
  error: 3,
};

const ERRORS = [
  json(500, { error: 'Down' }),
  json(400, { error: 'Bad' }),
  json(413, { error: 'Large' }),
  json(422, { error: 'Odd' }),
  json(401, { error: 'Who?' }),
  json(403, { error: 'Disabled' }),
  json(429, { error: 'Busy' }, { 'retry-after': '86400' }),
  webPage(200),
  webPage(302),
  webPage(401),
  webPage(502),
];

/** Requests wait here until the simulation decides what becomes of them. */
export class UnreliableNetwork {
  readonly inFlight: InFlight[] = [];
  /** Requests that the phone has given up on, and that the server will still get. */
  readonly late: LinkRequest[] = [];
  /** Whether an error reply has told the device that its user is disabled. */
  saidDisabled = false;

  constructor(private readonly random: Random) {}

  /** Resolves to the name of the fate. */
  async decide({ request, reply }: InFlight) {
    const fate = request.path === '/health' && this.random.chance(0.7) ? 'delivered' : this.random.weighted(FATES);
    reply(await this.replyFor(fate, request));
    return fate;
  }

  async deliverOneLate() {
    const [request] = this.late.splice(this.random.between(0, this.late.length - 1), 1);
    await request?.deliver();
  }

  private async replyFor(fate: keyof typeof FATES, request: LinkRequest): Promise<LinkReply | null> {
    const { random } = this;
    if (fate === 'late') this.late.push(request);
    if (fate === 'late' || fate === 'dropped') return null;
    if (fate === 'error') {
      const error = random.pick(ERRORS);
      this.saidDisabled ||= error.status === 403;
      return error;
    }
    const sent = request.body ? JSON.parse(request.body) : {};
    if (fate === 'falseAck') {
      return json(200, {
        results: sent.patients?.map(({ localId }: { localId: string }) => ({ localId, ok: true })),
        localIds: [],
      });
    }
    if (fate === 'partial' && sent.patients) {
      // Only some records get through, and their results come in another order.
      const patients = sent.patients.filter(() => random.chance(0.5)).reverse();
      return request.deliver(JSON.stringify({ patients, receipt: random.chance(0.7) ? sent.receipt : undefined }));
    }
    const reply = await request.deliver();
    if (fate === 'replyLost') return null;
    if (fate === 'errorAfterStoring') return webPage(504);
    return fate === 'cutOff' ? { ...reply, body: reply.body.slice(0, random.between(0, 10)) } : reply;
  }
}
