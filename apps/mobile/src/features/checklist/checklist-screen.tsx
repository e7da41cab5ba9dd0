import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  FooterAlert,
  Header,
  KeyboardScrollView,
  Screen,
} from '@/components/ui';
import { findSubmissionProblem } from '@/domain/checklist';
import { includesDefect } from '@/domain/defects';
import { canEditJob, type JobDetail } from '@/domain/job-detail';
import { isUnstarted } from '@/domain/job-view';
import { formatCount } from '@/domain/text';
import { useSession } from '@/features/session/context';
import { attemptLocalWrite } from '@/features/session/local-write';
import { useOutcome } from '@/features/sign-off/use-outcome';
import { SyncBadge } from '@/features/sync-status/sync-badge';
import { useScreenWakeLock } from '@/hooks/use-screen-wake-lock';
import { useServices } from '@/services/context';
import { startJob } from '@/sync/job-actions';
import { contentColumn, space } from '@/theme';

import type { ChecklistCell } from './checklist-cells';
import { ChecklistSummary } from './checklist-summary';
import { EditableItemCard } from './editable-item-card';
import { OtherDefectsSection } from './other-defects-section';
import { ReadOnlyItemCard } from './read-only-item-card';
import { SectionToggle } from './section-toggle';
import { useChecklistList } from './use-checklist-list';

export function ChecklistScreen({ detail }: { detail: JobDetail }): ReactNode {
  const { job, entries, isAssigned } = detail;
  const { engine } = useSession();
  const { playHaptic } = useServices();
  const { showProblems } = useLocalSearchParams<{ showProblems?: string }>();
  const [shouldShowProblems, setShouldShowProblems] = useState(
    showProblems === 'true',
  );
  const isEditable = canEditJob(detail);
  const outcome = useOutcome(detail);
  const { listRef, cells, toggleSection, revealEntry } =
    useChecklistList(entries);
  useScreenWakeLock();

  const ungradedEntries = entries.filter((entry) => entry.grade === 'unset');
  const blockingEntries = entries.filter(findSubmissionProblem);
  const [nextEntry] = ungradedEntries;
  const [firstBlockingEntry] = blockingEntries;

  function revealInitialEntry(): void {
    const entry = shouldShowProblems ? firstBlockingEntry : nextEntry;
    if (isEditable && entry) revealEntry(entry);
  }

  function submitChecklist(): void {
    if (!firstBlockingEntry) return router.navigate(`/jobs/${job.id}/review`);
    playHaptic('error');
    setShouldShowProblems(true);
    revealEntry(firstBlockingEntry);
  }

  function renderFooter(): ReactNode {
    if (isAssigned && isUnstarted(job)) {
      return (
        <Button
          label="Start"
          icon="play"
          variant="primary"
          onPress={() => attemptLocalWrite(() => startJob(engine, job.id))}
        />
      );
    }
    if (!isEditable) return null;
    return (
      <>
        {shouldShowProblems && firstBlockingEntry && (
          <FooterAlert
            message={`Finish ${formatCount(blockingEntries.length, 'item')} before you submit.`}
          />
        )}
        {nextEntry ? (
          <Button
            label={`${ungradedEntries.length} left · Go to next`}
            icon="arrow-down"
            onPress={() => revealEntry(nextEntry)}
          />
        ) : (
          <Button
            label="Submit for sign-off"
            variant="primary"
            onPress={submitChecklist}
          />
        )}
      </>
    );
  }

  function renderCell(cell: ChecklistCell): ReactNode {
    if (cell.type === 'section') {
      const { section, isCollapsed, completedCount, totalCount } = cell;
      return (
        <SectionToggle
          section={section}
          isCollapsed={isCollapsed}
          completedCount={completedCount}
          totalCount={totalCount}
          onToggle={toggleSection}
        />
      );
    }
    const defect = outcome.earlierDefects.find(
      ({ itemId }) => itemId === cell.entry.itemId,
    );
    if (!isEditable)
      return (
        <ReadOnlyItemCard jobId={job.id} entry={cell.entry} defect={defect} />
      );
    return (
      <EditableItemCard
        jobId={job.id}
        entry={cell.entry}
        defect={defect}
        isDefectFixed={
          defect !== undefined && includesDefect(outcome.fixedDefects, defect)
        }
        isNext={cell.entry === nextEntry}
        shouldShowProblem={shouldShowProblems}
      />
    );
  }

  return (
    <Screen footer={renderFooter()}>
      <Header title="Checklist" action={<SyncBadge />} />
      <ChecklistSummary detail={detail} />
      <FlashList
        ref={listRef}
        data={cells}
        keyExtractor={(cell) => cell.key}
        getItemType={(cell) => cell.type}
        renderItem={({ item: cell }) => (
          <View
            style={[contentColumn, cell.type === 'item' && styles.itemCell]}
          >
            {renderCell(cell)}
          </View>
        )}
        ListFooterComponent={
          <OtherDefectsSection detail={detail} outcome={outcome} />
        }
        renderScrollComponent={KeyboardScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        onLoad={revealInitialEntry}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  itemCell: { paddingBottom: space.sm },
});
