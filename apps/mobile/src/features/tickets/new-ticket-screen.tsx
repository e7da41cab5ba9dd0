import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen } from '@/components/form/form-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { MAX_TICKET_SUBJECT_LENGTH } from '@/domain/limits';
import { LiftPickerField } from '@/features/lifts/lift-picker-field';
import { useLiftDetail } from '@/features/lifts/queries';
import { useCurrentUser, useSession } from '@/features/session/context';
import { attemptLocalWrite } from '@/features/session/local-write';
import { useNewRecordId } from '@/hooks/use-new-record-id';
import { createTicket } from '@/sync/ticket-actions';

import { ScreenshotField } from './screenshot-field';
import { ticketSchema, type TicketValues } from './ticket-schema';
import { useScreenshotDraft } from './use-screenshot-draft';

export function NewTicketScreen(): ReactNode {
  const { engine } = useSession();
  const author = useCurrentUser();
  const id = useNewRecordId();
  const [isQueued, setIsQueued] = useState(false);
  const [liftId, setLiftId] = useState<string | null>(null);
  const liftDetail = useLiftDetail(liftId ?? '');
  const screenshot = useScreenshotDraft(isQueued);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(ticketSchema),
    defaultValues: { subject: '', body: '' },
  });

  function queueTicket(values: TicketValues): void {
    const ticket = {
      ...values,
      id,
      author,
      liftId,
      liftName: liftDetail?.lift.name ?? null,
      buildingName: liftDetail?.building?.name ?? null,
      screenshotFileId: screenshot.fileId,
    };
    setIsQueued(attemptLocalWrite(() => createTicket(engine, ticket)));
  }

  return (
    <FormScreen
      title="New ticket"
      submitLabel="Send ticket"
      isDirty={
        formState.isDirty || liftId !== null || screenshot.fileId !== null
      }
      request={{
        isPending: screenshot.isPicking,
        isSuccess: isQueued,
        error: null,
      }}
      onSubmit={handleSubmit(queueTicket)}
      onSaved={() => router.replace(`/tickets/${id}`)}
    >
      <FormTextField
        control={control}
        name="subject"
        label="Subject"
        maxLength={MAX_TICKET_SUBJECT_LENGTH}
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        label="Message"
        hint="Your firm's administrators read and answer it."
        multiline
      />
      <LiftPickerField
        label="Lift (optional)"
        liftId={liftId}
        onChange={setLiftId}
        onClear={() => setLiftId(null)}
      />
      <ScreenshotField ticketId={id} draft={screenshot} />
    </FormScreen>
  );
}
