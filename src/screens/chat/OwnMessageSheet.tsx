import { useTranslation } from 'react-i18next';
import { canTakeBack, type ChatMessage } from '../../../domain/chat';
import { secondMs } from '../../../domain/dates';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/modals/Sheet';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { call } from '../../services/call';
import { discard, setRefusal, useSending } from '../../services/outbox/queue';
import type { Unsent } from '../../stores/outbox';
import { CopyButton } from './CopyButton';
import { isUnsent } from './lines';
import { contentInWords } from './wording';

interface Props<Message> {
  roomId: string;
  message: Message;
  onClose: () => void;
}

function UnsentActions({ message, onClose }: Props<Unsent>) {
  const { t } = useTranslation();
  const onItsWay = useSending(({ id }) => id === message.id);

  function sendAgain() {
    setRefusal(message, null);
    onClose();
  }

  return (
    <>
      {message.refusal && (
        <Button
          kind="soft"
          icon="refresh"
          label={t('chat.actions.sendAgain')}
          onPress={sendAgain}
        />
      )}
      <Button
        kind="softDanger"
        icon="delete-outline"
        label={t('chat.actions.discard')}
        disabled={onItsWay}
        onPress={() => discard(message)}
      />
    </>
  );
}

function SentActions({ roomId, message, onClose }: Props<ChatMessage>) {
  const { t } = useTranslation();
  if (!canTakeBack(message, useNow(secondMs))) {
    return (
      <Text variant="caption" className="text-center">
        {t('chat.refusals.tooLateToTakeBack')}
      </Text>
    );
  }
  return (
    <Button
      kind="softDanger"
      icon="undo"
      needsNetwork
      label={t('chat.actions.takeBack')}
      onPress={() => call('chat', 'takeBack', { roomId, messageId: message.id }).then(onClose)}
    />
  );
}

export function OwnMessageSheet({ message, ...props }: Props<ChatMessage | Unsent>) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('chat.yourMessage')} onClose={props.onClose}>
      <Text tone="muted" numberOfLines={3}>
        {contentInWords(message)}
      </Text>
      <CopyButton text={message.text} onCopied={props.onClose} />
      {isUnsent(message) ? (
        <UnsentActions message={message} {...props} />
      ) : (
        <SentActions message={message} {...props} />
      )}
    </Sheet>
  );
}
