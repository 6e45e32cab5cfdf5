import { SIGN_IN_CODE } from '@farhail/protocol';
import { expect, test } from './support';

const EMAIL = 'five-wrong-codes@example.com';

test('the right code after five wrong ones shows why it is rejected', async ({
  server,
  createTestClient,
}) => {
  const { page, button } = await createTestClient();
  async function submitCode(code) {
    await page.getByRole('textbox', { name: 'Code' }).fill(code);
    await Promise.all([page.waitForResponse('**/auth/signin'), button('Sign in').click()]);
  }
  await page.getByLabel('Email address').fill(EMAIL);
  await button('Send code').click();
  await button('Sign in').waitFor();
  const rightCode = server.getSignInCode(EMAIL);
  const wrongCode = rightCode === '000000' ? '000001' : '000000';

  for (let index = 0; index < SIGN_IN_CODE.maxTries; index++) await submitCode(wrongCode);
  await submitCode(rightCode);

  await expect(page.getByRole('alert')).toContainText('Too many wrong codes. Ask for a new one.');
});
