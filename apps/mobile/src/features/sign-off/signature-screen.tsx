import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { Svg } from 'react-native-svg';

import { MissingRecordScreen } from '@/components/query-content';
import {
  Button,
  ButtonRow,
  FooterAlert,
  Header,
  IconTile,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
  TitleBlock,
} from '@/components/ui';
import { canSubmit } from '@/domain/checklist';
import { formatMinutes } from '@/domain/dates';
import type { JobDetail } from '@/domain/job-detail';
import type { JobView } from '@/domain/job-view';
import { joinDetails } from '@/domain/text';
import { EarlierDefectSections } from '@/features/defects/earlier-defect-sections';
import { FailedItemsSection } from '@/features/jobs/failed-items-section';
import { useSession } from '@/features/session/context';
import { reportWriteFailure } from '@/features/session/local-write';
import { useDiscardPrompt } from '@/hooks/use-discard-prompt';
import { useScreenWakeLock } from '@/hooks/use-screen-wake-lock';
import { useServices } from '@/services/context';
import {
  signSheet,
  type DisplayedSheet,
  type Signer,
} from '@/sync/sign-off-actions';

import { describeResults, getOutcomeAppearance } from './outcome-display';
import { SignaturePad } from './signature-pad';
import { SignedScreen } from './signed-screen';
import { isBlankDrawing, type Stroke } from './strokes';
import { needsServiceAnswer, useSheet } from './use-sheet';

export function SignatureScreen({ detail }: { detail: JobDetail }): ReactNode {
  const { job } = detail;
  const { contactId } = useLocalSearchParams<{ contactId?: string }>();
  // Captured once: the signature is for the sheet that the signer has just been shown.
  const [{ sheet, contacts, signer: defaultSigner }] = useState(
    useSheet(detail),
  );
  const signer = contacts.find(({ id }) => id === contactId) ?? defaultSigner;
  const isSigned = job.signature !== null;
  const [wasSigned, setWasSigned] = useState(isSigned);
  if (isSigned && !wasSigned) setWasSigned(true);

  // The server has refused the sign-off. Job detail gives the reason.
  useEffect(() => {
    if (wasSigned && !isSigned) router.dismissTo(`/jobs/${job.id}`);
  }, [wasSigned, isSigned, job.id]);

  if (wasSigned) return isSigned && <SignedScreen job={job} />;
  if (
    !signer ||
    job.status !== 'in_progress' ||
    !canSubmit(sheet.entries) ||
    needsServiceAnswer(sheet)
  ) {
    return (
      <MissingRecordScreen
        title="Signature"
        message="This job sheet is not ready to be signed."
      />
    );
  }
  return <SignatureForm job={job} sheet={sheet} signer={signer} />;
}

interface SignatureFormProps {
  job: JobView;
  sheet: DisplayedSheet;
  signer: Signer;
}

function SignatureForm({ job, sheet, signer }: SignatureFormProps): ReactNode {
  const { engine } = useSession();
  const { images, playHaptic } = useServices();
  const svgRef = useRef<Svg>(null);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [hasTriedBlank, setHasTriedBlank] = useState(false);
  const isBlank = isBlankDrawing(strokes);
  const { label, icon, colorRole } = getOutcomeAppearance(sheet);
  useScreenWakeLock();
  useDiscardPrompt(!isBlank);

  const save = useMutation({
    mutationFn: async (svg: Svg) =>
      signSheet(engine, sheet, signer, await images.exportSvg(svg)),
    onSuccess: () => playHaptic('success'),
    onError: reportWriteFailure,
  });

  function confirmSignature(): void {
    setHasTriedBlank(isBlank);
    if (isBlank) playHaptic('error');
    else if (svgRef.current) save.mutate(svgRef.current);
  }

  return (
    <Screen
      footer={
        <>
          {hasTriedBlank && isBlank && (
            <FooterAlert message="Sign in the white box first." />
          )}
          <ButtonRow>
            <Button
              label="Clear"
              isDisabled={save.isPending}
              onPress={() => setStrokes([])}
            />
            <Button
              label="Confirm"
              icon="checkmark"
              variant="primary"
              isBusy={save.isPending || save.isSuccess}
              onPress={confirmSignature}
            />
          </ButtonRow>
        </>
      }
    >
      <Header title="Signature" />
      <ScrollContent>
        <TitleBlock
          label={`Signing for ${job.buildingName}`}
          title={signer.name}
        />
        <RowGroup>
          <Row
            leading={<IconTile name={icon} colorRole={colorRole} />}
            title={label}
            subtitle={joinDetails(
              job.liftName,
              describeResults(sheet),
              formatMinutes(sheet.labourMinutes),
            )}
            onPress={() => router.dismissTo(`/jobs/${job.id}/review`)}
          />
        </RowGroup>
        <SignaturePad
          svgRef={svgRef}
          strokes={strokes}
          setStrokes={setStrokes}
        />
        <Text variant="caption" color="muted">
          Your signature confirms that this visit took place and that you have
          seen the job sheet. It does not approve any cost.
        </Text>
        <Button
          label="Someone else signs"
          variant="plain"
          isCompact
          onPress={() =>
            router.dismissTo(`/jobs/${job.id}/review?showSigners=true`)
          }
        />
        <FailedItemsSection detail={{ job, entries: sheet.entries }} />
        <EarlierDefectSections
          job={job}
          outcome={sheet.outcome}
          canMarkFixed={false}
          canOpen={false}
        />
      </ScrollContent>
    </Screen>
  );
}
