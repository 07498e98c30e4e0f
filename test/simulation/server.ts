import '../support/stack';
import { Hono } from 'hono';
import { jobs } from '../../dev/perform';
import { runtime } from '../../dev/runtime';
import { refuse, Refusal } from '../../domain/errors';
import { sign } from '../../functions/connectors/signing';
import { isConflict } from '../../functions/src/shared/conflicts';
import { randomId } from '../../functions/src/shared/ids';
import { runUntil, stoppable } from './cutOffs';

const unanswered = ['cutOff', 'busy', 'providerUnavailable'];

// The emulator has words of its own for a transaction that lost its locks.
const lostARace = (error) => isConflict(error) || /invalid or closed/.test(error?.details);

/**
 * The real operations, jobs, webhooks and connectors, in this process and on the simulated clock,
 * behind a bad network. Each request ends in a `code`: `ok`, `cutOff`, or that of its refusal.
 */
export function newServer(clock, dice) {
  const tally = {};
  const note = (what) => (tally[what] = (tally[what] ?? 0) + 1);
  const happens = (percent, what) => dice.percent(percent) && note(what) > 0;
  const soon = (event) => clock.afterMinutes(1 + dice.below(5), event);
  const tradeNos = new Set();

  const unreliably = (ask) => (request) =>
    stoppable('a provider call', async () => {
      if (happens(4, 'provider call dropped')) refuse('providerUnavailable');
      if (happens(4, 'provider call delayed')) {
        soon(() => Promise.allSettled([ask(request)]));
        refuse('providerUnavailable');
      }
      if (happens(5, 'provider call repeated')) await ask(request);
      const reply = await ask(request);
      return happens(4, 'provider reply dropped') ? refuse('providerUnavailable') : reply;
    });

  const connector = runtime.gateways.payment;
  const payment = {
    ...connector,
    create: unreliably((trade) => {
      tradeNos.add(trade.tradeNo);
      return connector.create(trade);
    }),
    query: unreliably(connector.query),
    close: unreliably(connector.close),
    refund: unreliably(connector.refund),
  };
  const context = () => ({
    ...runtime,
    gateways: { ...runtime.gateways, payment },
    now: clock.now,
  });

  const web = new Hono()
    .use((c, next) => {
      c.set('context', context());
      return next();
    })
    .onError((error) => Promise.reject(error));
  for (const { routes } of runtime.areas) if (routes) web.route('/', routes);

  async function once(name, work) {
    const doomed = dice.percent(25);
    const { result, error, stoppedAt } = await runUntil(() => doomed && dice.percent(25), work);
    if (stoppedAt) {
      note(`cut off ${stoppedAt}`);
      return { code: 'cutOff' };
    }
    if (error && !(error instanceof Refusal) && !lostARace(error)) throw error;
    const code = lostARace(error) ? 'busy' : (error?.code ?? 'ok');
    note(`${name}: ${code}`);
    return { code, result };
  }

  /** A sender who gets no answer tries again with `patience` percent. */
  async function send(name, work, { patience = 70, lateCopies = true } = {}) {
    if (lateCopies && happens(4, 'request repeated late')) soon(() => once(name, work));
    for (let tries = 0; tries < 50; tries++) {
      const [ending] = await Promise.all([
        once(name, work),
        happens(6, 'request repeated at once') && once(name, work),
      ]);
      if (!unanswered.includes(ending.code) || !dice.percent(patience)) return ending;
    }
    throw new Error(`${name} is never answered.`);
  }

  const post = (name, path, request, options?) =>
    send(name, async () => web.request(path, { method: 'POST', ...request }), options);

  return {
    tally,
    tradeNos,
    happens,
    post,

    call(uid, area, operation, input, options?) {
      const { operations } = runtime.areas.find(({ name }) => name === area);
      const work = () => operations({ ...context(), operation, input, uid, origin: uid });
      return send(`${area}.${operation}`, work, options);
    },

    hook(name, type, data, options?) {
      const secret = runtime.setting(`${name.toUpperCase()}_SECRET`);
      return post(type, `/hooks/${name}`, sign(secret, randomId(), { type, data }), options);
    },

    runJob: (name) => once(name, () => jobs[name].run(context())),
  };
}
