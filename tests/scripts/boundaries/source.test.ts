import { once } from 'node:events';
import { createServer } from 'node:http';

import { loadSource } from '../../../scripts/boundaries/source';
import { madeUpSource } from './made-up';

const { files, sha256 } = madeUpSource();
let server;

/** Serves the made-up files on loopback, leaving the answer for 13.json to `answerTokyo`. */
async function serve(answerTokyo = (response) => response.end(files['13.json'])) {
  server = createServer(({ url }, response) =>
    url === '/n03/13.json' ? answerTokyo(response) : response.end(files[url.replace('/n03/', '')]),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { location: `http://127.0.0.1:${server.address().port}/n03`, sha256 };
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test('downloads the 47 files in order', async () => {
  const downloaded = await loadSource(await serve());
  expect(downloaded.map(String)).toEqual(Object.values(files));
});

test('accepts an address that ends in a slash', async () => {
  const { location } = await serve();
  expect(await loadSource({ location: `${location}/`, sha256 })).toHaveLength(47);
});

test('names the file that the server refuses', async () => {
  const source = await serve((response) => response.writeHead(404).end());
  await expect(loadSource(source)).rejects.toThrow('the server answered 404 for 13.json');
});

test('refuses files with the wrong hash', async () => {
  const source = await serve((response) => response.end('<html>Sign in to this network</html>'));
  await expect(loadSource(source)).rejects.toThrow('corrupt or changed');
});

test('gives up on a server that never answers', async () => {
  const source = await serve(() => {});
  await expect(loadSource(source, 0.2)).rejects.toThrow('the download stalled');
});

test('gives up on a file that stops half way', async () => {
  const source = await serve((response) => response.write('{"type":'));
  await expect(loadSource(source, 0.2)).rejects.toThrow('the download stalled');
});

test('says what to do when the connection breaks', async () => {
  const source = await serve((response) => response.destroy());
  await expect(loadSource(source)).rejects.toThrow(/Could not get the boundary files .* set BOUNDARIES_SOURCE/);
});
