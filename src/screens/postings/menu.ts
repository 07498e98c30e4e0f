import type { MenuEntry } from '../../navigation/consoleMenu';

export const postingMenu: MenuEntry[] = [
  {
    route: 'OfficePostings',
    group: 'estate',
    icon: 'campaign',
    label: 'postings.title',
    needs: 'office',
  },
];
