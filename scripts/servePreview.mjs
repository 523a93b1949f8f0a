import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves the built preview on a free local port. */
export async function servePreview() {
  const server = createServer(sirv('dev/dist', { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => void server.close() };
}
