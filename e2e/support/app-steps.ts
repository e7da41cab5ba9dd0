import { TEST_PASSWORD } from '@dev/testing/test-firm';

export async function signUp(app, code) {
  await app.tapButton('I have an invite code');
  await app.fillField('Invite code', code);
  await app.fillField('Choose a password', TEST_PASSWORD);
  await app.tapButton('Create account');
}

export async function signOnDevice(app) {
  await app.tapButton('Submit for sign-off');
  await app.tapButton('Sign here');
  await app.drawSignature();
  await app.tapButton('Confirm');
  await app.getHeading('Job signed').waitFor();
}
