import { MINUTE_MS } from '@/core/time';

import { expect, test } from '../support/browser';
import { generateEmail } from '../support/server';

async function signInWithApple(phone, email) {
  await phone.openPath();
  await phone.tapButton('Sign in with Apple');
  await phone.fillField('Apple Account', email);
  await phone.tapButton('Continue');
}

test('a new Apple user goes to Profile setup', async ({ phone }) => {
  await signInWithApple(phone, generateEmail());
  await expect(phone.getText('What do you drive?')).toBeVisible();
});

test('an Apple user with an e-mail account goes to Home', async ({ phone, account }) => {
  await signInWithApple(phone, account.email);
  await expect(phone.getText('No shift')).toBeVisible();
});

test('cancelling at Apple shows no error', async ({ phone }) => {
  await phone.openPath();
  await phone.tapButton('Sign in with Apple');
  await phone.tapButton('Cancel');
  await expect(phone.getButton('Sign in with Apple')).toBeEnabled();
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
});

test('a refused token shows an error', async ({ phone, server }) => {
  await phone.page.route(`${server.apiUrl}/auth/apple`, (route) => {
    server.clock.offsetMs = 11 * MINUTE_MS;
    return route.continue();
  });
  await signInWithApple(phone, generateEmail());
  await expect(phone.page.getByRole('alert')).toContainText('Sign in with Apple did not work');
});
