import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen } from '@/components/form/form-screen';
import { summarizeErrors } from '@/components/form/form-state';
import { Button, Header, Screen, TitleBlock } from '@/components/ui';
import { addCalendarDays } from '@/domain/dates';
import { formatCount } from '@/domain/text';
import { useLiftSelection } from '@/features/lifts/use-lift-selection';
import { useCalendar } from '@/features/session/clock';
import { useDiscardPrompt } from '@/hooks/use-discard-prompt';

import { BulkPlanFields } from './bulk-plan-fields';
import { BulkPlanResult } from './bulk-plan-result';
import { BulkPlanSelection } from './bulk-plan-selection';
import { describeLiftTypes } from './plan-text';
import { bulkPlanSchema, DEFAULT_INTERVAL_DAYS } from './plan-values';
import { useCreatePlans } from './queries';

const TITLE = 'Plan many lifts';

export function BulkPlansScreen(): ReactNode {
  const { today } = useCalendar();
  const selection = useLiftSelection();
  const creation = useCreatePlans();
  const [step, setStep] = useState<'lifts' | 'settings' | 'result'>('lifts');
  const { control, formState, handleSubmit, resetField } = useForm({
    resolver: zodResolver(
      bulkPlanSchema.refine((values) => values.earliestVisitDate >= today, {
        path: ['earliestVisitDate'],
        message: 'Choose today or a later date.',
      }),
    ),
    defaultValues: {
      templateId: '',
      intervalDays: String(DEFAULT_INTERVAL_DAYS),
      jobType: 'routine',
      assigneeUid: null,
      earliestVisitDate: addCalendarDays(today, 1),
    },
  });
  const lifts = selection.selectedLifts.map(({ lift }) => lift);
  const liftCountText = formatCount(lifts.length, 'lift');

  useDiscardPrompt(step === 'lifts' && lifts.length > 0);
  // Going back from the settings returns to the selection.
  usePreventRemove(step === 'settings', () => {
    if (!creation.isPending) setStep('lifts');
  });

  /** Keeps the settings, except the checklist, which usually suits one lift type. */
  function restartSelection(): void {
    selection.toggleLifts(lifts.map((lift) => lift.id));
    resetField('templateId');
    creation.reset();
    setStep('lifts');
  }

  if (step === 'result' && creation.data)
    return (
      <BulkPlanResult
        title={TITLE}
        result={creation.data}
        onPlanMore={restartSelection}
      />
    );

  if (step === 'settings') {
    const buildingCount = new Set(lifts.map((lift) => lift.buildingId)).size;
    return (
      <FormScreen
        title={TITLE}
        submitLabel={`${creation.isPending ? 'Creating' : 'Create'} ${formatCount(lifts.length, 'plan')}`}
        isDirty={false}
        validationError={summarizeErrors(formState)}
        request={creation}
        onSubmit={handleSubmit((values) => creation.mutate({ lifts, values }))}
        onSaved={() => setStep('result')}
      >
        <TitleBlock
          title={`${liftCountText} in ${formatCount(buildingCount, 'building')}`}
          subtitle={`${describeLiftTypes(lifts)}\nA lift that already has such a plan keeps it.`}
        />
        <BulkPlanFields control={control} />
      </FormScreen>
    );
  }

  return (
    <Screen
      footer={
        <Button
          label={
            lifts.length > 0
              ? `Continue with ${liftCountText}`
              : 'Select lifts to continue'
          }
          variant="primary"
          isDisabled={lifts.length === 0}
          onPress={() => setStep('settings')}
        />
      }
    >
      <Header title={TITLE} />
      <BulkPlanSelection selection={selection} />
    </Screen>
  );
}
