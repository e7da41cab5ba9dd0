import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen, type SaveRequest } from '@/components/form/form-screen';
import {
  FormEmailField,
  FormTextField,
} from '@/components/form/form-text-field';
import { createNameSchema, emailSchema } from '@/domain/field-schemas';

const contactSchema = z.object({
  name: createNameSchema("Enter the contact's name."),
  email: emailSchema,
  phone: z
    .string()
    .trim()
    .transform((phone) => phone || null),
});

export type ContactValues = z.output<typeof contactSchema>;

interface ContactFormProps {
  /** Omitted for a new contact. */
  contact?: ContactValues;
  request: SaveRequest;
  onSubmit: (values: ContactValues) => void;
  /** Shown under the fields. */
  children?: ReactNode;
}

export function ContactForm({
  contact,
  request,
  onSubmit,
  children,
}: ContactFormProps): ReactNode {
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: {
      name: contact?.name ?? '',
      email: contact?.email ?? '',
      phone: contact?.phone ?? '',
    },
  });
  return (
    <FormScreen
      title={contact ? 'Edit contact' : 'New contact'}
      submitLabel="Save contact"
      isDirty={formState.isDirty}
      request={request}
      onSubmit={handleSubmit((values) => onSubmit(values))}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormEmailField
        control={control}
        name="email"
        label="E-mail"
        hint="Signing links and signed job sheets go here."
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone (optional)"
        keyboardType="phone-pad"
        autoComplete="off"
      />
      {children}
    </FormScreen>
  );
}
