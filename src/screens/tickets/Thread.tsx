import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Side, Ticket, TicketMessage } from '../../../domain/tickets';
import { Aside, Bubble } from '../../components/conversation/Bubble';
import { Loaded } from '../../components/Loaded';
import { MoreButton } from '../../components/MoreButton';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';
import { formatMoment } from '../../i18n/format';
import { threadOf } from '../../services/tickets';
import { useUid } from '../../stores/session';

interface Props {
  ticket: Ticket;
  side: Side;
  /** Words were drawn that wait for an answer, or were said since the screen opened. */
  onNewWords: () => void;
}

export function Thread({ ticket, side, onNewWords }: Props) {
  const { t } = useTranslation();
  const uid = useUid();
  const live = useLive(threadOf(ticket.id, { mirrored: side === 'household' }));
  const [knownUpTo] = useState(ticket.updatedAt);
  const newest = live.data?.[0];
  const waitingId = ticket.status !== 'closed' && newest?.side !== side && newest?.id;

  function draw({ id, kind, text, at, authorId, side: from }: TicketMessage) {
    const moment = formatMoment(at);
    if (kind !== 'text') {
      const event =
        kind === 'closed' ? t(`tickets.thread.closedBy.${from}`) : t('tickets.thread.reopened');
      return <Aside key={id} text={`${event} · ${moment}`} />;
    }
    return (
      <View
        key={id}
        onLayout={at > knownUpTo || id === waitingId ? onNewWords : undefined}
        className={`gap-1 ${from === side ? 'items-end pl-10' : 'items-start pr-10'}`}
      >
        <Text variant="caption">{`${t(`tickets.thread.${authorId === uid ? 'you' : from}`)} · ${moment}`}</Text>
        <Bubble own={from === side} text={text} />
      </View>
    );
  }

  return (
    <Loaded live={live} rows={1}>
      {(newestFirst) => (
        <>
          <MoreButton live={live} label={t('chat.earlier')} />
          {newestFirst.length === 0 && <Aside text={t(`tickets.thread.empty.${side}`)} />}
          {[...newestFirst].reverse().map(draw)}
        </>
      )}
    </Loaded>
  );
}
