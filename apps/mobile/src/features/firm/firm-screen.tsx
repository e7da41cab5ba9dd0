import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen } from '@/components/form/form-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { Banner } from '@/components/ui';
import { getChangedFields } from '@/domain/changed-fields';
import { createNameSchema } from '@/domain/field-schemas';
import { useFirm } from '@/features/session/context';

import { useUpdateFirm } from './queries';
import { TimeZoneField } from './time-zone-field';

const firmSchema = z.object({
  name: createNameSchema("Enter your firm's name."),
  phone: z.string().trim(),
  timeZone: z.string(),
});

export function FirmScreen(): ReactNode {
  const firm = useFirm();
  // Edits are compared with these, not with `firm`, which follows other people's changes.
  const [defaultValues] = useState({
    name: firm.name,
    phone: firm.phone,
    timeZone: firm.timeZone,
  });
  const update = useUpdateFirm();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(firmSchema),
    defaultValues,
  });

  return (
    <FormScreen
      title="Firm settings"
      submitLabel="Save settings"
      isDirty={formState.isDirty}
      request={update}
      onSubmit={handleSubmit((values) =>
        update.mutate(getChangedFields(defaultValues, values)),
      )}
    >
      <FormTextField
        control={control}
        name="name"
        label="Firm name"
        hint="Shown on job sheets, QR labels and e-mails."
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Office phone (optional)"
        hint="The number that technicians and building managers call."
        keyboardType="phone-pad"
        autoComplete="off"
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field }) => (
          <>
            <TimeZoneField value={field.value} onChange={field.onChange} />
            {field.value !== defaultValues.timeZone && (
              <Banner
                icon="time"
                colorRole="warning"
                title="Check your scheduled jobs"
                detail="They stay at the same moment, so they may show another time or day in this zone."
              />
            )}
          </>
        )}
      />
    </FormScreen>
  );
}
