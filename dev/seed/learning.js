const { randomUUID } = require('node:crypto');

const dayjs = require('dayjs');

const { HANDOFF_CHECKLIST, buildRhythmStrip, buildSlides } = require('./documentContents');
const { runSql } = require('../lib/database');
const { uploadFile } = require('../lib/sampleFiles');

// The first people to finish a material leave these.
const NOTES = [
  'Used this on my last night shift. The read-back caught a missed potassium.',
  'Clear and short. Could we practice it at morning report?',
];

function listMaterials({ accounts, trainees, faculty, nurses, coordinator }) {
  const { arivera, jmunoz, nkapoor, lwen, sokafor, awhitfield, pnair, mreyes } = accounts;

  return {
    open: {
      title: 'Tachycardia on the wards',
      body: 'Read the slides, then work through the rhythm strip: rate, regularity, P waves, QRS width.\n\nBring one question to morning report. Our protocol is at https://example.org/svt.',
      dueInDays: 4,
      files: {
        'Approach to tachycardia.pdf': buildSlides('Tachycardia on the wards', 'Core curriculum'),
        'Rhythm strip.png': buildRhythmStrip(),
      },
      learners: trainees,
      finishedLearners: [],
    },
    overdue: {
      title: 'Safe handoffs at night',
      body: 'Use the checklist for your next three handoffs, and note what it changed.',
      dueInDays: -9,
      files: { 'Handoff checklist.txt': HANDOFF_CHECKLIST },
      learners: [arivera, jmunoz, nkapoor, lwen, sokafor, awhitfield],
      finishedLearners: [arivera, jmunoz, nkapoor, sokafor],
    },
    annual: {
      title: 'Recognizing fatigue in yourself and your team',
      body: 'Everyone reviews this once a year. It covers the signs of fatigue, the call rooms, and how to get a ride home after a long shift.',
      dueInDays: 18,
      files: { 'Fatigue and safe travel.pdf': buildSlides('Recognizing fatigue', 'Annual review') },
      learners: [...trainees, ...faculty, ...nurses, coordinator],
      finishedLearners: [pnair, mreyes, jmunoz, lwen, sokafor, awhitfield],
    },
    finished: {
      title: 'Before your first ICU shift',
      body: 'Walk through the unit with the charge nurse and find the airway cart.',
      dueInDays: -30,
      files: {},
      learners: [jmunoz, nkapoor, arivera],
      finishedLearners: [jmunoz, nkapoor, arivera],
    },
  };
}

async function createMaterial(
  admin,
  { title, body, dueInDays, files, learners, finishedLearners },
) {
  const attachments = [];
  for (const [name, content] of Object.entries(files)) {
    attachments.push(await uploadFile(admin, '/admin/learning-attachments', name, content));
  }

  const material = await admin.api.put(`/admin/learning-materials/${randomUUID()}`, {
    title,
    body,
    dueAt: dayjs().add(dueInDays, 'day').endOf('day').millisecond(0).toISOString(),
    userIds: learners.map((learner) => learner.id),
    attachmentIds: attachments.map((attachment) => attachment.id),
  });

  await Promise.all(
    finishedLearners.map((learner, index) => {
      const { assignmentId } = material.learners.find(({ userId }) => userId === learner.id);
      return learner.api.post(`/learning-assignments/${assignmentId}/complete`, {
        note: NOTES[index],
      });
    }),
  );
  return material;
}

/** Returns the materials by the keys of `listMaterials`. */
async function seedLearning(context) {
  const materials = {};
  for (const [key, definition] of Object.entries(listMaterials(context))) {
    materials[key] = await createMaterial(context.coordinator, definition);
  }

  await runSql(
    context.server.databaseUrl,
    `UPDATE learning_assignments
     SET completed_at = least(now(), material.due_at) - random() * interval '4 days'
     FROM learning_materials AS material
     WHERE material.id = material_id AND completed_at IS NOT NULL`,
  );
  return materials;
}

module.exports = { seedLearning };
