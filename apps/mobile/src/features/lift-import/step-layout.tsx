import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RequestError } from '@/components/form/request-error';
import {
  Button,
  ButtonRow,
  Header,
  IconTile,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
  TitleBlock,
} from '@/components/ui';
import { formatCount, joinDetails } from '@/domain/text';
import { space } from '@/theme';

import type { StepProps } from './use-import-flow';

interface StepLayoutProps {
  footer?: ReactNode;
  /** Ignores taps on the content, whose edits a pending response would overwrite. */
  isLocked?: boolean;
  children: ReactNode;
}

export function StepLayout({
  footer,
  isLocked,
  children,
}: StepLayoutProps): ReactNode {
  return (
    <Screen footer={footer}>
      <Header title="Import lifts" />
      <ScrollContent>
        <View
          collapsable={false}
          style={[styles.content, isLocked && styles.locked]}
        >
          {children}
        </View>
      </ScrollContent>
    </Screen>
  );
}

export function FileRow({
  flow,
  upload: { file, preview },
}: StepProps): ReactNode {
  return (
    <RowGroup>
      <Row
        leading={<IconTile name="document-text" />}
        title={file.name}
        subtitle={joinDetails(
          preview.sheetName,
          formatCount(preview.rowCount, 'row'),
        )}
        trailing={
          <Text variant="bodyStrong" color="accent">
            Change
          </Text>
        }
        onPress={flow.pickFile}
      />
    </RowGroup>
  );
}

interface QuestionLayoutProps extends StepProps {
  title: string;
  subtitle: string;
  validationError?: string;
  secondaryButton?: ReactNode;
  onContinue: () => void;
  children: ReactNode;
}

export function QuestionLayout({
  flow,
  upload,
  title,
  subtitle,
  validationError,
  secondaryButton,
  onContinue,
  children,
}: QuestionLayoutProps): ReactNode {
  return (
    <StepLayout
      isLocked={flow.isPreviewing}
      footer={
        <>
          <RequestError error={flow.error} validationError={validationError} />
          <ButtonRow>
            {secondaryButton}
            <Button
              label="Continue"
              variant="primary"
              isBusy={flow.isPreviewing}
              onPress={onContinue}
            />
          </ButtonRow>
        </>
      }
    >
      <FileRow flow={flow} upload={upload} />
      <TitleBlock title={title} subtitle={subtitle} />
      {children}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg },
  locked: { pointerEvents: 'none', opacity: 0.6 },
});
