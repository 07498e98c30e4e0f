import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Posting } from '../../../domain/postings';
import { Picture } from '../../components/files/Picture';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { fileUrl } from '../../services/files';
import { resultInBrief } from '../votes/voteRow';
import { Byline } from './Byline';

export function PostingCard({ posting, onPress }: { posting: Posting; onPress: () => void }) {
  const { t } = useTranslation();
  const { title, body, vote, attachments, correctedById } = posting;
  const picture = attachments.find(({ kind }) => kind === 'picture');
  return (
    <Tappable role="button" onPress={onPress} className="rounded-panel active:opacity-70">
      <Panel>
        <Byline posting={posting} />
        <View className="flex-row gap-3">
          <View className="flex-1 gap-1">
            <Text variant="heading" tone={correctedById ? 'muted' : 'ink'}>
              {title}
            </Text>
            <Text tone="muted" numberOfLines={2}>
              {vote ? resultInBrief(vote.options, vote.result) : body.replace(/\s+/g, ' ')}
            </Text>
          </View>
          {picture && (
            <Picture
              uri={fileUrl(picture.id, 'thumbnail')}
              className="h-[72px] w-[72px] rounded-control"
            />
          )}
        </View>
        {attachments.length > 0 && (
          <View className="flex-row items-center gap-1">
            <Icon name="attach-file" tone="muted" size={16} />
            <Text variant="caption">{t('postings.attached', { count: attachments.length })}</Text>
          </View>
        )}
      </Panel>
    </Tappable>
  );
}
