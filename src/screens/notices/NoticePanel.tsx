import { View } from 'react-native';
import type { Notice } from '../../../domain/notices';
import { TintedIcon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { formatMoment } from '../../i18n/format';
import { wordNotice } from './wording';

export function NoticePanel({ notice }: { notice: Notice }) {
  const { icon, tone, title, body } = wordNotice(notice);
  return (
    <Panel>
      <View className="flex-row items-center gap-3">
        <TintedIcon name={icon} tone={tone} />
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Text variant="caption">{formatMoment(notice.sentAt)}</Text>
        </View>
      </View>
      <Text selectable>{body}</Text>
    </Panel>
  );
}
