// Reads the mail that a dev server captured instead of sending.
import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 100;

export interface CapturedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

interface MailFilter {
  to: string;
  /** A substring of the subject, or a pattern. */
  subject: string | RegExp;
}

function isMatch(mail: CapturedMail, { to, subject }: MailFilter): boolean {
  return (
    mail.to.includes(to) &&
    (typeof subject === 'string'
      ? mail.subject.includes(subject)
      : subject.test(mail.subject))
  );
}

/** Returns the newest matching mail. The server sends mail after it responds. */
export async function waitForMail(
  apiUrl: string,
  filter: MailFilter,
): Promise<CapturedMail> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const response = await fetch(`${apiUrl}/dev/mail.json`);
    const mails: CapturedMail[] = await response.json();
    const match = mails.find((mail) => isMatch(mail, filter));
    if (match) return match;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `no mail to ${filter.to} with subject ${filter.subject} within ${TIMEOUT_MS} ms`,
  );
}

/** Returns the URL that has a line to itself in the plain-text body. */
export function extractLink(mail: CapturedMail): string {
  const match = /^https?:\/\/\S+$/m.exec(mail.text);
  if (!match)
    throw new Error(`mail with subject "${mail.subject}" has no link`);
  return match[0];
}
