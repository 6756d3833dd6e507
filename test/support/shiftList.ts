import { toHongKongInstant } from './records';

export async function uploadShifts(account, shifts) {
  for (const shift of shifts) await account.put(`/shifts/${shift.id}`, shift);
}

/** Signs in to an account that has `shifts`, and opens the Shift list at the Hong Kong time `nowText`. */
export async function openShiftList({ phone, account }, shifts, nowText = '2027-02-03 12:00') {
  await uploadShifts(account, shifts);
  await phone.page.clock.install({ time: toHongKongInstant(nowText) });
  await phone.signIn(account.email);
  await phone.openPath('/shifts');
}
