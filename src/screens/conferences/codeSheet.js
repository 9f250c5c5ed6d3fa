import dayjs from 'dayjs';
import escapeHtml from 'escape-html';

import { formatCheckInWindow } from './conferenceFormats';
import { programConferenceStrings } from '../../i18n/conferences';
import { joinDetails } from '../../utils/text';

/** Returns the printable page for the conference room's door. It fits A4 and US Letter. */
export function buildCodeSheetHtml(conference, qrCodeSvg) {
  const { title, topic, speaker, location, start, code } = conference;

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
  @page { margin: 12mm; }
  body { font: 14pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; text-align: center; overflow-wrap: anywhere; }
  h1 { margin: 6mm 0 2mm; font-size: 28pt; }
  p { margin: 2mm 0; }
  svg { width: 115mm; height: 115mm; }
  .code { font: bold 48pt/1.1 Menlo, monospace; letter-spacing: 0.15em; }
</style>
</head>
<body>
<h1>${escapeHtml(title)}</h1>
<p>${escapeHtml(joinDetails(topic, speaker))}</p>
<p>${escapeHtml(joinDetails(dayjs(start).format('dddd, MMMM D, YYYY'), location))}</p>
${qrCodeSvg}
<p>${programConferenceStrings.codeInstruction}</p>
<p class="code">${escapeHtml(code)}</p>
<p>${formatCheckInWindow(conference)}</p>
</body>
</html>`;
}
