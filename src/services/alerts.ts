import { billAlertTimes, voteAlertTimes } from '../../domain/alerts';
import { oldestFirst, statusAt, type Bill } from '../../domain/bills';
import { dayOf } from '../../domain/dates';
import type { Vote } from '../../domain/votes';
import type { Alert, AlertsGateway } from '../gateways/alerts';
import { i18n } from '../i18n';
import { formatDay, formatTime } from '../i18n/format';
import { storesRestored } from '../stores/persisted';
import { useSession } from '../stores/session';
import { outstandingBills } from './bills';
import type { Source } from './live/sources';
import { awaitedVotes } from './votes';

const { t } = i18n;

// A phone holds about fifty alerts for an app, so only the bills that fall due first get them.
const remindedBills = 5;

// They show on a locked screen, so they give no amount. Nor do they say "today", which would go stale.
const billAlerts = (bills: Bill[]) =>
  bills
    .filter((bill) => statusAt(bill, Date.now()) === 'unpaid')
    .sort(oldestFirst)
    .slice(0, remindedBills)
    .flatMap(({ id, title, dueDate }) => {
      const body = t('alerts.bill', { day: formatDay(dueDate) });
      return billAlertTimes(dueDate).map((at) => ({ id, at, title, body, path: `/bills/${id}` }));
    });

const voteAlerts = (votes: Vote[]) =>
  votes.flatMap(({ id, question: title, closesAt }) => {
    const body = t('alerts.vote', { day: formatDay(dayOf(closesAt)), time: formatTime(closesAt) });
    return voteAlertTimes(closesAt).map((at) => ({ id, at, title, body, path: `/votes/${id}` }));
  });

/**
 * Keeps the phone's alerts equal to what the person's homes have yet to pay and vote on. An alert's
 * id starts with its household's, so those of a home that is lost can be cancelled offline too.
 */
export async function followAlerts(gateway: AlertsGateway) {
  // One change at a time, or an alert could be set just after a sign-out has cancelled them all.
  let queue = Promise.resolve();
  function change(isStale: (id: string) => boolean, wanted: Alert[] = []) {
    async function apply() {
      for (const id of (await gateway.ids()).filter(isStale)) await gateway.cancel(id);
      for (const alert of wanted) if (alert.at > Date.now()) await gateway.schedule(alert);
    }
    queue = queue.then(apply).catch(console.warn);
  }

  const follow = <Value>(prefix: string, source: Source<Value>, plan: (value: Value) => Alert[]) =>
    source.listen({
      next(value) {
        const wanted = plan(value).map((alert) => ({
          ...alert,
          id: `${prefix}${alert.id}:${alert.at}`,
        }));
        change((id) => id.startsWith(prefix) && !wanted.some((alert) => alert.id === id), wanted);
      },
      // A removal ends this listener, and the change of session that follows cancels its alerts.
      error() {},
    });

  let following = { key: '', stops: [] as (() => void)[] };
  function followHomes() {
    const homes = Object.values(useSession.getState().access?.homes ?? {});
    const key = JSON.stringify([homes, i18n.language]);
    if (key === following.key) return;

    following.stops.forEach((stop) => stop());
    change((id) => !homes.some(({ householdId }) => id.startsWith(`${householdId}:`)));
    const stops = homes.flatMap((home) => [
      follow(`${home.householdId}:bill:`, outstandingBills(home), billAlerts),
      follow(`${home.householdId}:vote:`, awaitedVotes(home), voteAlerts),
    ]);
    following = { key, stops };
  }

  await storesRestored();
  followHomes();
  useSession.subscribe(followHomes);
  i18n.on('languageChanged', followHomes);
}

/** The household that an alert was set for. */
export const householdOfAlert = ({ id }: Pick<Alert, 'id'>) => id.split(':')[0] ?? null;
