import type { Grade } from '@/api/generated';
import { isUnsentDefect, type Defect } from '@/domain/defects';
import { getDefectTitles } from '@/features/defects/defect-display';
import { useSession } from '@/features/session/context';
import { attemptLocalWrite } from '@/features/session/local-write';
import { useServices } from '@/services/context';
import { requestConfirmation } from '@/store/dialog';
import {
  saveResult,
  setDefectFixed,
  type ResultChange,
} from '@/sync/job-actions';

interface ItemState {
  jobId: string;
  itemId: string;
  defect: Defect | undefined;
  isDefectFixed: boolean;
}

interface ItemActions {
  /** Returns whether the change was stored. */
  saveChange: (change: ResultChange) => boolean;
  /** Like `saveChange`, with haptic feedback. */
  saveSelection: (change: ResultChange) => boolean;
  saveGrade: (grade: Grade) => Promise<void>;
}

function confirmFix(defect: Defect): Promise<boolean> {
  return requestConfirmation({
    title: 'Is this defect fixed?',
    message: getDefectTitles(defect).title,
    confirmLabel: 'Fixed',
    cancelLabel: 'Still open',
  });
}

export function useItemActions({
  jobId,
  itemId,
  defect,
  isDefectFixed,
}: ItemState): ItemActions {
  const { engine } = useSession();
  const { playHaptic } = useServices();

  function saveChange(change: ResultChange): boolean {
    return attemptLocalWrite(() => saveResult(engine, jobId, itemId, change));
  }

  function saveSelection(change: ResultChange): boolean {
    const isSaved = saveChange(change);
    playHaptic(isSaved ? 'selection' : 'error');
    return isSaved;
  }

  async function saveGrade(grade: Grade): Promise<void> {
    const isSaved = saveSelection({ grade, severity: defect?.severity });
    if (!isSaved || !defect || isUnsentDefect(defect)) return;
    if (grade === 'fail' && isDefectFixed)
      attemptLocalWrite(() => setDefectFixed(engine, jobId, defect, false));
    // A Pass alone resolves nothing, since a fault can be intermittent.
    if (grade === 'pass' && !isDefectFixed && (await confirmFix(defect)))
      attemptLocalWrite(() => setDefectFixed(engine, jobId, defect, true));
  }

  return { saveChange, saveSelection, saveGrade };
}
