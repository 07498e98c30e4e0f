import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '../../../domain/shop';
import { matches } from '../../../domain/shopSearch';
import { SearchBox } from '../../components/forms/TextBox';
import { noMatch, type MessageProps } from '../../components/Message';
import { useLive } from '../../hooks/useLive';
import type { Source } from '../../services/live/sources';

// How many products a search reads unasked while none matches.
const readAhead = 160;

/** A list of products with its search box. `bare` is what it says when nothing is typed or there. */
export function useProductSearch(
  source: (search: string) => Source<Product[]>,
  bare: MessageProps,
) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const found = useLive(source(search));
  const { data: read = [], hasMore, loadMore } = found;
  const matching = found.data?.filter(({ name }) => matches(name, search));
  // The server narrows by one word only, so a page without a match proves nothing.
  const looking = matching?.length === 0 && hasMore && read.length < readAhead;
  useEffect(() => {
    if (looking) loadMore();
  }, [looking, loadMore]);

  return {
    searching: search !== '',
    searchBox: <SearchBox label={t('shop.search')} value={typed} onChangeText={setTyped} />,
    live: { ...found, data: looking ? undefined : matching },
    empty: search ? noMatch() : bare,
  };
}
