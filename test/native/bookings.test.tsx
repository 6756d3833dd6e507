import { fireEvent, screen } from '@testing-library/react-native';

import { addMinutesToNow } from '../support/bookings';
import { buildBooking } from '../support/records';
import { prepareSignedInPorts, renderApp } from './renderApp';

async function prepareBooking(portOverrides) {
  const { ports, driver } = await prepareSignedInPorts(portOverrides);
  const booking = buildBooking({
    pickupAt: addMinutesToNow(120),
    pickupAddress: 'Airport',
    dropoffAddress: 'Central',
    flightNo: 'CX505',
  });
  await driver.logbook.bookings.create(booking.id, booking);
  return { ports, id: booking.id };
}

test.each([
  ['/', /Airport → Central/],
  ['/bookings', 'Airport → Central'],
  ['/booking/new', 'Pickup address'],
  ['/booking/choose?priceHkd=600', 'New booking'],
  ['/booking/:id', 'Mark as done'],
  ['/booking/:id/edit', 'Edit booking'],
  ['/booking/:id/sign', 'Ms Lee'],
  ['/booking/unknown', /has been deleted/],
])('%s shows "%s"', async (path, text) => {
  const { ports, id } = await prepareBooking();
  await renderApp(ports, path.replace(':id', id));
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a reminder tapped before launch opens its booking', async () => {
  const { ports, id } = await prepareBooking();
  ports.notifications.centre.setState({ tappedPath: `/booking/${id}` });
  await renderApp(ports, '/');
  expect(await screen.findByText('Mark as done')).toBeOnTheScreen();
});

test('a pasted message fills the form', async () => {
  const { ports } = await prepareBooking({
    readClipboardText: async () => '後日 18:30 太古城>機場',
  });
  await renderApp(ports, '/bookings');
  await fireEvent.press(await screen.findByText('Paste message'));
  expect(await screen.findByLabelText('Pickup address')).toHaveDisplayValue('太古城');
});
