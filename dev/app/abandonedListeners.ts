/** The one connection over which a page listens to Firestore. */
interface Channel {
  address: string;
  /** The emulator gives it in answer to the first request. */
  sessionId: string | null;
  lastRequestId: number;
  messagesSent: number;
  targetIds: Set<number>;
}

interface ListenMessage {
  addTarget?: { targetId: number };
  removeTarget?: number;
}

const isListenChannel = (url: string) => url.includes('/Listen/channel?');

function noteMessages(channel: Channel, form: URLSearchParams) {
  for (const [name, json] of form) {
    if (!name.endsWith('__data__')) continue;
    const { addTarget, removeTarget } = JSON.parse(json) as ListenMessage;
    if (addTarget) channel.targetIds.add(addTarget.targetId);
    if (removeTarget) channel.targetIds.delete(removeTarget);
  }
  channel.messagesSent = Number(form.get('ofs')) + Number(form.get('count'));
}

/** The request that the SDK would send next if every listener stopped. */
function removalFrom({ address, sessionId, lastRequestId, messagesSent, targetIds }: Channel) {
  const query = new URLSearchParams({
    VER: '8',
    SID: String(sessionId),
    RID: String(lastRequestId + 1),
    AID: '0',
  });
  const form = new URLSearchParams({ count: String(targetIds.size), ofs: String(messagesSent) });
  [...targetIds].forEach((removeTarget, index) =>
    form.set(`req${index}___data__`, JSON.stringify({ removeTarget })),
  );
  return [`${address}?${query}`, form] as const;
}

/**
 * The Firestore emulator drops a browser's listener only when told to remove that one. After a
 * reload, or a connection that was closed or lost, it runs the old queries again at every write.
 * The SDK has no time to remove them while a page unloads, so this follows its requests and does.
 */
export function removeAbandonedListeners() {
  const [fetchAsUsual, sendBeacon] = [window.fetch, navigator.sendBeacon.bind(navigator)];
  let channel: Channel | null = null;

  function leaveChannel() {
    if (channel?.sessionId && channel.targetIds.size > 0) sendBeacon(...removalFrom(channel));
    channel = null;
    return true;
  }

  async function follow(request: Request) {
    const { origin, pathname, searchParams } = new URL(request.url);
    const sessionId = searchParams.get('SID');
    if (!sessionId) {
      leaveChannel();
      const address = origin + pathname;
      channel = { address, sessionId, lastRequestId: 0, messagesSent: 0, targetIds: new Set() };
    }
    const form = new URLSearchParams(await request.clone().text());
    if (!channel) return;
    channel.sessionId = sessionId;
    if (request.method !== 'POST') return;
    channel.lastRequestId = Number(searchParams.get('RID'));
    noteMessages(channel, form);
  }

  window.fetch = async (request, options) => {
    if (request instanceof Request && isListenChannel(request.url)) await follow(request);
    return fetchAsUsual(request, options);
  };
  // The SDK closes a channel with a beacon, after which the emulator would take no removal on it.
  navigator.sendBeacon = (url, data) =>
    isListenChannel(String(url)) ? leaveChannel() : sendBeacon(url, data);
  addEventListener('pagehide', leaveChannel);
}
