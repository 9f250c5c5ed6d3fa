// Actix keeps a socket's connection for a second after the closing handshake, which is longer
// than Jest gives a worker to exit. A test file therefore ends only when its sockets have closed.
const closeEvents = [];

globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    this.addEventListener('open', () => {
      closeEvents.push(new Promise((resolve) => this.addEventListener('close', resolve)));
    });
  }
};

afterAll(() => Promise.all(closeEvents));
