import type {
  Control,
  FieldPathByValue,
  FieldValues,
  FormState,
} from 'react-hook-form';

/** Binds a field to the value of type `Value` that `name` has in a form. */
export interface FormBinding<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

/** For a form's footer. A picked field takes no focus, so its error may be out of view. */
export function summarizeErrors<Values extends FieldValues>({
  errors,
}: FormState<Values>): string | undefined {
  const errorCount = Object.keys(errors).length;
  if (errorCount === 0) return undefined;
  return errorCount === 1
    ? 'Check the highlighted field.'
    : `Check the ${errorCount} highlighted fields.`;
}
