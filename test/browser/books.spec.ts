import { expect, test } from '../support/browser';
import { buildDailyShifts, openShiftList, TWO_WEEKS } from '../support/shiftList';

async function setGoal(phone, amountText) {
  await phone.chooseOption('Month');
  await phone.tapButton('Set a monthly goal');
  await phone.fillField('Net to earn each month', amountText);
  await phone.tapDialogButton('Save');
}

test('a goal shows what each remaining shift must net, also after a restart', async ({
  phone,
  account,
}) => {
  await openShiftList({ phone, account }, TWO_WEEKS);
  await setGoal(phone, '$23,000');
  await expect(phone.getByTestId('goal-card')).toContainText('4%');
  await phone.page.reload();
  await phone.chooseOption('Month');
  await expect(phone.getByTestId('goal-card')).toContainText(
    'HK$22,000 to go. Net HK$1,000 in each of the 22 shifts left.',
  );
});

test('a goal of zero is refused beside its field', async ({ phone, account }) => {
  await openShiftList({ phone, account }, []);
  await setGoal(phone, '0');
  await expect(phone.page.getByRole('alert')).toHaveText('Enter an amount above 0.');
});

test('a goal can be removed', async ({ phone, account }) => {
  await openShiftList({ phone, account }, []);
  await setGoal(phone, '20000');
  await phone.getByTestId('goal-card').click();
  await phone.tapDialogButton('Remove goal');
  await expect(phone.getButton('Set a monthly goal')).toBeVisible();
});

test('Best hours says when there are too few shifts', async ({ phone, account }) => {
  await openShiftList({ phone, account }, buildDailyShifts('2025-06-02', 3));
  await phone.tapButton('Best hours');
  await expect(phone.getText('after 10 such shifts, and you have 3')).toBeVisible();
});

test('Best hours gives the takings of each weekday and hour', async ({ phone, account }) => {
  await openShiftList({ phone, account }, buildDailyShifts('2025-06-02', 14));
  await phone.tapButton('Best hours');
  await expect(phone.getByTestId('top-hour').first()).toHaveText(/19:00–20:00HK\$300$/);
  await expect(phone.page.getByLabel('Tue 17:00–18:00, HK$50 an hour')).toBeVisible();
});

test('the handover sheet is shared as text', async ({ phone, account }) => {
  await openShiftList({ phone, account }, TWO_WEEKS);
  await phone.getByTestId('shift-row').filter({ hasText: 'Mon 1 Feb' }).click();
  await phone.tapButton('Handover');
  await phone.tapDialogButton('Share');
  expect(await phone.readDeviceLog('shareText')).toEqual([
    expect.stringContaining('Cash in hand: HK$1,300\nOctopus (1): HK$500'),
  ]);
});
