import type { TemplateResponse } from '@/api/generated';

import { buildChecklist, type ChecklistEntry } from './checklist';
import { isEditable, type JobView } from './job-view';

export interface JobDetail {
  job: JobView;
  templateName: string;
  entries: ChecklistEntry[];
  /** Whether the job is the user's to work on. Otherwise it is read-only. */
  isAssigned: boolean;
}

export function buildJobDetail(
  job: JobView,
  template: TemplateResponse,
  isAssigned: boolean,
): JobDetail {
  return {
    job,
    templateName: template.name,
    entries: buildChecklist(template.items, job),
    isAssigned,
  };
}

export function canEditJob({ job, isAssigned }: JobDetail): boolean {
  return isAssigned && isEditable(job);
}
