import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../components/forms/Chips';
import type { MessageProps } from '../../components/Message';
import { useLive } from '../../hooks/useLive';
import { postingFilters, postingsOf, type PostingFilter } from '../../services/postings';

/** An estate's postings, with the chips that filter them. */
export function useFeed(estateId: string, empty: Pick<MessageProps, 'body' | 'action'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<PostingFilter>('all');
  const options = postingFilters.map((value) => ({
    value,
    label: value === 'all' ? t('common.all') : t(`postings.categories.${value}`),
  }));
  return {
    title: t('postings.title'),
    live: useLive(postingsOf(estateId, filter)),
    header: (
      <Chips
        label={t('postings.fields.category')}
        options={options}
        value={filter}
        onChange={setFilter}
      />
    ),
    empty: { icon: 'campaign', title: t('postings.emptyTitle'), ...empty } as const,
  };
}
