import { orderBy, query, where } from 'firebase/firestore';
import { postingCategories, type Posting } from '../../domain/postings';
import { collectionAt } from './backend';
import { livePages } from './live/pages';
import { liveDoc } from './live/sources';

export const postingFilters = ['all', ...postingCategories] as const;
export type PostingFilter = (typeof postingFilters)[number];

export const postingsOf = (estateId: string, category: PostingFilter) =>
  livePages<Posting>(
    `postingsOf:${estateId}:${category}`,
    () =>
      query(
        collectionAt('postings'),
        where('estateId', '==', estateId),
        ...(category === 'all' ? [] : [where('category', '==', category)]),
        orderBy('publishedAt', 'desc'),
      ),
    { mirrored: true, pageSize: 15 },
  );

export const postingById = (postingId: string, estateId: string) =>
  liveDoc<Posting>(`postings/${postingId}`, {
    listedIn: postingFilters.map((filter) => postingsOf(estateId, filter)),
  });
