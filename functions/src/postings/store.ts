import type { Posting } from '../../../domain/postings';
import { collectionOf } from '../shared/documents';

export const postings = collectionOf<Posting>('postings');
