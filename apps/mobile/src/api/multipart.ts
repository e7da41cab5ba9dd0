/**
 * The `bodySerializer` of every upload. The generated serializer sends an
 * expo-file-system `File` as JSON text, because it is not an instance of `Blob`.
 */
export function serializeMultipart(body: unknown): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) {
    if (value !== null && value !== undefined) form.append(name, value);
  }
  return form;
}
