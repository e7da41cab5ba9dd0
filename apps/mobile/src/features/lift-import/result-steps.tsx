import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ImportPreview, ImportSummary } from '@/api/generated';
import { Banner, Button, ButtonRow, EmptyState, Text } from '@/components/ui';
import { formatCount, joinDetails } from '@/domain/text';
import { useScreenWakeLock } from '@/hooks/use-screen-wake-lock';
import { usePalette } from '@/theme';

import { countValidRows } from './import-text';
import { StepLayout } from './step-layout';
import { CountsCard, ProblemsSection } from './summary-sections';

export function ProgressStep({
  preview,
}: {
  preview: ImportPreview;
}): ReactNode {
  const palette = usePalette();
  useScreenWakeLock();
  return (
    <StepLayout>
      <EmptyState
        icon="cloud-upload"
        colorRole="accent"
        title={`Importing ${formatCount(countValidRows(preview), 'row')}…`}
        message="Keep the app open. Everything is saved together, or not at all."
      >
        <ActivityIndicator
          aria-label="Importing"
          size="large"
          color={palette.accent}
        />
      </EmptyState>
    </StepLayout>
  );
}

interface SummaryStepProps {
  summary: ImportSummary;
  preview: ImportPreview;
}

export function SummaryStep({ summary, preview }: SummaryStepProps): ReactNode {
  const { skippedRowCount, invalidRowCount } = summary;
  return (
    <StepLayout
      footer={
        <ButtonRow>
          <Button
            label="Print labels"
            icon="qr-code"
            onPress={() => router.navigate('/admin/lifts/labels')}
          />
          <Button
            label="Plan visits"
            icon="repeat"
            variant="primary"
            onPress={() => router.replace('/admin/plans/bulk')}
          />
        </ButtonRow>
      }
    >
      <Banner
        icon="checkmark-circle"
        colorRole="success"
        title="Import finished"
        detail={joinDetails(
          `${formatCount(countValidRows(summary), 'row')} imported`,
          skippedRowCount > 0 && `${skippedRowCount} skipped`,
          invalidRowCount > 0 && `${invalidRowCount} left out`,
        )}
      />
      <CountsCard summary={summary} />
      <Text color="neutral">
        Next, give new lifts a plan, which schedules their visits, and print the
        labels that technicians scan.
      </Text>
      <ProblemsSection summary={summary} preview={preview} />
    </StepLayout>
  );
}
