import type { MenuEntry } from '../../navigation/consoleMenu';

export const voteMenu: MenuEntry[] = [
  {
    route: 'OfficeVotes',
    group: 'estate',
    icon: 'how-to-vote',
    label: 'votes.title',
    needs: 'office',
  },
];
