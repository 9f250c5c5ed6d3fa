// A stand-in SMTP server on a free loopback port. It forwards nothing.
const { once } = require('node:events');

const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');

/** Calls `onMail` with each mail, as mailparser reads it. */
async function startMailServer(onMail) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream)
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`Stand-in SMTP server: ${error.message}`));

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    stopMailServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

module.exports = { startMailServer };
