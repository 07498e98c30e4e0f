import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  reportReasons,
  roomIdOf,
  type Card,
  type ChatMessage,
  type Report,
  type Room,
} from '../../../domain/chat';
import { Button } from '../../components/Button';
import { Chips } from '../../components/forms/Chips';
import { Sheet } from '../../components/modals/Sheet';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useFeedback } from '../../context/feedback';
import { call } from '../../services/call';
import { CopyButton } from './CopyButton';
import { NeighbourCard } from './NeighbourCard';
import { useBlocks } from './useBlocks';
import { contentInWords } from './wording';

interface Props {
  room: Room;
  userId: string;
  card: Card;
  /** The message that was tapped, if one was. */
  message?: ChatMessage;
  onClose: () => void;
}

function ReportForm({ room, message, onClose }: Props & { message: ChatMessage }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [reason, setReason] = useState<Report['reasons'][number]>('abuse');

  async function report() {
    await call('chat', 'report', { roomId: roomIdOf(room), messageId: message.id, reason });
    onClose();
    toast(t('chat.reports.sent'));
  }

  return (
    <>
      <Panel>
        <Text numberOfLines={3}>{contentInWords(message)}</Text>
      </Panel>
      <Chips
        label={t('common.reason')}
        options={reportReasons.map((value) => ({
          value,
          label: t(`chat.reports.reasons.${value}`),
        }))}
        value={reason}
        onChange={setReason}
      />
      <Text variant="caption">{t('chat.reports.effect')}</Text>
      <Button kind="danger" needsNetwork label={t('chat.reports.send')} onPress={report} />
    </>
  );
}

function Choices({
  room,
  userId,
  card,
  message,
  onClose,
  onReport,
}: Props & { onReport: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { blockedIds, block } = useBlocks();

  async function openDirect() {
    const { roomId } = await call('chat', 'openDirect', { estateId: room.estateId, userId });
    onClose();
    navigation.dispatch(StackActions.push('Room', { roomId }));
  }

  return (
    <>
      <Panel>
        <NeighbourCard userId={userId} card={card} />
        {room.kind !== 'direct' && (
          <Button
            icon="chat-bubble-outline"
            needsNetwork
            label={t('chat.actions.direct')}
            onPress={openDirect}
          />
        )}
      </Panel>
      {message && (
        <Panel>
          <Text tone="muted" numberOfLines={2}>
            {contentInWords(message)}
          </Text>
          <View className="gap-2">
            <CopyButton text={message.text} onCopied={onClose} />
            <Button
              kind="soft"
              icon="outlined-flag"
              label={t('chat.actions.report')}
              onPress={onReport}
            />
          </View>
        </Panel>
      )}
      {!blockedIds?.includes(userId) && (
        <Button
          kind="softDanger"
          icon="block"
          needsNetwork
          label={t('chat.blocks.block')}
          onPress={async () => (await block(userId, card.nickname)) && onClose()}
        />
      )}
    </>
  );
}

/** Both steps share one sheet, since iOS cannot open a modal while another is leaving. */
export function NeighbourSheet(props: Props) {
  const { t } = useTranslation();
  const [reporting, setReporting] = useState(false);
  return (
    <Sheet title={t(reporting ? 'chat.actions.report' : 'chat.neighbour')} onClose={props.onClose}>
      {reporting && props.message ? (
        <ReportForm {...props} message={props.message} />
      ) : (
        <Choices {...props} onReport={() => setReporting(true)} />
      )}
    </Sheet>
  );
}
