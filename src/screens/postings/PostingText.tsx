import { useTranslation } from 'react-i18next';
import type { Posting } from '../../../domain/postings';
import { Attachments } from '../../components/files/Attachments';
import { Panel, SectionTitle } from '../../components/Panel';
import { Text } from '../../components/Text';
import { formatFullMoment } from '../../i18n/format';
import { Byline } from './Byline';

/** A posting as residents read it. The preview draws the same. */
export function PostingText({ posting }: { posting: Posting }) {
  const { t } = useTranslation();
  const { title, body, attachments, vote, publishedAt } = posting;
  const moment = formatFullMoment(publishedAt);
  return (
    <>
      <Panel>
        <Byline posting={posting} />
        <Text role="heading" aria-level={2} variant="title" selectable>
          {title}
        </Text>
        {body ? <Text selectable>{body}</Text> : null}
        <Text variant="caption" className="border-t border-line pt-3">
          {t(vote ? 'postings.byServer' : 'postings.byOffice', { moment })}
        </Text>
      </Panel>
      {attachments.length > 0 && <SectionTitle>{t('postings.fields.attachments')}</SectionTitle>}
      <Attachments files={attachments} />
    </>
  );
}
