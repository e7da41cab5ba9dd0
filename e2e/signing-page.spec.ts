import { sendLink } from '@dev/testing/link-steps';
import { SigningPage } from '@dev/testing/signing-page';
import { fetchJob } from '@dev/testing/test-firm';
import { gradeVisit, submitVisit } from '@dev/testing/visit-steps';

import { expect, test } from './support/fixtures';

const SIGNER_NAME = 'Sam Hirst';

async function scrollAndRotate({ page }: SigningPage) {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
}

async function submitBlankName(form: SigningPage) {
  await form.nameField.clear();
  await form.clickButton('Approve');
  await form.page.getByText('Enter your name.').waitFor();
  await form.nameField.fill(SIGNER_NAME);
}

async function submitOffline(form: SigningPage) {
  await form.page.context().setOffline(true);
  await form.clickButton('Approve');
  await form.page.getByText('Check your connection').waitFor();
  await form.page.context().setOffline(false);
}

function exportDrawing({ pad }: SigningPage) {
  return pad.evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
}

const INTERRUPTIONS = {
  'scrolling and rotating': scrollAndRotate,
  'a validation error': submitBlankName,
  'a lost connection': submitOffline,
};

for (const [name, interruptForm] of Object.entries(INTERRUPTIONS)) {
  test(`a signature on the signing page survives ${name}`, async ({
    page,
    visit,
  }) => {
    await gradeVisit(visit);
    await submitVisit(visit);
    await page.goto(await sendLink(visit));
    const form = new SigningPage(page);
    await form.fillSignature(SIGNER_NAME);
    const expectedDrawing = await exportDrawing(form);

    await interruptForm(form);

    expect(await exportDrawing(form)).toBe(expectedDrawing);
    await form.clickButton('Approve');
    await form.getHeading('Job sheet signed').waitFor();
    expect((await fetchJob(visit)).signature.signerName).toBe(SIGNER_NAME);
  });
}
