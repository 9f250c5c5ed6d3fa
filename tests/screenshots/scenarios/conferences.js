const dayjs = require('dayjs');

const { tapButton, tapControl } = require('../../browser/appPage');

const findOpen = ({ conferences }) => conferences.find(({ title }) => title === 'Grand Rounds');
const findCancelled = ({ conferences }) => conferences.find(({ isCancelled }) => isCancelled);
const findFuture = ({ conferences }) => conferences.findLast(({ cmeTemplateId }) => cmeTemplateId);
const findPastCme = ({ conferences }) =>
  conferences.findLast(
    ({ cmeTemplateId, seriesId, end }) => cmeTemplateId && seriesId && dayjs().isAfter(end),
  );

function buildParamsGetter(findConference) {
  return async (_account, seed) => ({ id: findConference(seed).id });
}

async function scanText(page, text) {
  await tapButton(page, 'Simulate the camera');
  await page.getByLabel('QR code content').fill(text);
  await tapButton(page, 'Scan');
}

function buildScanStep(findConference) {
  return (page, seed) => {
    const { id, qrToken } = findConference(seed);
    return scanText(page, `session:${id}:${qrToken}`);
  };
}

function buildCameraStatusStep(status) {
  return async (page) => {
    await tapButton(page, 'Simulate the camera');
    await tapControl(page, 'radio', status);
  };
}

async function submitEmptySeries(page) {
  await tapControl(page, 'switch', 'Repeat every week');
  await tapControl(page, 'switch', 'Offer CME credit');
  await tapButton(page, 'Save');
}

async function chooseTrainees(page) {
  await tapButton(page, /^Add people/);
  await tapControl(page, 'checkbox', 'Trainees');
}

const getOpenParams = buildParamsGetter(findOpen);
const detail = { username: 'arivera', route: 'Conference', getParams: getOpenParams };
const scanner = {
  username: 'arivera',
  route: 'CheckIn',
  getParams: async (_account, seed) => ({ conferenceId: findOpen(seed).id }),
};
const attendees = { username: 'dbrooks', route: 'ConferenceAttendance', getParams: getOpenParams };
const form = { username: 'dbrooks', route: 'ConferenceForm', height: 1400 };

module.exports = [
  { ...detail, name: 'detail-open' },
  { ...detail, name: 'detail-long-names', hasLongNames: true },
  { ...detail, name: 'detail-attended', username: 'ykim' },
  { ...detail, name: 'detail-cancelled', getParams: buildParamsGetter(findCancelled) },
  {
    ...detail,
    name: 'detail-admin',
    username: 'dbrooks',
    getParams: buildParamsGetter(findFuture),
    height: 1000,
  },
  {
    ...detail,
    name: 'detail-cancel',
    username: 'dbrooks',
    getParams: buildParamsGetter(findFuture),
    prepare: (page) => tapButton(page, 'Cancel conference'),
  },
  { ...scanner, name: 'scanner' },
  { ...scanner, name: 'scanner-repeated', username: 'nkapoor', prepare: buildScanStep(findOpen) },
  { ...scanner, name: 'scanner-not-open', prepare: buildScanStep(findFuture) },
  { ...scanner, name: 'scanner-foreign', prepare: (page) => scanText(page, 'Cafeteria menu') },
  { ...scanner, name: 'scanner-invalid', prepare: (page) => tapButton(page, 'Check in with code') },
  { ...scanner, name: 'scanner-denied', prepare: buildCameraStatusStep('denied') },
  { ...scanner, name: 'scanner-failed', prepare: buildCameraStatusStep('failed') },
  { name: 'history', username: 'arivera', route: 'AttendanceHistory' },
  { name: 'cme', username: 'ohaddad', route: 'CmeHistory' },
  { name: 'list', username: 'dbrooks', route: 'ProgramConferences' },
  { ...form, name: 'form-invalid', prepare: submitEmptySeries },
  {
    ...form,
    name: 'form-edit',
    getParams: async (_account, seed) => ({ conference: findPastCme(seed) }),
  },
  { name: 'code', username: 'dbrooks', route: 'ConferenceCode', getParams: getOpenParams },
  { ...attendees, name: 'attendees' },
  { ...attendees, name: 'attendees-long-names', hasLongNames: true },
  { ...attendees, name: 'attendees-cancelled', getParams: buildParamsGetter(findCancelled) },
  { ...attendees, name: 'attendees-add', prepare: chooseTrainees },
  { ...attendees, name: 'attendees-empty', getParams: buildParamsGetter(findFuture) },
  { name: 'rates-by-conference', username: 'dbrooks', route: 'ProgramAttendance' },
  {
    name: 'rates-by-person',
    username: 'dbrooks',
    route: 'ProgramAttendance',
    prepare: (page) => tapControl(page, 'tab', 'By person'),
  },
];
