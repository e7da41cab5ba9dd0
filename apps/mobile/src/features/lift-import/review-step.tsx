import type { ReactNode } from 'react';

import { RequestError } from '@/components/form/request-error';
import {
  Banner,
  Button,
  Row,
  RowGroup,
  Section,
  TitleBlock,
} from '@/components/ui';
import { formatCount } from '@/domain/text';

import { countValidRows, describeAnswer, QUESTION_LABELS } from './import-text';
import { listQuestions } from './questions';
import { FileRow, StepLayout } from './step-layout';
import { CountsCard, ProblemsSection } from './summary-sections';
import type { StepProps } from './use-import-flow';

export function ReviewStep({ flow, upload }: StepProps): ReactNode {
  const { preview } = upload;
  const hasProblems = preview.problemCount > 0;
  const hasChanges = [preview.lifts, preview.buildings, preview.contacts].some(
    ({ newCount, updatedCount }) => newCount + updatedCount > 0,
  );
  const rowCountText = formatCount(
    countValidRows(preview),
    preview.invalidRowCount > 0 ? 'valid row' : 'row',
  );
  return (
    <StepLayout
      isLocked={flow.isPreviewing}
      footer={
        <>
          <RequestError error={flow.error} />
          <Button
            label={
              hasChanges ? `Import ${rowCountText}` : 'Choose another file'
            }
            variant="primary"
            isBusy={flow.isPreviewing}
            onPress={hasChanges ? flow.confirmImport : flow.pickFile}
          />
        </>
      }
    >
      <FileRow flow={flow} upload={upload} />
      {hasChanges ? (
        <TitleBlock
          title="Check and import"
          subtitle="No lift is deleted. Where a cell is empty, the saved value stays."
        />
      ) : (
        <TitleBlock
          title="Nothing to import"
          subtitle="This file would add or change nothing."
        />
      )}
      {hasProblems && (
        <Banner
          icon="warning"
          colorRole="warning"
          title={`${formatCount(preview.problemCount, 'problem')}, listed below`}
          detail="Those rows or contacts are left out. Fix the file and choose it again, now or afterwards."
        />
      )}
      <CountsCard summary={preview} />
      <Section title="How the file is read">
        <RowGroup>
          {listQuestions(preview).map((question) => (
            <Row
              key={question}
              title={QUESTION_LABELS[question]}
              subtitle={describeAnswer(preview, question)}
              onPress={() => flow.reopenQuestion(question)}
            />
          ))}
        </RowGroup>
      </Section>
      <ProblemsSection summary={preview} preview={preview} />
    </StepLayout>
  );
}
