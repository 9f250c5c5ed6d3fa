import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPdf, buildWordDocument } from '../../../../dev/lib/sampleFiles';
import { addPortfolioDocument } from '../../../../tests/support/documentFixtures';
import { FAULTS, startFaultProxy } from '../../../../tests/support/faultProxy';
import { renderApp, waitUntilCached } from '../../../../tests/support/renderApp';
import { createTraineeProgram, getTestServer } from '../../../../tests/support/testProgram';
import { pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

let program;
let proxy;
let device;
let openRoute;

beforeAll(async () => {
  program = await createTraineeProgram();
});

beforeEach(async () => {
  proxy = await startFaultProxy(getTestServer().baseUrl);
  ({ device, openRoute } = await renderApp(program.trainee, {
    adapters: { apiBaseUrl: proxy.baseUrl },
  }));
  await waitUntilCached(device, '/documents');
});

afterEach(() => proxy.stopProxy());

async function openNewDocument(name, content) {
  openRoute(ROUTE_NAMES.document, { document: await addPortfolioDocument(program, name, content) });
}

function failNextDownload(fault) {
  const faults = [fault];
  proxy.chooseFault = (request) => request.url.endsWith('/content') && faults.pop();
}

function buildBodyFault(convertBody) {
  return async (forwardRequest) => {
    const response = await forwardRequest();
    return { ...response, body: convertBody(response.body) };
  };
}

test('passes a file of several chunks to the viewer intact', async () => {
  const content = 'µg/kg,'.repeat(150_000);

  await openNewDocument('Doses.txt', content);

  const viewer = await screen.findByTestId('document-content');
  await waitFor(() => expect(viewer.props.children === content).toBe(true));
});

test('jumps to a chosen page of a PDF', async () => {
  await openNewDocument('Review.pdf', buildPdf([{ title: 'One' }, { title: 'Two' }]));

  await pressButton('Page 1 of 2');
  await pressControl('radio', 'Page 2');

  expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
});

test('hands an Office file to the share sheet under its own name', async () => {
  await openNewDocument('Plan.docx', buildWordDocument(['Goals']));

  await pressButton('Open in another app');

  expect(device.shareSheet.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Plan.docx' }),
  );
});

test('explains an uncached file offline, and opens it on reconnect', async () => {
  act(() => device.networkMonitor.setConnected(false));
  await openNewDocument();
  await screen.findByText('Not on this phone yet');

  act(() => device.networkMonitor.setConnected(true));

  expect(await screen.findByText('Dear Ana')).toBeOnTheScreen();
});

test.each([
  ['a truncated body', buildBodyFault((body) => body.subarray(0, -1))],
  ['a dropped connection', FAULTS.dropResponse],
  ['the page of a captive portal', FAULTS.captivePortal],
])('keeps no file after %s, and downloads it on Retry', async (_description, fault) => {
  failNextDownload(fault);
  await openNewDocument();
  await screen.findByText(/The download stopped before it finished/);
  expect(device.fileStore.files.size).toBe(0);

  await pressButton('Retry');

  expect(await screen.findByText('Dear Ana')).toBeOnTheScreen();
});

test('renews an expired token during a download', async () => {
  failNextDownload(FAULTS.expireToken);

  await openNewDocument();

  expect(await screen.findByText('Dear Ana')).toBeOnTheScreen();
});

test('says that the server is busy after a 5xx', async () => {
  failNextDownload(FAULTS.serverError);

  await openNewDocument();

  expect(await screen.findByText('Server busy, try again')).toBeOnTheScreen();
});

test('says that a deleted document is no longer available', async () => {
  const document = await addPortfolioDocument(program);
  await program.admin.api.delete(`/admin/documents/${document.id}`);

  openRoute(ROUTE_NAMES.document, { document });

  expect(await screen.findByText('This document is no longer available')).toBeOnTheScreen();
});

test('replaces a corrupt file on Download again', async () => {
  failNextDownload(buildBodyFault((body) => body.fill('x')));
  await openNewDocument('Review.pdf', buildPdf([{ title: 'Progressing well' }]));
  await screen.findByText('This file is damaged');

  await pressButton('Download again');

  expect(await screen.findByText(/Progressing well/)).toBeOnTheScreen();
});
