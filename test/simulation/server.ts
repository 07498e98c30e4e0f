import '../support/stack';
import { runtime } from '../../dev/runtime';
import { refuse } from '../../domain/errors';
import { sign } from '../../functions/connectors/signing';
import { createServer } from '../../functions/src/server';
import { contextOf } from '../../functions/src/shared/area';
import { randomId } from '../../functions/src/shared/ids';
import { toRefusal } from '../../functions/src/shared/refusals';
import { createWebApp } from '../../functions/src/shared/web';
import { invoke } from './callable';
import { runUntil, stoppable } from './cutOffs';

const unanswered = ['cutOff', 'busy', 'providerUnavailable'];

const pageCodes = { 409: 'busy', 500: 'unexpected', 503: 'providerUnavailable' };

async function endingOf(response) {
  const { status, headers } = response;
  if (status < 400) return { code: 'ok', result: response };
  if (headers.get('content-type').includes('json')) return (await response.json()).error;
  return { code: pageCodes[status] ?? `HTTP ${status}` };
}

const endingOfWork = (work) =>
  work.then(
    () => ({ code: 'ok' }),
    // A job that carries on after a failure throws them all at its end.
    (error) => toRefusal(error.name === 'AggregateError' ? [...error][0] : error),
  );

/**
 * The functions as they are deployed, in this process and on the simulated clock, behind a bad
 * network. Each request ends in a `code`: `ok`, `cutOff`, or that of its refusal.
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
  /** A trigger fires late, twice or never. */
  async function handOver({ name, run }, subjectId) {
    const fire = () => once(name, () => endingOfWork(run(subjectId, contextOf(simulated))));
    if (happens(10, 'follow-up dropped')) return;
    soon(fire);
    if (happens(10, 'follow-up repeated')) soon(fire);
  }
  const simulated = {
    ...runtime,
    gateways: { ...runtime.gateways, payment },
    clock: () => clock.now,
    handOver,
  };
  const functions = createServer(simulated);
  const web = createWebApp(simulated);

  async function once(name, work) {
    const doomed = dice.percent(25);
    const {
      result: ending,
      error,
      stoppedAt,
    } = await runUntil(() => doomed && dice.percent(25), work);
    if (stoppedAt) {
      note(`cut off ${stoppedAt}`);
      return { code: 'cutOff' };
    }
    if (error) throw error;
    if (ending.code === 'unexpected') throw new Error(`${name} failed. Its log says why.`);
    note(`${name}: ${ending.code}`);
    return ending;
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
    send(
      name,
      async () => endingOf(await web.request(path, { method: 'POST', ...request })),
      options,
    );

  return {
    tally,
    tradeNos,
    happens,
    post,

    call(uid, area, operation, input, options?) {
      const work = () => invoke(functions[area], uid, { operation, input });
      return send(`${area}.${operation}`, work, options);
    },

    hook(name, type, data, options?) {
      const secret = runtime.setting(`${name.toUpperCase()}_SECRET`);
      return post(type, `/hooks/${name}`, sign(secret, randomId(), { type, data }), options);
    },

    runJob: (name) => once(name, () => endingOfWork(functions[name].run())),
  };
}
