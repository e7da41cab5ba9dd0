import type { Grade, JobType, LiftType, Role, Severity } from '@/api/generated';

export const JOB_TYPE_LABELS: Record<JobType, string> = {
  routine: 'Routine',
  inspection: 'Inspection',
  repair: 'Repair',
  callout: 'Call-out',
};

export const LIFT_TYPE_LABELS: Record<LiftType, string> = {
  traction: 'Traction',
  hydraulic: 'Hydraulic',
  MRL: 'MRL',
  platform: 'Platform',
  goods: 'Goods',
};

export const GRADE_LABELS: Record<Grade, string> = {
  pass: 'Pass',
  fail: 'Fail',
  na: 'N/A',
  unset: 'Not checked',
};

export const SEVERITY_LABELS: Record<Severity, string> = {
  unsafe: 'Unsafe',
  repair_soon: 'Repair soon',
  monitor: 'Monitor',
};

export const ROLE_LABELS: Record<Role, string> = {
  technician: 'Technician',
  admin: 'Administrator',
};
