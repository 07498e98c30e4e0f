import type { RouteTable } from '../../navigation/routeTable';
import { ComposePostingScreen } from './ComposePostingScreen';
import { OfficePostingScreen } from './OfficePostingScreen';
import { OfficePostingsScreen } from './OfficePostingsScreen';
import { PostingScreen } from './PostingScreen';
import { PostingsScreen } from './PostingsScreen';

export type PostingRoutes = {
  Postings: undefined;
  Posting: { postingId: string };
  OfficePostings: undefined;
  OfficePosting: { postingId: string };
  ComposePosting: { supersedesId?: string } | undefined;
};

export const postingRoutes: RouteTable<PostingRoutes> = {
  Postings: { screen: PostingsScreen, path: 'postings', needs: 'home' },
  Posting: { screen: PostingScreen, path: 'postings/:postingId', needs: 'home' },
  OfficePostings: { screen: OfficePostingsScreen, path: 'office/postings', needs: 'office' },
  OfficePosting: {
    screen: OfficePostingScreen,
    path: 'office/postings/:postingId',
    needs: 'office',
  },
  ComposePosting: { screen: ComposePostingScreen, path: 'office/new-posting', needs: 'office' },
};
