const { randomUUID } = require('node:crypto');

const { runSql } = require('../lib/database');

const UNREAD_NOTIFICATION_COUNT = 3;

// A reply is its sender, its text and, from the author, its one recipient.
const THREADS = [
  {
    author: 'mchen',
    audience: 'trainees',
    hoursAgo: 290,
    subject: 'Semiannual reviews',
    body: 'Semiannual reviews start in three weeks. Please finish your self-assessment and bring your procedure log up to date before we meet.',
    replies: [
      ['arivera', 'Should procedures that are still waiting for verification be included?'],
      ['mchen', 'Yes, log everything. I’ll follow up with the supervisors.', 'arivera'],
    ],
    unreadBy: [],
  },
  {
    author: 'dbrooks',
    audience: 'faculty',
    hoursAgo: 122,
    subject: 'Evaluations for the competency committee',
    body: 'The Clinical Competency Committee meets at the end of the month. It can only use evaluations that are submitted by then, so please clear your task list this week.',
    replies: [['ohaddad', 'Two left on my list. I’ll finish them after clinic tomorrow.']],
    unreadBy: [],
  },
  {
    author: 'dbrooks',
    audience: 'nurses',
    hoursAgo: 75,
    subject: 'Your feedback on our residents',
    body: 'You’ll find a few short evaluations in your tasks. Each takes about two minutes, and the residents tell us that nursing feedback is the most useful they get.',
    replies: [['koneill', 'Happy to. I’ll remind the night team as well.']],
    unreadBy: ['dbrooks'],
  },
  {
    author: 'dbrooks',
    audience: 'everyone',
    hoursAgo: 27,
    subject: 'Residency retreat',
    body: 'Our retreat is in two weeks at the Lakeside Boathouse, from 8:30 to 4. Faculty cover all services that day.\n\nPlease reply with any dietary needs.',
    replies: [
      ['arivera', 'Vegetarian for me, please. Is there parking?'],
      ['dbrooks', 'Noted! Parking is free in the north lot.', 'arivera'],
      ['awhitfield', 'I’m post-call that morning. May I join at noon?'],
    ],
    unreadBy: ['ohaddad', 'koneill', 'mchen'],
  },
  {
    author: 'mchen',
    audience: 'arivera',
    hoursAgo: 2,
    subject: 'Your abstract was accepted',
    body: 'Congratulations, Ana! Your sepsis bundle abstract was accepted as a poster. Send Dana the dates, and we’ll arrange coverage.',
    replies: [],
    unreadBy: ['arivera'],
  },
];

async function markThreadRead({ api }, threadId) {
  const { items } = await api.get(`/threads/${threadId}/messages`);
  await api.post(`/threads/${threadId}/read`, { lastMessageId: items[0].id });
}

function backdateThread(server, threadId, hoursAgo) {
  return runSql(
    server.databaseUrl,
    `WITH times AS (
       SELECT id, now() - make_interval(hours => $2)
                  + row_number() OVER (ORDER BY sent_at) * interval '37 minutes' AS sent_at
       FROM messages
       WHERE thread_id = $1
     ), updated_messages AS (
       UPDATE messages SET sent_at = times.sent_at FROM times WHERE times.id = messages.id
     ), updated_entries AS (
       UPDATE inbox_entries SET last_sent_at = times.sent_at FROM times WHERE times.id = last_message_id
     )
     UPDATE notifications SET created_at = (SELECT min(sent_at) FROM times) WHERE record_id = $1`,
    [threadId, hoursAgo],
  );
}

async function seedThread({ server, accounts }, recipients, thread) {
  const { author, subject, body, replies, unreadBy, hoursAgo } = thread;
  const id = randomUUID();
  const toIds = recipients.map((account) => account.id);
  await accounts[author].api.post('/admin/threads', { id, subject, body, toIds });

  for (const [sender, text, recipient] of replies) {
    const reply = { id: randomUUID(), body: text, toId: accounts[recipient]?.id };
    await accounts[sender].api.post(`/threads/${id}/messages`, reply);
  }

  const readers = [accounts[author], ...recipients].filter(
    (account) => !unreadBy.includes(account.username),
  );
  await Promise.all(readers.map((account) => markThreadRead(account, id)));
  await backdateThread(server, id, hoursAgo);
}

/** Spreads the notifications of the earlier steps over the past days, with a few left unread. */
function backdateNotifications(server) {
  return runSql(
    server.databaseUrl,
    `WITH by_category AS (
       SELECT id, user_id, category,
              row_number() OVER (PARTITION BY user_id, category ORDER BY created_at DESC) AS rank
       FROM notifications
       WHERE created_at > now() - interval '10 minutes'
     ), by_user AS (
       SELECT id, row_number() OVER (PARTITION BY user_id ORDER BY rank, category) AS rank
       FROM by_category
     )
     UPDATE notifications
     SET created_at = now() - rank * interval '277 minutes',
         read_at = CASE WHEN rank > $1 THEN now() END
     FROM by_user
     WHERE by_user.id = notifications.id`,
    [UNREAD_NOTIFICATION_COUNT],
  );
}

async function seedMessages(context) {
  const { server, accounts, trainees, faculty, nurses } = context;
  const recipientsByAudience = {
    trainees,
    faculty,
    nurses,
    everyone: [...trainees, ...faculty, ...nurses],
    arivera: [accounts.arivera],
  };

  await backdateNotifications(server);
  await Promise.all(
    THREADS.map((thread) => seedThread(context, recipientsByAudience[thread.audience], thread)),
  );
}

module.exports = { seedMessages };
