import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RequestError } from '@/components/form/request-error';
import {
  Button,
  IconTile,
  Row,
  RowGroup,
  Section,
  TitleBlock,
} from '@/components/ui';
import { useShareCsv } from '@/features/exports/use-share-csv';

import { BLANK_SPREADSHEET } from './blank-spreadsheet';
import { MAX_FILE_MEGABYTES } from './queries';
import { StepLayout } from './step-layout';
import type { ImportFlow } from './use-import-flow';

export function FileStep({ flow }: { flow: ImportFlow }): ReactNode {
  const shareCsv = useShareCsv();
  return (
    <StepLayout
      footer={
        <>
          <RequestError error={flow.error} />
          {flow.retryPreview && (
            <Button
              label="Try again"
              icon="refresh"
              variant="primary"
              onPress={flow.retryPreview}
            />
          )}
          <Button
            label={flow.isPreviewing ? 'Reading the file…' : 'Choose a file'}
            icon="folder-open"
            variant={flow.retryPreview ? 'secondary' : 'primary'}
            isBusy={flow.isPreviewing}
            onPress={flow.pickFile}
          />
        </>
      }
    >
      <TitleBlock
        title="Start from your spreadsheet"
        subtitle="Your own headings are fine. Nothing is saved until you have checked the result."
      />
      <Section title="What the file needs">
        <RowGroup>
          <Row
            leading={<IconTile name="grid" />}
            title="One row per lift"
            subtitle={`Excel (.xlsx) or CSV, up to ${MAX_FILE_MEGABYTES} MB`}
          />
          <Row
            leading={<IconTile name="checkmark" />}
            title="Four columns"
            subtitle="Lift, building, address and type"
          />
          <Row
            leading={<IconTile name="add" />}
            title="More, if you have them"
            subtitle="Manufacturer, floors, registration number, inspection dates and a contact"
          />
        </RowGroup>
      </Section>
      <Section title="No spreadsheet yet?">
        <RowGroup>
          <Row
            leading={<IconTile name="download" colorRole="accent" />}
            title="Get a blank spreadsheet"
            subtitle="With our headings, ready to fill in"
            onPress={() => shareCsv(BLANK_SPREADSHEET)}
          />
          <Row
            leading={<IconTile name="create" colorRole="accent" />}
            title="Add a lift by hand"
            subtitle="Quicker if you have only a few"
            onPress={() => router.navigate('/admin/lifts/new')}
          />
        </RowGroup>
      </Section>
    </StepLayout>
  );
}
