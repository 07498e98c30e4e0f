import type { Area } from '../shared/area';
import { serve } from '../shared/operations';
import { report, takeBack } from './messages';
import { dismiss, hide, mute, unmute } from './moderation';
import { blockedPeople, openDirect } from './people';
import { erase, exportData } from './personalData';

export const chat: Area = {
  name: 'chat',
  operations: serve('chat', {
    openDirect,
    takeBack,
    report,
    blockedPeople,
    hide,
    dismiss,
    mute,
    unmute,
  }),
  erase,
  exportData,
};
