import type { ChatMessage, MessageContent } from '../../../domain/chat';
import { i18n } from '../../i18n';

const { t } = i18n;

export const contentInWords = ({ text }: Pick<MessageContent, 'text'>) =>
  text || t('chat.pictureInWords');

/** What stands in for a message that is no longer there. Empty for one that is. */
export function traceOf(
  message: Pick<ChatMessage, 'hidden' | 'takenBack' | 'senderId' | 'nickname'>,
  uid: string,
) {
  if (message.hidden) return t('chat.hidden');
  if (!message.takenBack) return '';
  return message.senderId === uid
    ? t('chat.youTookBack')
    : t('chat.tookBack', { name: message.nickname });
}
