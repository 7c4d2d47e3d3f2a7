import { once } from 'node:events';
import { createServer } from 'node:http';

const RESPONDERS = {
  complete: (response, bytes) => response.end(bytes),
  serverError: (response) => response.writeHead(500).end('Internal Server Error'),
  wrongBytes: (response, bytes) => response.end(Buffer.alloc(bytes.length, 'x')),
  shortFile: (response, bytes) => response.end(bytes.subarray(1)),
  captivePortal: (response) => response.end('<html>Sign in to use this network</html>'),
  endlessBody: (response, bytes) => response.write(Buffer.concat([bytes, bytes])),
  stall(response, bytes) {
    response.writeHead(200, { 'Content-Length': bytes.length });
    response.write(bytes.subarray(0, Math.ceil(bytes.length / 2)));
  },
  droppedConnection(response, bytes) {
    RESPONDERS.stall(response, bytes);
    response.write('', () => response.destroy());
  },
};

/** A model host on loopback. `behavior` names one of `RESPONDERS`, and a test may change it between requests. */
export async function startModelServer(bytes, behavior = 'complete') {
  const httpServer = createServer((_request, response) => {
    server.requestCount += 1;
    response.setHeader('Access-Control-Allow-Origin', '*');
    RESPONDERS[server.behavior](response, bytes);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const server = {
    behavior,
    requestCount: 0,
    url: `http://127.0.0.1:${httpServer.address().port}/model.gguf`,
    close() {
      httpServer.closeAllConnections();
      httpServer.close();
    },
  };
  return server;
}
