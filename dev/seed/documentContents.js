// The invented files of the seed.
const { buildPdf, buildPng, buildWordDocument } = require('../lib/sampleFiles');

const ECG = {
  width: 750,
  height: 450,
  rowHeight: 150,
  beatWidth: 125,
  gridSize: 6,
  majorGridSize: 30,
};
const ECG_COLORS = {
  trace: [26, 26, 26],
  majorGrid: [240, 160, 160],
  grid: [252, 222, 222],
  paper: [255, 250, 248],
};
// The P, Q, R, S and T waves, in pixels.
const ECG_WAVES = [
  { center: 20, width: 6, height: 9 },
  { center: 42, width: 2, height: -9 },
  { center: 47, width: 2.5, height: 70 },
  { center: 52, width: 2, height: -18 },
  { center: 88, width: 10, height: 17 },
];
const ECG_BASELINE = 100;

function getTraceRow(column) {
  const position = column % ECG.beatWidth;
  return ECG_WAVES.reduce(
    (row, { center, width, height }) =>
      row - height * Math.exp(-(((position - center) / width) ** 2)),
    ECG_BASELINE,
  );
}

function buildRhythmStrip() {
  const traceRows = Array.from({ length: ECG.width + 1 }, (_, column) => getTraceRow(column));

  return buildPng(ECG.width, ECG.height, (column, row) => {
    const top = Math.min(traceRows[column], traceRows[column + 1]) - 1;
    const bottom = Math.max(traceRows[column], traceRows[column + 1]) + 1;
    const isOnGrid = (size) => column % size === 0 || row % size === 0;

    if (row % ECG.rowHeight >= top && row % ECG.rowHeight <= bottom) return ECG_COLORS.trace;
    if (isOnGrid(ECG.majorGridSize)) return ECG_COLORS.majorGrid;
    return isOnGrid(ECG.gridSize) ? ECG_COLORS.grid : ECG_COLORS.paper;
  });
}

function buildSlides(title, subtitle) {
  const slides = [
    { title, lines: [subtitle, 'Lakeside University Hospital'] },
    {
      title: 'Objectives',
      lines: [
        'Recognize the pattern early',
        'Choose the first three steps',
        'Know when to call for help',
      ],
    },
    { title: 'A case', lines: ['Overnight admission, worse at 04:00', 'What do you check first?'] },
    { title: 'Take home', lines: ['Go to the bedside', 'Reassess after every change'] },
  ];
  return buildPdf(slides, 'slide');
}

function buildLetter(title, person, lines) {
  const closing = ['', 'Dr. Maya Chen, Program Director', 'Lakeside University Hospital'];
  // The PDF's fonts have only the straight apostrophe.
  return buildPdf([
    { title, lines: [person.displayName.replace('’', "'"), '', ...lines, ...closing] },
  ]);
}

function buildWorksheet() {
  return buildWordDocument([
    'Learning plan',
    'Goal:',
    'Steps:',
    'How I will know that I got there:',
  ]);
}

const HANDOFF_CHECKLIST = `Night handoff checklist

Before you start
- Find a quiet room and hand your pager to a colleague.
- Update the list, sickest patients first.

For each patient
1. How sick: stable, watcher or unstable
2. A two-sentence summary
3. Tasks for tonight, each with a time
4. What might happen, and what to do then
5. Code status and who to call

Before you leave
- Ask the receiver to read the plan back.
`;

module.exports = { HANDOFF_CHECKLIST, buildLetter, buildRhythmStrip, buildSlides, buildWorksheet };
