import { useTranslation } from 'react-i18next';
import { chatLimits } from '../../../domain/chat';
import { refuse } from '../../../domain/errors';
import { useFeedback } from '../../context/feedback';
import { useLive } from '../../hooks/useLive';
import { blocksOf, setBlocked } from '../../services/chat';
import { useUid } from '../../stores/session';

const nobody: string[] = [];

/** Undefined until it is known, and until then no message may show. */
export function useBlockedIds() {
  const { data } = useLive(blocksOf(useUid()));
  return data === null ? nobody : data?.blockedIds;
}

export function useBlocks() {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const uid = useUid();
  const blockedIds = useBlockedIds();

  /** Asks first, and tells whether they went through with it. */
  async function block(userId: string, name: string) {
    if ((blockedIds?.length ?? 0) >= chatLimits.blocks)
      refuse('tooManyBlocks', { max: chatLimits.blocks });
    const question = { title: t('chat.blocks.ask', { name }), body: t('chat.blocks.effect') };
    if (!(await confirm({ ...question, action: t('chat.blocks.block'), danger: true })))
      return false;
    await setBlocked(uid, userId, true);
    toast(t('chat.blocks.blocked', { name }));
    return true;
  }

  async function unblock(userId: string) {
    await setBlocked(uid, userId, false);
    toast(t('chat.blocks.unblocked'));
  }

  return { blockedIds, block, unblock };
}
