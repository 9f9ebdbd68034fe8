import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser, getRequests, renderWithProviders, stubApi, stubRefusal } from '@/testing';
import { createFakePhotoPicker } from '@/testing/fakes/photoPicker';
import { buildDecline, buildTransaction } from '@/testing/transactions';
import type { PhotoResult } from '@/types/adapters/photoPicker';

import { ReceiptCard } from './ReceiptCard';

const PATH = '/transactions/{transaction_id}/receipt';
const PHOTO = {
  fileName: 'receipt.jpg',
  dataUrl: 'data:image/jpeg;base64,AAAA',
  width: 300,
  height: 400,
  uploadedAt: '2026-09-08T02:40:00Z',
};
const PURCHASE = buildTransaction();

async function renderAsDriver(result: PhotoResult = { status: 'picked', file: new Blob(['x']) }) {
  const photoPicker = createFakePhotoPicker(result);
  const { setOnline } = await renderWithProviders(<ReceiptCard transaction={PURCHASE} />, {
    user: buildUser({ id: PURCHASE.driver?.id, role: 'driver' }),
    adapters: { photoPicker },
  });
  await screen.findByText('Receipt');
  return { photoPicker, setOnline };
}

beforeEach(() => stubApi('get', PATH, { photo: null }));

it.each([
  ['Take photo', 'camera'],
  ['Choose photo', 'library'],
])('%s uploads a photo from the %s and shows it', async (label, source) => {
  stubApi('put', PATH, { photo: PHOTO });
  const { photoPicker } = await renderAsDriver();

  fireEvent.press(screen.getByText(label));

  expect(await screen.findByLabelText('Photo of the receipt')).toBeOnTheScreen();
  expect(photoPicker.pickPhoto).toHaveBeenCalledWith(source);
});

it("shows the server's reason for a refused photo", async () => {
  stubRefusal('put', PATH, { status: 422, reason: 'That photo is too large.' });
  await renderAsDriver();

  fireEvent.press(screen.getByText('Take photo'));

  expect(await screen.findByText('That photo is too large.')).toBeOnTheScreen();
});

it('explains a denied camera permission', async () => {
  await renderAsDriver({ status: 'denied' });

  fireEvent.press(screen.getByText('Take photo'));

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
});

it('does not open the camera while offline', async () => {
  const { photoPicker, setOnline } = await renderAsDriver();
  await setOnline(false);

  fireEvent.press(screen.getByText('Take photo'));

  expect(photoPicker.pickPhoto).not.toHaveBeenCalled();
});

it("leaves the offline banner to the transaction's screen", async () => {
  const { setOnline } = await renderAsDriver();

  await setOnline(false);

  expect(screen.queryByText(/^Offline/)).toBeNull();
});

it('removes the photo after a confirmation', async () => {
  stubApi('get', PATH, { photo: PHOTO });
  stubApi('delete', PATH, { photo: null });
  await renderAsDriver();

  fireEvent.press(screen.getByText('Remove photo'));
  fireEvent.press(screen.getByText('Remove'));

  expect(await screen.findByText('Take photo')).toBeOnTheScreen();
});

it('shows a manager the photo without controls', async () => {
  stubApi('get', PATH, { photo: PHOTO });
  await renderWithProviders(<ReceiptCard transaction={PURCHASE} />);

  expect(await screen.findByLabelText('Photo of the receipt')).toBeOnTheScreen();
  expect(screen.queryByText('Remove photo')).not.toBeOnTheScreen();
});

it('requests no receipt for a decline', async () => {
  await renderWithProviders(<ReceiptCard transaction={buildDecline()} />);

  expect(getRequests('get', PATH)).toEqual([]);
});
