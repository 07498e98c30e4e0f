import { AlertsTool } from './AlertsTool';
import { CarTool } from './CarTool';
import { DoorsTool } from './DoorsTool';
import { InvitesTool } from './InvitesTool';
import { JobsTool } from './JobsTool';
import { LoginsTool } from './LoginsTool';
import { SmsTool } from './SmsTool';

/** The dev panel's sections, by heading. */
export const tools = {
  'Last SMS': SmsTool,
  'A flat to join': InvitesTool,
  'Sign in as': LoginsTool,
  'At a door': DoorsTool,
  'Drive a car in or out': CarTool,
  'Run a job': JobsTool,
  'Alerts that are set': AlertsTool,
};
