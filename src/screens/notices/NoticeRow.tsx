import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notice } from '../../../domain/notices';
import { TintedIcon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { formatMoment } from '../../i18n/format';
import { wordNotice } from './wording';

export function NoticeRow({ notice, unread }: { notice: Notice; unread: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone, title, body } = wordNotice(notice);
  const moment = formatMoment(notice.sentAt);
  const when = unread ? `${t('notices.unread')} · ${moment}` : moment;
  return (
    <Row
      leading={
        <View>
          <TintedIcon name={icon} tone={unread ? tone : 'muted'} />
          {unread && (
            <View className="absolute -right-1 -top-1 h-3.5 w-3.5 rounded-full border-2 border-surface bg-bad" />
          )}
        </View>
      }
      title={title}
      detail={`${when}\n${body.replace(/\s+/g, ' ')}`}
      onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
    />
  );
}
