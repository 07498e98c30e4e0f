import type { Posting, PostingCategory } from '../../../domain/postings';
import type { IconName } from '../../components/Icon';
import type { TagProps } from '../../components/Tag';
import type { Tone } from '../../components/tones';
import { i18n } from '../../i18n';

const { t } = i18n;

export const categoryLooks: Record<PostingCategory, { icon: IconName; tone: Tone }> = {
  accounts: { icon: 'account-balance-wallet', tone: 'good' },
  works: { icon: 'construction', tone: 'warning' },
  decisions: { icon: 'gavel', tone: 'violet' },
  other: { icon: 'campaign', tone: 'sky' },
};

export function postingTag({ correctedById, supersedesId, vote }: Posting): TagProps | undefined {
  if (correctedById) return { label: t('postings.tags.corrected'), tone: 'bad' };
  if (supersedesId) return { label: t('postings.tags.correction'), tone: 'accent' };
  return vote ? { label: t('postings.tags.result'), tone: 'violet' } : undefined;
}
