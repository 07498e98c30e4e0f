import type { MenuEntry } from '../../navigation/consoleMenu';

export const doorMenu: MenuEntry[] = [
  // A guard's console opens on the first entry that they may use.
  { route: 'Guard', group: 'gates', icon: 'security', label: 'doors.guard.title', needs: 'staff' },
  {
    route: 'OfficeDoors',
    group: 'gates',
    icon: 'meeting-room',
    label: 'doors.office.title',
    needs: 'office',
  },
  {
    route: 'DoorEvents',
    group: 'gates',
    icon: 'history',
    label: 'doors.events.title',
    needs: 'office',
  },
];
