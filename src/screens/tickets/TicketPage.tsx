import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ticketLimits, type Side, type Ticket } from '../../../domain/tickets';
import { Button } from '../../components/Button';
import { Composer } from '../../components/conversation/Composer';
import { Attachments } from '../../components/files/Attachments';
import { TintedIcon } from '../../components/Icon';
import { Loaded } from '../../components/Loaded';
import { PageFrame, useBottomRoom, useColumnClass } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useFeedback } from '../../context/feedback';
import type { Live } from '../../hooks/useLive';
import { formatMoment } from '../../i18n/format';
import { call } from '../../services/call';
import { createRequestIds } from '../../services/requestIds';
import { useIsOffline } from '../../stores/connection';
import { sides } from './sides';
import { Thread } from './Thread';
import { categoryLooks, ticketTag } from './ticketRow';

interface Part {
  ticket: Ticket;
  side: Side;
}

const keyOf = ({ id, estateId, householdId }: Ticket) => ({ ticketId: id, estateId, householdId });

function Request({ ticket, side }: Part) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();

  async function close() {
    const question = { title: t('tickets.closing.title'), body: t(`tickets.closing.${side}`) };
    if (!(await confirm({ ...question, action: t('tickets.closing.action') }))) return;
    await call('tickets', sides[side].close, keyOf(ticket));
    toast(t('tickets.closing.done'));
  }

  return (
    <Panel>
      <View className="flex-row items-center gap-3">
        <TintedIcon
          name={categoryLooks[ticket.category].icon}
          tone={categoryLooks[ticket.category].tone}
        />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="heading">{t(`tickets.categories.${ticket.category}`)}</Text>
            <Tag {...ticketTag(ticket, side)} />
          </View>
          <Text variant="caption">
            {t(`tickets.openedBy.${ticket.openedBy}`, { moment: formatMoment(ticket.createdAt) })}
          </Text>
        </View>
      </View>
      <Text selectable tone={ticket.text ? 'ink' : 'muted'}>
        {ticket.text || t('tickets.erased')}
      </Text>
      <Attachments files={ticket.photos} />
      {ticket.assigneeName ? (
        <Text variant="caption">{t('tickets.handledBy', { name: ticket.assigneeName })}</Text>
      ) : null}
      {ticket.status !== 'closed' && (
        <Button
          kind="soft"
          icon="task-alt"
          needsNetwork
          label={t('tickets.closing.action')}
          onPress={close}
        />
      )}
    </Panel>
  );
}

function ReplyBox({ ticket, side }: Part) {
  const { t } = useTranslation();
  const [withId] = useState(createRequestIds);
  const send = (text: string) =>
    withId(text, (messageId) =>
      call('tickets', sides[side].say, { ...keyOf(ticket), messageId, text }),
    );

  return (
    <Composer
      draftKey={`${side}:${ticket.id}`}
      placeholder={t('tickets.replyPlaceholder')}
      maxLength={ticketLimits.text}
      disabled={useIsOffline()}
      onSend={send}
    />
  );
}

interface Props {
  title: string;
  live: Live<Ticket | null>;
  side: Side;
  /** What only this side has, between the request and the thread. */
  children: (ticket: Ticket) => ReactNode;
}

export function TicketPage({ title, live, side, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const footer = live.data && live.data.status !== 'closed' && (
    <ReplyBox ticket={live.data} side={side} />
  );
  const column = useColumnClass();
  const paddingBottom = useBottomRoom(Boolean(footer));

  return (
    <PageFrame title={title} live={live} footer={footer}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        className="flex-1"
      >
        <View className={`gap-3 ${column}`} style={{ paddingBottom }}>
          <Loaded live={live}>
            {(ticket) => (
              <>
                <Request ticket={ticket} side={side} />
                {children(ticket)}
                <Thread
                  ticket={ticket}
                  side={side}
                  onNewWords={() => scroller.current?.scrollToEnd()}
                />
              </>
            )}
          </Loaded>
        </View>
      </ScrollView>
    </PageFrame>
  );
}
