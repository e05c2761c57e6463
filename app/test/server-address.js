const { once } = require('node:events');
const { createServer } = require('node:net');

// The app reads its server's address as it loads, so each test file picks one first.
module.exports = async () => {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  process.env.RAILTICKET_API_URL = `http://127.0.0.1:${probe.address().port}`;
  await once(probe.close(), 'close');
};
