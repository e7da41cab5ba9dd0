const QR_TOKEN_PATTERN = /^[\w-]{22}$/;
const SHORT_CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{8}$/;

export function isQrToken(text: string): boolean {
  return QR_TOKEN_PATTERN.test(text);
}

/** Returns the `qrToken` or `shortCode` that a person typed, or null for other text. */
export function parseLiftCode(text: string): string | null {
  if (isQrToken(text.trim())) return text.trim();
  const shortCode = text
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return SHORT_CODE_PATTERN.test(shortCode) ? shortCode : null;
}

/** Formats a lift ID or an invitation code as `7K3M-9QXD`. */
export function formatCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
