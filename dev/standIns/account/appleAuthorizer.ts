import { appleCredentialSchema } from '@/core/contract/apple';
import { generateNonce } from '@/device/account/nonce';
import type { AppleAuthorizer } from '@/services/account/ports';

import { SAMPLE_DRIVER_EMAIL } from '../../defaults';
import { standInsClient } from './standInsClient';

const DIALOG_HTML = `
  <form method="dialog" style="display: grid; gap: 12px; font: 16px system-ui">
    <strong>Stand-in for Apple's sign-in page</strong>
    <label style="display: grid">
      Apple Account
      <input type="email" required value="${SAMPLE_DRIVER_EMAIL}" style="padding: 12px; font: inherit">
    </label>
    <button value="continue" style="padding: 12px; font: inherit">Continue</button>
    <button formnovalidate style="padding: 12px; font: inherit">Cancel</button>
  </form>`;

/** Resolves to undefined if the dialog is cancelled. */
function promptForEmail(): Promise<string | undefined> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.innerHTML = DIALOG_HTML;
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'continue' ? dialog.querySelector('input')?.value : undefined);
    });
  });
}

export const browserAppleAuthorizer: AppleAuthorizer = {
  async requestCredential() {
    const email = await promptForEmail();
    if (!email) return null;
    const { nonce, nonceSecret } = await generateNonce();
    const response = await standInsClient.post<object>('/apple/authorizations', { email, nonce });
    return appleCredentialSchema.parse({ ...response.data, nonceSecret });
  },
};
