import { useTranslation } from 'react-i18next';
import type { Posting } from '../../../domain/postings';
import { TablePage } from '../../components/TablePage';
import { Tag } from '../../components/Tag';
import { useWorkplace } from '../../context/place';
import { formatMoment } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { categoryLooks, postingTag } from './looks';
import { useFeed } from './useFeed';

function tagCell(posting: Posting) {
  const tag = postingTag(posting);
  return tag ? <Tag {...tag} /> : '';
}

export function OfficePostingsScreen({ navigation }: ScreenProps<'OfficePostings'>) {
  const { t } = useTranslation();
  const categoryOf = ({ category }: Posting) => t(`postings.categories.${category}`);
  const compose = {
    label: t('postings.compose.title'),
    onPress: () => navigation.navigate('ComposePosting'),
  };
  return (
    <TablePage
      {...useFeed(useWorkplace().estateId, {
        body: t('postings.officeEmptyBody'),
        action: compose,
      })}
      actions={[{ ...compose, icon: 'add', primary: true }]}
      columns={[
        { title: t('postings.fields.title'), share: 3, cell: ({ title }) => title },
        { title: t('postings.fields.category'), cell: categoryOf },
        {
          title: t('postings.fields.published'),
          share: 1.2,
          cell: ({ publishedAt }) => formatMoment(publishedAt),
        },
        { title: t('common.status'), cell: tagCell },
      ]}
      row={(posting) => ({
        ...categoryLooks[posting.category],
        title: posting.title,
        detail: `${categoryOf(posting)} · ${formatMoment(posting.publishedAt)}`,
        tag: postingTag(posting),
        onPress: () => navigation.navigate('OfficePosting', { postingId: posting.id }),
      })}
    />
  );
}
