import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';

const CONDITIONS = {
  up: (pass) =>
    pass((answer, response) => answer.pipe(response.writeHead(answer.statusCode, answer.headers))),
  down: (_, response) => response.destroy(),
  losesReplies: (pass) => pass((_, response) => response.destroy()),
  fails: (_, response, plantId) => response.writeHead(500, { 'x-work-permit': plantId }).end(),
  loginPage: (_, response) =>
    response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Welcome to Guest Wi-Fi</h1>'),
};

/**
 * What lies between the phone and the server. Set `condition` for every request, or `posts` for writes alone.
 * The server fails on every write to `failingPath`.
 * `delivered` lists the writes that reached the server.
 */
export default async function startNetwork(serverUrl) {
  const network = { serverUrl, condition: 'up', posts: null, delivered: [] };
  const proxy = createServer((request, response) => {
    const { url, method, headers } = request;
    function pass(onAnswer) {
      if (method === 'POST') network.delivered.push(url);
      const onward = forward(network.serverUrl + url, { method, headers }, (answer) =>
        onAnswer(answer, response),
      );
      request.pipe(onward).on('error', () => response.destroy());
    }
    const forWrites = method === 'POST' && (url === network.failingPath ? 'fails' : network.posts);
    CONDITIONS[forWrites || network.condition](pass, response, network.plantId);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(network, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    stop() {
      proxy.closeAllConnections();
      proxy.close();
    },
  });
}
