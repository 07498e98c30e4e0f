import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { HTTPException } from 'hono/http-exception';
import { Refusal } from '../../domain/errors';
import { local } from '../local';
import { listen } from '../stack/listen';
import { barrier } from './barrier';
import { door } from './door';
import { logins } from './logins';
import { payment } from './payment';
import { scheduler } from './scheduler';
import { sms } from './sms';
import { trades, type Trade } from './trades';

const standIns = [
  // The estate's endpoints
  door,
  barrier,
  payment,
  sms,
  // Google's part
  logins,
  scheduler,
];

/** Starts the one server that plays the outside world. With a folder, the provider keeps its books. */
export async function startStandIns(dataDir?: string) {
  const books = dataDir && path.join(dataDir, 'trades.json');
  if (books && existsSync(books)) {
    for (const trade of JSON.parse(readFileSync(books, 'utf8')) as Trade[])
      trades.set(trade.tradeNo, trade);
  }

  const app = new Hono().use(cors()).onError((error, c) => {
    if (error instanceof HTTPException) return error.getResponse();
    return c.text(error.message, error instanceof Refusal ? 401 : 500);
  });
  standIns.forEach((standIn) => app.route('/', standIn));
  const stop = await listen(app, local.ports.standIns);

  return async () => {
    await stop();
    if (books) writeFileSync(books, JSON.stringify([...trades.values()]));
  };
}
