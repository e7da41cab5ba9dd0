import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useDiscardPrompt } from '@/hooks/use-discard-prompt';

import { Button, Header, navigateBack, Screen, ScrollContent } from '../ui';
import { RequestError } from './request-error';

/** The state of a save, such as the result of `useServerMutation`. */
export interface SaveRequest {
  isPending: boolean;
  isSuccess: boolean;
  error: unknown;
}

interface FormScreenProps {
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  isDirty: boolean;
  request: SaveRequest;
  /** Leaves the screen after a successful save. Goes back by default. */
  onSaved?: () => void;
  /** Shown above the submit button, except while saving. */
  warning?: ReactNode;
  validationError?: string;
  /** For `children` that are a virtualized list, which a scroll view cannot hold. */
  hasOwnScrollView?: boolean;
  children: ReactNode;
}

/** A form with a busy submit button, the request's error, and a prompt before discarding. */
export function FormScreen({
  title,
  submitLabel,
  onSubmit,
  isDirty,
  request,
  onSaved = navigateBack,
  warning,
  validationError,
  hasOwnScrollView,
  children,
}: FormScreenProps): ReactNode {
  const isBusy = request.isPending || request.isSuccess;
  useDiscardPrompt(isDirty && !request.isSuccess);

  // In an effect, so that the discard prompt is already off when the screen closes.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (request.isSuccess) handleSaved();
  }, [request.isSuccess]);

  return (
    <Screen
      footer={
        <>
          {!isBusy && warning}
          <RequestError
            error={request.error}
            validationError={validationError}
          />
          <Button
            label={submitLabel}
            variant="primary"
            isBusy={isBusy}
            onPress={onSubmit}
          />
        </>
      }
    >
      <Header title={title} />
      {hasOwnScrollView ? children : <ScrollContent>{children}</ScrollContent>}
    </Screen>
  );
}
