import { Hono, type Context as WebContext } from 'hono';
import { html } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { hourMs, minuteMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { dueAt, exitLink, waitingAt, type ParkingGate } from '../../../domain/parking';
import { formatPlate, parsePlate, provinces, withProvince } from '../../../domain/plate';
import { attemptOf, payForm, refusalPage, toCashier } from '../payments/pages';
import { startPayment } from '../payments/start';
import { spendAllowance } from '../shared/allowances';
import type { WebEnv } from '../shared/area';
import { idFrom } from '../shared/ids';
import { originOf } from '../shared/origin';
import { languageOf, page } from '../shared/page';
import { formOf, idIn } from '../shared/web';
import { exitWords } from './exitWords';
import { quoteFor } from './pay';
import { gates, openSessionOf, sessions } from './store';

// Enough for a driver's typing mistakes, and too few to watch an exit for a neighbour's car.
const lookUpsPerVisitor = [{ max: 20, perMs: hourMs }];
const startsPerStay = [{ max: 10, perMs: hourMs }];

const gateOf = async (c: WebContext) =>
  (await gates.doc(idIn(c, 'gateId')).get()).data() ?? refuse('notFound');

/** The stay in the address, but only while its car stands at this exit. */
async function waitingStay(c: WebContext<WebEnv>) {
  const stay = sessions.doc(idIn(c, 'sessionId'));
  const [gate, asRead] = await Promise.all([gateOf(c), stay.get()]);
  const session = asRead.data();
  const plate = waitingAt(gate, c.var.context.now)?.plate;
  const here = session?.estateId === gate.estateId && session.status === 'open';
  return here && plate && session.plate === plate
    ? { asRead, session, plate }
    : refuse('notWaiting');
}

interface Mistake {
  province: string;
  typed: string;
  text: string;
  status: ContentfulStatusCode;
}

function platePage(c: WebContext, gate: ParkingGate, mistake?: Mistake) {
  const say = exitWords[languageOf(c)];
  const options = provinces.map(
    (each) => html`<option ${each === mistake?.province && 'selected'}>${each}</option>`,
  );
  const content = html`<p>${gate.name}</p>
    <form method="post">
      <div class="fields">
        <label>
          ${say.province}
          <select name="province">
            <option></option>
            ${options}
          </select>
        </label>
        <label>
          ${say.plate}
          <input
            name="plate"
            value="${mistake?.typed}"
            placeholder="A12345"
            required
            maxlength="20"
            autocapitalize="characters"
            autocomplete="off"
            spellcheck="false"
          />
        </label>
      </div>
      ${mistake ? html`<p role="alert">${mistake.text}</p>` : html`<p>${say.hint}</p>`}
      <button class="button">${say.find}</button>
    </form>`;
  return page(c, say.title, content, mistake?.status);
}

/** What the QR at an exit opens. The plate is posted, so that it is in no address and no log. */
export const exitPage = new Hono<WebEnv>()
  .get('/exit/:gateId', async (c) => platePage(c, await gateOf(c)))
  .post('/exit/:gateId', async (c) => {
    const { now, setting } = c.var.context;
    const say = exitWords[languageOf(c)];
    const form = await formOf(c);
    const [province = '', typed = ''] = [form.province?.slice(0, 40), form.plate?.slice(0, 40)];
    const plate = parsePlate(typed) ?? parsePlate(withProvince(province, typed));
    const visitor = idFrom(idIn(c, 'gateId'), originOf(c.req.header('x-forwarded-for')));
    const gate = await gateOf(c);
    if (!plate) return platePage(c, gate, { province, typed, text: say.badPlate, status: 400 });

    const [stay] = await Promise.all([
      waitingAt(gate, now)?.plate === plate && openSessionOf({ estateId: gate.estateId, plate }),
      spendAllowance(`exit-${visitor}`, lookUpsPerVisitor, now),
    ]);
    return stay
      ? c.redirect(`${exitLink(setting('SERVER_URL'), gate.id)}/${stay.id}`, 303)
      : platePage(c, gate, { province, typed, text: say.refusals.notWaiting, status: 404 });
  })
  .get('/exit/:gateId/:sessionId', async (c) => {
    const { now } = c.var.context;
    const say = exitWords[languageOf(c)];
    const { session, plate } = await waitingStay(c);
    const dueFen = dueAt(session, now);
    const minutes = Math.floor((now - session.entryAt) / minuteMs);
    const content = html`<p>${say.stayed(Math.floor(minutes / 60), minutes % 60)}</p>
      ${dueFen > 0 && payForm(c, dueFen)}
      <p>${dueFen > 0 ? say.liftsOncePaid : say.nothingDue}</p>`;
    return page(c, formatPlate(plate), content);
  })
  .post('/exit/:gateId/:sessionId', async (c) => {
    const { context } = c.var;
    async function quote() {
      const { asRead } = await waitingStay(c);
      await spendAllowance(`stay-${asRead.id}`, startsPerStay, context.now);
      return quoteFor(asRead, context.now);
    }
    return toCashier(c, await startPayment(await attemptOf(c), null, quote, context));
  })
  .onError((error, c) => refusalPage(c, error, exitWords[languageOf(c)].refusals));
