import { createSeededRandom } from '../../dev/sample/random';
import { SAMPLE_DRIVES } from '../../dev/sample/sampleDrives';
import { test as base, expect } from '../support/browser';
import { fetchLoggedFares } from '../support/fares';
import { DRIFT_MODELS, PARKED_TRACE, TUNNEL_TRACE } from '../support/traces';

const test = base.extend({
  /** A phone on which a GPS trip has just started. */
  phone: async ({ openPhone, account }, provide) => {
    const phone = await openPhone({ permissions: ['geolocation'] });
    await phone.signIn(account.email);
    await phone.tapTab('Fares');
    await phone.chooseOption('GPS');
    await phone.tapButton('Start trip');
    await phone.getButton('Stop').waitFor();
    await provide(phone);
  },
});

const emitFixes = (phone, fixes) => phone.page.evaluate((trace) => emitGpsFixes(trace), fixes);

const setVisibility = (phone, state) =>
  phone.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test('ten minutes parked with drift are ten minutes of waiting', async ({ phone }) => {
  await emitFixes(phone, DRIFT_MODELS['a fast random walk'](PARKED_TRACE, createSeededRandom(1)));
  await expect(phone.getByTestId('gps-waiting')).toHaveText('10:00');
  await expect(phone.getByTestId('gps-distance')).toHaveText('0.0 km');
});

test('a 1.9 km gap is charged as its straight line and marked as estimated', async ({ phone }) => {
  await emitFixes(phone, TUNNEL_TRACE);
  await expect(phone.getByTestId('gps-estimate')).toHaveText('HK$71.0');
  await expect(phone.getByTestId('gps-distance')).toHaveText('5.9 km');
  await expect(phone.getByTestId('gps-waiting')).toHaveText('0:00');
  await expect(phone.getText('1.9 km of this had no signal and is estimated')).toBeVisible();
});

test("the signal follows the accuracy of the browser's own fixes", async ({ phone }) => {
  const setAccuracy = (accuracy) =>
    phone.page.context().setGeolocation({ latitude: 22.3, longitude: 114.17, accuracy });
  await expect(phone.getText('Finding GPS')).toBeVisible();
  await setAccuracy(8);
  await expect(phone.getText('Good signal')).toBeVisible();
  await setAccuracy(40);
  await expect(phone.getText('Weak signal')).toBeVisible();
});

test('the trip keeps running on another tab', async ({ phone }) => {
  await phone.tapTab('More');
  await emitFixes(phone, TUNNEL_TRACE);
  await phone.tapTab('Fares');
  await expect(phone.getByTestId('gps-estimate')).toHaveText('HK$71.0');
});

test('the screen is kept awake until Stop', async ({ phone }) => {
  expect(await phone.readDeviceLog('keepAwake')).toEqual(['gps-fare on']);
  await phone.tapButton('Stop');
  await expect
    .poll(() => phone.readDeviceLog('keepAwake'))
    .toEqual(['gps-fare on', 'gps-fare off']);
});

test('a harbour crossing is charged only after one tap on its offer', async ({ phone }) => {
  await emitFixes(phone, SAMPLE_DRIVES['Mong Kok to Admiralty']());
  await expect(phone.getText('Took Cross-Harbour?')).toBeVisible();
  await expect(phone.getByTestId('gps-estimate')).toHaveText('HK$83.6');
  await phone.tapButton('Add $50');
  await expect(phone.getByTestId('gps-estimate')).toHaveText('HK$133.6');
});

test('a toll offer is in sight after Stop on a small screen', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await emitFixes(phone, SAMPLE_DRIVES['Mong Kok to Admiralty']());
  await phone.tapButton('Stop');
  await phone.getButton('Log as Cash').waitFor();
  await expect(phone.getButton('Add $50')).toBeInViewport({ ratio: 1 });
});

test('a toll accepted after the fare was corrected is added to it', async ({ phone }) => {
  await emitFixes(phone, SAMPLE_DRIVES['Mong Kok to Admiralty']());
  await phone.tapButton('Stop');
  const amountField = phone.page.getByRole('textbox', { name: 'Fare to log' });
  await amountField.fill('85.7');
  await phone.tapButton('Add $50');
  await expect(amountField).toHaveValue('135.7');
});

test('leaving the app without background permission pauses and warns', async ({ phone }) => {
  await emitFixes(phone, TUNNEL_TRACE.slice(0, 301));
  await setVisibility(phone, 'hidden');
  await setVisibility(phone, 'visible');
  await emitFixes(phone, TUNNEL_TRACE.slice(301));
  await expect(phone.getText('Paused while the app was in the background')).toBeVisible();
  await expect(phone.getByTestId('gps-distance')).toHaveText('4.0 km');
});

test('after a restart Home offers to resume the trip', async ({ phone }) => {
  await emitFixes(phone, SAMPLE_DRIVES['Mong Kok to Admiralty']());
  await phone.tapButton('Add $50');
  await expect(phone.getButton('Stop')).toBeEnabled();
  await phone.openPath();
  await phone.getText('Resume GPS fare?').click();
  await phone.tapButton('Resume trip');
  await phone.getButton('Stop').waitFor();
  await emitFixes(phone, TUNNEL_TRACE);
  await expect(phone.getByTestId('gps-distance')).toHaveText('12.2 km');
});

test("a stopped trip is corrected to the meter's figure and logged", async ({ phone, account }) => {
  await emitFixes(phone, TUNNEL_TRACE);
  await phone.tapButton('Stop');
  await phone.fillField('Fare to log (tap to correct)', '73.1');
  await phone.tapButton('Log as Cash');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Start/ })
    .click();
  await expect.poll(() => fetchLoggedFares(account)).toEqual([[73.1, 'cash']]);
  await expect(phone.getButton('Start trip')).toBeVisible();
});

test('a discarded trip comes back with Undo', async ({ phone }) => {
  await emitFixes(phone, TUNNEL_TRACE);
  await phone.tapButton('Stop');
  await phone.tapButton('Skip');
  await phone.tapDialogButton('Discard trip');
  await expect(phone.getByTestId('gps-estimate')).toHaveText('HK$29.0');
  await phone.tapButton('Undo');
  await expect(phone.getByTestId('gps-estimate')).toHaveText('HK$71.0');
});

test('the workbench replays a drive', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 1200, height: 800 });
  await phone.page.getByLabel('Replay speed').selectOption('50');
  await phone.tapButton('Mong Kok to Admiralty');
  await expect(phone.getByTestId('gps-distance')).not.toHaveText('0.0 km');
});
