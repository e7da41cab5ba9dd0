import { ADMIN_ACTIONS } from './admin';
import { CHECKLIST_ACTIONS } from './checklist';
import { DEFECT_ACTIONS } from './defects';
import { FAULT_ACTIONS } from './faults';
import { SIGN_OFF_ACTIONS } from './sign-off';
import { SYNC_STATUS_ACTIONS } from './sync-status';
import { TICKET_ACTIONS } from './tickets';

export const ACTIONS = [
  ...CHECKLIST_ACTIONS,
  ...DEFECT_ACTIONS,
  ...SIGN_OFF_ACTIONS,
  ...TICKET_ACTIONS,
  ...SYNC_STATUS_ACTIONS,
  ...ADMIN_ACTIONS,
  ...FAULT_ACTIONS,
];
