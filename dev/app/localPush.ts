import type { PushGateway } from '../../src/gateways/push';
import { newestNotice } from '../../src/services/notices';
import { currentHomeOf, useSession } from '../../src/stores/session';

let registeredAt = Infinity;

/** Delivers each new notice from a Firestore listener, while the app is open. */
export const localPush: PushGateway = {
  async register() {
    registeredAt = Date.now();
  },

  onMessage(deliver) {
    let deliveredUpTo = 0;
    let listening = { key: '', stop() {} };

    function follow() {
      const session = useSession.getState();
      const source = session.uid
        ? newestNotice({ uid: session.uid, home: currentHomeOf(session) })
        : null;
      if (!source || source.key === listening.key) return;
      listening.stop();
      const stop = source.listen({
        next([notice]) {
          if (!notice || notice.sentAt <= Math.max(registeredAt, deliveredUpTo)) return;
          deliveredUpTo = notice.sentAt;
          deliver(notice);
        },
        // A removal ends this listener, and the change of session that follows starts the next.
        error() {},
      });
      listening = { key: source.key, stop };
    }

    follow();
    const unsubscribe = useSession.subscribe(follow);
    return () => {
      unsubscribe();
      listening.stop();
    };
  },
};
