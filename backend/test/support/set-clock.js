// Preloaded into a server process, so that its parent can move its clock.
const { Clock } = require('../../../dist/backend/src/config/clock');

let offset = 0;
Clock.prototype.now = () => new Date(Date.now() + offset);

process.on('message', (message) => {
  offset = message.offset;
  process.send('set');
});
process.channel.unref();
