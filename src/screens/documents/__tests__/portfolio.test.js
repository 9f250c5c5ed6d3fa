import { act, screen, waitFor } from '@testing-library/react-native';

import { addPortfolioDocument, setPickedFile } from '../../../../tests/support/documentFixtures';
import { startFaultProxy } from '../../../../tests/support/faultProxy';
import { renderApp, restartApp, waitUntilCached } from '../../../../tests/support/renderApp';
import { createTraineeProgram, getTestServer } from '../../../../tests/support/testProgram';
import { confirmDialog, pressButton, signOutFromHome } from '../../../../tests/support/userSteps';
import { MAX_DOCUMENT_BYTES } from '../../../constants/documentTypes';
import { ROUTE_NAMES } from '../../../constants/routeNames';

let program;

beforeEach(async () => {
  program = await createTraineeProgram();
});

describe('for its owner', () => {
  async function renderOwnPortfolio() {
    await addPortfolioDocument(program);
    return renderApp(program.trainee, { route: ROUTE_NAMES.portfolio });
  }

  async function readLetter() {
    await pressButton(/^Letter.*Not downloaded/);
    await screen.findByText('Dear Ana');
    await pressButton('Back');
  }

  test('offers no way to add or remove a document', async () => {
    await renderOwnPortfolio();

    await screen.findByText('Letter');

    expect(screen.queryByRole('button', { name: /Add document|Remove/ })).toBeNull();
  });

  test('opens a previously opened document offline after a restart', async () => {
    const { device } = await renderOwnPortfolio();
    await readLetter();
    await waitUntilCached(device, '/documents');
    act(() => device.networkMonitor.setConnected(false));

    (await restartApp(device)).openRoute(ROUTE_NAMES.portfolio);
    await pressButton(/^Letter.*On this phone/);

    expect(await screen.findByText('Dear Ana')).toBeOnTheScreen();
  });

  test('erases downloaded, shared and picked files on sign-out', async () => {
    const { device } = await renderOwnPortfolio();
    await readLetter();
    await screen.findByText('On this phone');
    await pressButton('Back');
    device.shareSheet.removeSharedFiles.mockClear();
    device.filePicker.removePickedFiles.mockClear();

    await signOutFromHome();

    await waitFor(() => expect(device.shareSheet.removeSharedFiles).toHaveBeenCalled());
    expect(device.filePicker.removePickedFiles).toHaveBeenCalled();
    expect(device.fileStore.files.size).toBe(0);
  });
});

describe('for an administrator', () => {
  async function renderManagedPortfolio(adapters) {
    const params = { userId: program.trainee.id };
    return (await renderApp(program.admin, { route: ROUTE_NAMES.portfolio, params, adapters }))
      .device;
  }

  test('uploads a picked file', async () => {
    setPickedFile(await renderManagedPortfolio(), 'Reseña 100%.txt', 'Well done');

    await pressButton('Add document');

    expect(await screen.findByText('Reseña 100%')).toBeOnTheScreen();
  });

  test('shows why the server refused a file', async () => {
    setPickedFile(await renderManagedPortfolio(), 'Letter.pdf', 'plain text');

    await pressButton('Add document');

    expect(await screen.findByText('This isn’t a valid PDF file')).toBeOnTheScreen();
  });

  test('refuses an oversized file before sending it', async () => {
    const device = await renderManagedPortfolio();
    device.filePicker.pickFile.mockResolvedValue({
      name: 'Atlas.pdf',
      byteCount: MAX_DOCUMENT_BYTES + 1,
    });

    await pressButton('Add document');

    expect(
      await screen.findByText('This file is too large. The limit is 25 MB.'),
    ).toBeOnTheScreen();
  });

  test('retries an upload that failed offline without picking the file again', async () => {
    const device = await renderManagedPortfolio();
    await screen.findByText('No documents yet');
    setPickedFile(device, 'Letter.txt', 'Dear Ana');
    act(() => device.networkMonitor.setConnected(false));
    await pressButton('Add document');
    await screen.findByText(/This needs a connection/);

    act(() => device.networkMonitor.setConnected(true));
    await pressButton('Retry');

    expect(await screen.findByText('Letter')).toBeOnTheScreen();
  });

  test('shows progress until a stalled upload is cancelled', async () => {
    const proxy = await startFaultProxy(getTestServer().baseUrl);
    const stallRequest = () => new Promise(() => {});
    proxy.chooseFault = (request) => request.url.includes('name=') && stallRequest;
    setPickedFile(
      await renderManagedPortfolio({ apiBaseUrl: proxy.baseUrl }),
      'Letter.txt',
      'Dear Ana',
    );
    await pressButton('Add document');
    await screen.findByRole('progressbar', { name: 'Uploading' });

    await pressButton('Cancel upload');

    await waitFor(() => expect(screen.queryByText(/Letter\.txt/)).not.toBeOnTheScreen());
    proxy.stopProxy();
  });

  test('deletes a document after confirmation', async () => {
    await addPortfolioDocument(program);
    await renderManagedPortfolio();

    await pressButton('Remove Letter');
    await confirmDialog('Delete');

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });
});
