import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChatMessage } from '../../../domain/chat';
import { Aside, Bubble } from '../../components/conversation/Bubble';
import { Picture } from '../../components/files/Picture';
import { Icon, type IconName } from '../../components/Icon';
import { Portrait } from '../../components/Portrait';
import { ProgressBar } from '../../components/ProgressBar';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { formatTime, refusalText } from '../../i18n/format';
import { fileUrl } from '../../services/files';
import { useSending } from '../../services/outbox/queue';
import { useIsOffline } from '../../stores/connection';
import type { Unsent } from '../../stores/outbox';
import { useUid } from '../../stores/session';
import { keptUri } from '../../utils/localFiles';
import { isUnsent } from './lines';
import { traceOf } from './wording';

export interface MessageHandlers {
  onChoose: (messageId: string) => void;
  onView: (pictureId: string) => void;
}

type Props = MessageHandlers & { message: ChatMessage | Unsent };

const pictureEdge = { longest: 180, shortest: 72 };

/** Known before the picture loads, so that no row changes its height. */
function boxOf({ width, height }: { width: number; height: number }) {
  const scaled = (edge: number) =>
    Math.max(
      Math.round((edge * pictureEdge.longest) / Math.max(width, height)),
      pictureEdge.shortest,
    );
  return { width: scaled(width), height: scaled(height) };
}

function Content({
  message: { id, text, picture },
  own,
  onChoose,
  onView,
}: Props & { own: boolean }) {
  const { t } = useTranslation();
  const choose = () => onChoose(id);
  if (!picture) {
    return (
      <Tappable
        role="button"
        onPress={choose}
        onLongPress={choose}
        className="max-w-full active:opacity-70"
      >
        <Bubble own={own} text={text} />
      </Tappable>
    );
  }
  const stored = 'id' in picture;
  return (
    <View className={`items-end ${own ? 'flex-row-reverse' : 'flex-row'}`}>
      <Tappable
        role="button"
        aria-label={t('chat.picture')}
        onPress={stored ? () => onView(picture.id) : choose}
        onLongPress={choose}
        className="active:opacity-70"
      >
        <Picture
          uri={stored ? fileUrl(picture.id, 'thumbnail') : keptUri(picture.key)}
          style={boxOf(picture)}
          className="rounded-[20px]"
        />
      </Tappable>
      <Tappable
        role="button"
        aria-label={t('chat.pictureActions')}
        onPress={choose}
        className="h-11 w-11 items-center justify-center active:opacity-70"
      >
        <Icon name="more-horiz" tone="muted" size={20} />
      </Tappable>
    </View>
  );
}

function State({
  icon,
  text,
  tone = 'muted',
}: {
  icon: IconName;
  text: string;
  tone?: 'muted' | 'bad';
}) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} tone={tone} size={14} />
      <Text
        variant="caption"
        tone={tone}
        role={tone === 'bad' ? 'alert' : undefined}
        className="shrink"
      >
        {text}
      </Text>
    </View>
  );
}

function UnsentState({ message: { id, picture, refusal } }: { message: Unsent }) {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const share = useSending((sending) => (sending.id === id ? sending.share : 0));
  if (refusal) return <State icon="error-outline" tone="bad" text={refusalText(refusal)} />;
  if (offline) return <State icon="schedule" text={t('chat.states.waiting')} />;
  if (!picture) return <State icon="schedule" text={t('chat.states.sending')} />;
  return (
    <View className="py-[5px]" style={{ width: boxOf(picture).width }}>
      <ProgressBar label={t('files.uploading')} share={share} />
    </View>
  );
}

export function MessageRow(props: Props) {
  const { t } = useTranslation();
  const uid = useUid();
  const { message, onChoose } = props;
  const trace = !isUnsent(message) && traceOf(message, uid);
  if (trace) return <Aside text={trace} />;

  if (isUnsent(message) || message.senderId === uid) {
    return (
      <View className="items-end gap-1 pl-12">
        <Content {...props} own />
        {isUnsent(message) ? (
          <UnsentState message={message} />
        ) : (
          <State icon="done" text={t('chat.states.sent', { time: formatTime(message.sentAt) })} />
        )}
      </View>
    );
  }
  const { id, senderId, nickname, avatarId, sentAt } = message;
  return (
    <View className="flex-row items-start gap-0.5 pr-6">
      <Tappable
        role="button"
        aria-label={t('chat.cardOf', { name: nickname })}
        onPress={() => onChoose(id)}
        className="h-11 w-11 active:opacity-70"
      >
        <Portrait size="small" userId={senderId} nickname={nickname} avatarId={avatarId} />
      </Tappable>
      <View className="flex-1 items-start gap-1">
        <Text
          variant="caption"
          className="max-w-full"
        >{`${nickname} · ${formatTime(sentAt)}`}</Text>
        <Content {...props} own={false} />
      </View>
    </View>
  );
}
