/** Returns the fields of `values` that differ from `initialValues`, for a PATCH body. */
export function getChangedFields<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in values)
    if (values[name] !== initialValues[name]) changes[name] = values[name];
  return changes;
}
