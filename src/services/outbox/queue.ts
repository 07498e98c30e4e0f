import { create } from 'zustand';
import { chatLimits } from '../../../domain/chat';
import { minuteMs, secondMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { useConnection } from '../../stores/connection';
import { useOutbox, type Unsent } from '../../stores/outbox';
import { discardKept } from '../../utils/localFiles';
import { newId } from '../call';
import { asRefusal } from '../refusals';
import { deliver } from './deliver';

const retryMs = 3 * secondMs;

/** The message that is on its way, and how much of its picture has gone. */
export const useSending = create(() => ({ id: '', share: 0 }));

export function discard({ id, picture }: Unsent) {
  useOutbox.setState(({ unsent }) => ({ unsent: unsent.filter((each) => each.id !== id) }));
  if (picture) discardKept(picture.key);
}

/** With null, a refused message waits to be sent again. */
export function setRefusal({ id }: Unsent, refusal: Unsent['refusal']) {
  useOutbox.setState(({ unsent }) => ({
    unsent: unsent.map((each) => (each.id === id ? { ...each, refusal } : each)),
  }));
}

/** Resolves once the message is safe on this phone. */
export async function enqueue(draft: Pick<Unsent, 'room' | 'building' | 'text' | 'picture'>) {
  const now = Date.now();
  const message = { ...draft, id: newId(), writtenAt: now, refusal: null };
  const { unsent, recent } = useOutbox.getState();
  const lastMinute = recent.filter((at) => Math.abs(now - at) < minuteMs);
  try {
    if (lastMinute.length >= chatLimits.perMinute)
      refuse('tooManyMessages', { max: chatLimits.perMinute });
    if (unsent.filter(({ refusal }) => !refusal).length >= chatLimits.outbox) refuse('outboxFull');
    const saved = useOutbox.setState({
      unsent: [...unsent, message],
      recent: [...lastMinute, now],
    });
    await Promise.resolve(saved).catch(() => refuse('outboxFull'));
  } catch (error) {
    discard(message);
    throw error;
  }
}

/** Sends what waits, one at a time and in order, until the returned function is called. */
export function runOutbox(uid: string) {
  let busy = false;
  let stopped = false;

  async function send(message: Unsent) {
    useSending.setState({ id: message.id, share: 0 });
    try {
      await deliver(uid, message, (share) => useSending.setState({ share }));
      if (!stopped) discard(message);
    } catch (error) {
      const { code, values } = asRefusal(error);
      if (code === 'unreachable') await new Promise((later) => setTimeout(later, retryMs));
      else if (!stopped) setRefusal(message, { code, values });
    }
    useSending.setState({ id: '' });
  }

  async function sendNext() {
    const message = useOutbox.getState().unsent.find(({ refusal }) => !refusal);
    if (!message || busy || stopped || useConnection.getState().offlineSince !== null) return;
    busy = true;
    await send(message);
    busy = false;
    void sendNext();
  }

  const subscriptions = [useOutbox.subscribe(sendNext), useConnection.subscribe(sendNext)];
  void sendNext();
  return () => {
    stopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
