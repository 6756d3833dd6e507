import { expect, test } from '../support/browser';
import { openSampleDriver } from '../support/sampleDriver';
import { findAxeFaults, findTextFaults, findUntranslatedText } from '../support/screenAudit';
import { tourScreens } from '../support/screenTour';

const SMALL = { width: 320, height: 568 };
const MEDIUM = { width: 360, height: 640 };

const LOOKS = [
  // 125% is the largest size at which side-by-side content does not stack.
  { locale: 'en', colorScheme: 'light', textScale: 1.25, viewport: SMALL },
  { locale: 'en', colorScheme: 'dark', textScale: 2, viewport: SMALL },
  { locale: 'zh-Hant', colorScheme: 'dark', textScale: 1, viewport: MEDIUM },
  { locale: 'zh-Hant', colorScheme: 'light', textScale: 2, viewport: SMALL },
];

for (const look of LOOKS) {
  const { locale, colorScheme, textScale, viewport } = look;
  test(`every screen is whole, translated and accessible: ${locale}, ${colorScheme}, ${viewport.width} dp, ${textScale * 100}% text`, async ({
    server,
    openPhone,
  }) => {
    test.setTimeout(600_000);
    const phone = await openSampleDriver({ server, openPhone }, look);
    // axe is slow, and large text only lowers the contrast that it requires.
    const audits = [
      findTextFaults,
      findUntranslatedText,
      ...(textScale < 2 ? [findAxeFaults] : []),
    ];
    const faults = [];
    await tourScreens(phone, server, async (name) => {
      for (const findFaults of audits)
        faults.push(...(await findFaults(phone)).map((fault) => `${name}: ${fault}`));
    });
    expect([...new Set(faults)]).toEqual([]);
  });
}

test('the audits report clipped text, a split figure and a message key', async ({ page }) => {
  await page.setContent(`
    <div style="width: 20px; overflow: hidden">Clipped</div>
    <div style="width: 20px; overflow-wrap: break-word">12,345.6</div>
    <div>shifts.fareCount</div>`);
  expect([...(await findTextFaults({ page })), ...(await findUntranslatedText({ page }))]).toEqual([
    'overflow: Clipped',
    'split across lines: 12,345.6',
    'untranslated: shifts.fareCount',
  ]);
});
