import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notice } from '../../../domain/notices';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { markRead, noticeById } from '../../services/notices';
import { useUid } from '../../stores/session';
import { NoticePanel } from './NoticePanel';
import { useReader } from './useReader';
import { wordNotice } from './wording';

function OpenNotice({ notice }: { notice: Notice }) {
  const linkTo = useLinkTo();
  const uid = useUid();
  const { link } = wordNotice(notice);
  const onShown = useEffectEvent(useAction(() => markRead(uid, notice)).run);
  useEffect(() => void onShown(), []);

  return (
    <>
      <NoticePanel notice={notice} />
      {link && <Button label={link.label} onPress={() => linkTo(link.path)} />}
    </>
  );
}

export function NoticeScreen({ route }: ScreenProps<'Notice'>) {
  const { t } = useTranslation();
  const live = useLive(noticeById(route.params.noticeId, useReader()));
  return (
    <Page title={t('notices.notice')} live={live}>
      <Loaded live={live} rows={1}>
        {(notice) => <OpenNotice key={notice.id} notice={notice} />}
      </Loaded>
    </Page>
  );
}
