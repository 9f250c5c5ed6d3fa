const dayjs = require('dayjs');

const {
  buildLetter,
  buildRhythmStrip,
  buildSlides,
  buildWorksheet,
} = require('./documentContents');
const { seedLearning } = require('./learning');
const { runSql } = require('../lib/database');
const { uploadFile } = require('../lib/sampleFiles');

const HANDOUT_PERIOD_DAYS = 7;

function listPortfolioFiles(person) {
  const buildFile = (title, ageDays, ...lines) => ({
    name: `${title}.pdf`,
    ageDays,
    content: buildLetter(title, person, lines),
  });

  const sharedFiles = [
    buildFile(
      'Life support certificate',
      75,
      'has passed the written test and the skills stations.',
    ),
    buildFile(
      'Letter of appointment',
      190,
      'is appointed to the Department of Medicine',
      'for this academic year.',
    ),
  ];
  if (!person.roles.includes('trainee')) return sharedFiles;

  return [
    buildFile(
      'Semiannual review',
      12,
      'is progressing as expected in every competency.',
      'Next step: lead rounds with less prompting.',
    ),
    { name: 'Individual learning plan.docx', ageDays: 12, content: buildWorksheet() },
    buildFile('Central line sign-off', 75, 'has completed the simulation course.'),
    ...sharedFiles,
  ];
}

async function seedPortfolios({ server, coordinator, accounts }) {
  const { arivera, awhitfield, ohaddad, koneill, mchen } = accounts;

  const uploads = [arivera, awhitfield, ohaddad, koneill, mchen, coordinator].flatMap((owner) =>
    listPortfolioFiles(owner).map(async ({ name, content, ageDays }) => {
      const admin = owner === coordinator ? mchen : coordinator;
      const { id } = await uploadFile(admin, `/admin/users/${owner.id}/documents`, name, content);
      return { id, ageDays };
    }),
  );
  const documents = await Promise.all(uploads);

  await runSql(
    server.databaseUrl,
    `UPDATE documents
     SET created_at = created_at - make_interval(days => item.age_days)
     FROM unnest($1::uuid[], $2::integer[]) AS item (id, age_days)
     WHERE documents.id = item.id`,
    [documents.map(({ id }) => id), documents.map(({ ageDays }) => ageDays)],
  );
}

function seedHandouts({ coordinator, conferences }) {
  const rhythmStrip = buildRhythmStrip();
  const isNearToday = ({ start }) =>
    Math.abs(dayjs(start).diff(dayjs(), 'day')) < HANDOUT_PERIOD_DAYS;

  return Promise.all(
    conferences.filter(isNearToday).map(async ({ id, title, topic, start }) => {
      const path = `/admin/conferences/${id}/handouts`;
      await uploadFile(
        coordinator,
        path,
        'Slides.pdf',
        buildSlides(title, topic ?? 'Internal Medicine'),
      );
      if (dayjs().isSame(start, 'day'))
        await uploadFile(coordinator, path, 'Rhythm strip.png', rhythmStrip);
    }),
  );
}

async function seedDocuments(context) {
  const [learningMaterials] = await Promise.all([
    seedLearning(context),
    seedPortfolios(context),
    seedHandouts(context),
  ]);
  return { learningMaterials };
}

module.exports = { seedDocuments };
