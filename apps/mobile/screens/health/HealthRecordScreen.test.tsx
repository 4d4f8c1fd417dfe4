import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { forgetAccount } from '@/hooks/account/forget-account';
import { queueAdd } from '@/hooks/health/edits';
import { sharePdf } from '@/lib/device/pdf/share-pdf';
import { entryOf, serveRecord } from '@/test/health';
import { account, renderScreen, signIn } from '@/test/phone';
import { HealthRecordScreen } from './HealthRecordScreen';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const PDF = '%PDF-1.4';
const printed = () => new File(Paths.cache, 'printed.pdf');
const printTo = (uri, { base64 }) => ({ uri, base64: base64 ? btoa(PDF) : undefined });

beforeEach(async () => {
  printToFileAsync.mockImplementation(async (options) => {
    printed().write(PDF);
    return printTo(printed().uri, options);
  });
  await signIn();
});

async function exportRecord() {
  serveRecord(entryOf('Rabies'));
  renderScreen(HealthRecordScreen, { dogId: 'rex' });
  await screen.findByText('Rabies');
  act(() => queueAdd('rex', entryOf('Check-up', { type: 'visit' })));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Export PDF' })).toBeEnabled());
  fireEvent.press(screen.getByRole('button', { name: 'Export PDF' }));
}

it('prints the record with its pending entries on A4, and shares it under its name', async () => {
  await exportRecord();
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
    html: expect.stringMatching(/Rabies.*Check-up/s),
    width: 595,
    height: 842,
  });
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/Rexs-health-record\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  );
  expect(printed().exists).toBe(false);
});

it("shares the PDF in Expo Go, which prints outside the app's own folders", async () => {
  printToFileAsync.mockImplementation(async (options) =>
    printTo('file:///host/Print/1.pdf', options),
  );
  await sharePdf({ title: 'Rex', html: '' });
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe(PDF);
});

it('says so when the PDF cannot be made', async () => {
  printToFileAsync.mockRejectedValue(new Error('No space left'));
  await exportRecord();

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});

it('keeps a name from leaving the folder, and erases the file at sign-out', async () => {
  await sharePdf({ title: '../Rex/#1?', html: '' });
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect([shared.uri.endsWith('/shared-pdf/Rex-1.pdf'), shared.exists]).toEqual([true, true]);

  await forgetAccount(account.id);
  expect(shared.exists).toBe(false);
});
