import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  ChangeCounts,
  ImportPreview,
  ImportSummary,
} from '@/api/generated';
import {
  Figure,
  FigureRow,
  PlaceholderRow,
  Row,
  RowGroup,
  Section,
  Text,
} from '@/components/ui';
import { joinDetails } from '@/domain/text';
import { space } from '@/theme';

import { formatColumnName } from './import-text';
import { findColumn } from './questions';

export function CountsCard({ summary }: { summary: ImportSummary }): ReactNode {
  const hasContacts = Object.values(summary.contacts).some(
    (count) => count > 0,
  );
  return (
    <RowGroup>
      <CountsRow label="Lifts" counts={summary.lifts} />
      <CountsRow label="Buildings" counts={summary.buildings} />
      {hasContacts && <CountsRow label="Contacts" counts={summary.contacts} />}
    </RowGroup>
  );
}

function CountsRow({
  label,
  counts: { newCount, updatedCount, unchangedCount },
}: {
  label: string;
  counts: ChangeCounts;
}): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${newCount} new, ${updatedCount} updated, ${unchangedCount} unchanged`}
      style={styles.countsRow}
    >
      <Text variant="rowTitle">{label}</Text>
      <FigureRow>
        <Figure
          label="New"
          value={newCount}
          color={newCount > 0 ? 'success' : 'muted'}
        />
        <Figure
          label="Updated"
          value={updatedCount}
          color={updatedCount > 0 ? 'info' : 'muted'}
        />
        <Figure
          label="Unchanged"
          value={unchangedCount}
          color={unchangedCount > 0 ? 'text' : 'muted'}
        />
      </FigureRow>
    </View>
  );
}

interface ProblemsSectionProps {
  summary: ImportSummary;
  /** Supplies the columns' names. */
  preview: ImportPreview;
}

export function ProblemsSection({
  summary: { problems, problemCount },
  preview,
}: ProblemsSectionProps): ReactNode {
  if (problemCount === 0) return null;
  const unlistedCount = problemCount - problems.length;
  return (
    <Section title="Problems" detail={String(problemCount)}>
      <RowGroup>
        {problems.map((problem, index) => {
          const column = findColumn(preview, problem.columnIndex);
          return (
            <Row
              key={index}
              title={joinDetails(
                `Row ${problem.rowNumber}`,
                column && formatColumnName(column),
              )}
            >
              <Text color="neutral">{problem.message}</Text>
              <Text variant="caption" color="muted">
                {joinDetails(
                  problem.text && `“${problem.text}”`,
                  problem.scope === 'row'
                    ? 'Row left out'
                    : 'Only the contact is left out',
                )}
              </Text>
            </Row>
          );
        })}
        {unlistedCount > 0 && (
          <PlaceholderRow
            text={`And ${unlistedCount} more, listed once these are fixed.`}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  countsRow: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
