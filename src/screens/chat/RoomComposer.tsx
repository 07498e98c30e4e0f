import { useTranslation } from 'react-i18next';
import { standingIn } from '../../../domain/access';
import { chatLimits, peerIn, roomIdOf, type Room } from '../../../domain/chat';
import { Button } from '../../components/Button';
import { Composer } from '../../components/conversation/Composer';
import { IconButton } from '../../components/IconButton';
import { Banner } from '../../components/Message';
import { useHome } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { usePicturePicker } from '../../hooks/usePicturePicker';
import { formatMoment } from '../../i18n/format';
import { userById } from '../../services/accounts';
import { muteOf } from '../../services/chat';
import { enqueue } from '../../services/outbox/queue';
import { useAccess, useUid } from '../../stores/session';
import { keepPicture } from '../../utils/localFiles';
import { useBlocks } from './useBlocks';

/** Which building someone with several homes speaks from. */
function useOwnBuilding(room: Room) {
  const home = useHome();
  const [first = ''] = standingIn(useAccess(), room.estateId).buildings;
  if (room.kind === 'building') return room.building;
  return home.estateId === room.estateId ? home.building : first;
}

export function RoomComposer({ room }: { room: Room }) {
  const { t } = useTranslation();
  const uid = useUid();
  const building = useOwnBuilding(room);
  const { blockedIds, unblock } = useBlocks();
  const mutedUntil = useLive(muteOf(room.estateId, uid)).data?.until ?? 0;
  const muted = mutedUntil > useNow();
  // Sending needs the profile, and reads it without a round trip while it is listened to.
  useLive(userById(uid));

  const picker = usePicturePicker(chatLimits.picturesAtOnce, async (pictures) => {
    for (const { uri, width, height } of pictures) {
      await enqueue({
        room,
        building,
        text: '',
        picture: { key: await keepPicture(uri), width, height },
      });
    }
  });

  const peerId = peerIn(room, uid);
  if (peerId && blockedIds?.includes(peerId)) {
    return (
      <>
        <Banner icon="block" tone="muted" text={t('chat.blocks.inDirect')} />
        <Button
          kind="soft"
          needsNetwork
          label={t('chat.blocks.unblock')}
          onPress={() => unblock(peerId)}
        />
      </>
    );
  }
  return (
    <>
      {muted && (
        <Banner
          icon="volume-off"
          tone="warning"
          text={t('chat.mutedUntil', { moment: formatMoment(mutedUntil) })}
        />
      )}
      <Composer
        draftKey={roomIdOf(room)}
        placeholder={t('chat.composer.placeholder')}
        maxLength={chatLimits.text}
        disabled={muted}
        onSend={(text) => enqueue({ room, building, text, picture: null })}
        leading={
          picker.available && (
            <IconButton
              icon="image"
              label={t('files.addPicture')}
              disabled={muted}
              onPress={picker.open}
            />
          )
        }
      />
      {picker.sheet}
    </>
  );
}
