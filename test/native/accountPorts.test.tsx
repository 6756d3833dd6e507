import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createAppleAuthorizer } from '@/device/account/appleAuthorizer';
import { systemSpeech } from '@/device/account/speech';

import { redirectSystemPath } from '../../app/+native-intent';

jest.mock('expo-speech');
jest.mock('expo-web-browser');
jest.mock('@/device/account/nonce', () => ({
  generateNonce: async () => ({ nonce: 'nonce-hash', nonceSecret: 's'.repeat(36) }),
}));

describe('the Apple authorizer', () => {
  function requestCredential(returnedFields) {
    openAuthSessionAsync.mockImplementation(async (authorizationUrl, appLink) => {
      const state = new URL(authorizationUrl).searchParams.get('state');
      const query = new URLSearchParams({ state, ...returnedFields });
      return { type: 'success', url: `${appLink}?${query}` };
    });
    return createAppleAuthorizer('hk.example', 'https://api.example.com/').requestCredential();
  }

  test("asks for a form post to the server's return route, and waits for the app link", async () => {
    await requestCredential({ id_token: 'token', code: 'code' });
    const [authorizationUrl, appLink] = openAuthSessionAsync.mock.lastCall;
    expect(appLink).toBe('flagfall://apple-sign-in');
    expect(Object.fromEntries(new URL(authorizationUrl).searchParams)).toEqual({
      client_id: 'hk.example',
      redirect_uri: 'https://api.example.com/auth/apple/return',
      response_type: 'code id_token',
      response_mode: 'form_post',
      scope: 'email',
      nonce: 'nonce-hash',
      state: expect.any(String),
    });
  });

  test('returns the token and code with the secret', async () => {
    expect(await requestCredential({ id_token: 'token', code: 'code' })).toEqual({
      identityToken: 'token',
      authorizationCode: 'code',
      nonceSecret: 's'.repeat(36),
    });
  });

  test("returns null for Cancel on Apple's page", async () => {
    expect(await requestCredential({ error: 'user_cancelled_authorize' })).toBeNull();
  });

  test('rejects a reply with another state', async () => {
    const fields = { state: 'other', id_token: 'token', code: 'code' };
    await expect(requestCredential(fields)).rejects.toThrow('state_mismatch');
  });

  test('the router ignores the app link, and no other', () => {
    const paths = ['flagfall://apple-sign-in?code=1', 'flagfall://wallet'];
    expect(paths.map((path) => redirectSystemPath({ path }))).toEqual([null, paths[1]]);
  });
});

describe('system speech', () => {
  const MANDARIN_VOICE = { identifier: 'cmn-tw-local', language: 'zh-TW' };

  test('selects the on-device Cantonese voice', async () => {
    getAvailableVoicesAsync.mockResolvedValue([
      MANDARIN_VOICE,
      { identifier: 'yue-hk-network', language: 'yue-HK' },
      { identifier: 'yue-hk-local', language: 'yue-HK' },
    ]);
    await systemSpeech.speakText('十蚊', 'zh-Hant');
    expect(speak.mock.lastCall[1]).toMatchObject(
      Platform.OS === 'android' ? { voice: 'yue-hk-local' } : { language: 'yue-HK' },
    );
  });

  test('rejects rather than speak Cantonese text in Mandarin', async () => {
    getAvailableVoicesAsync.mockResolvedValue([MANDARIN_VOICE]);
    await expect(systemSpeech.speakText('十蚊', 'zh-Hant')).rejects.toThrow('No installed voice');
  });
});
