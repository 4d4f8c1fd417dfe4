import { accountDataApi } from '@dos/core/api/account/data';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { forgetAccount } from '@/hooks/account/forget-account';
import { serverUrl } from '@/lib/api/server-url';
import { account, renderScreen, server, signIn } from '@/test/phone';
import { DataExportScreen } from './DataExportScreen';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const preparing = {
  id: 'export',
  status: 'preparing',
  requestedAt: new Date(2027, 0, 6, 12).toISOString(),
  expiresAt: null,
  url: null,
};
const ready = { ...preparing, status: 'ready', expiresAt: '2027-01-13T12:00:00Z', url: '/old.zip' };

const download = jest.spyOn(File, 'downloadFileAsync');
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function openWith(latest) {
  await signIn();
  server.on(accountDataApi.latestExport, latest);
  renderScreen(DataExportScreen);
}

it('waits for the export and then offers it', async () => {
  await openWith(null);
  server.on(accountDataApi.requestExport, () => {
    server.on(accountDataApi.latestExport, preparing);
    return preparing;
  });
  await press('Prepare my data');
  await screen.findByRole('heading', { name: 'Preparing your data' });

  server.on(accountDataApi.latestExport, ready);
  expect(await screen.findByText('Download ZIP')).toBeOnTheScreen();
});

it('downloads by a fresh link with the session, shares the file and erases it at sign-out', async () => {
  await openWith(ready);
  await screen.findByText('Download ZIP');
  server.on(accountDataApi.latestExport, { ...ready, url: '/fresh.zip' });
  await press('Download ZIP');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const [url, , { headers }] = download.mock.lastCall;
  expect([url, headers]).toEqual([
    serverUrl('/fresh.zip'),
    { authorization: `Bearer token-${account.id}` },
  ]);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/cache\/data-export\/dog-owner-social-2027-01-06\.zip$/);
  expect(options).toEqual({ mimeType: 'application/zip', UTI: 'public.zip-archive' });
  expect(new File(uri).exists).toBe(true);

  await act(() => forgetAccount(account.id));
  expect(new File(uri).exists).toBe(false);
});

it('shares nothing and keeps no part of a download that breaks off', async () => {
  download.mockImplementationOnce(async (_url, file) => {
    file.create();
    throw new Error('UnableToDownload');
  });
  await openWith(ready);
  await press('Download ZIP');

  expect(await screen.findByText(/^The download did not finish/)).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
  expect(download.mock.lastCall[1].exists).toBe(false);
});

it('offers a new export when the one on screen has expired', async () => {
  await openWith(ready);
  await screen.findByText('Download ZIP');
  server.on(accountDataApi.latestExport, null);
  await press('Download ZIP');

  expect(await screen.findByText('Prepare my data')).toBeOnTheScreen();
  expect(download).not.toHaveBeenCalled();
});
