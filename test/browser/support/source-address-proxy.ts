/**
 * An HTTP proxy that gives a browser context its own source address. Chromium sends requests,
 * WebSockets and TURN over TCP through it.
 */
import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { connect, createServer as createTcpServer, type AddressInfo } from 'node:net';
import { pipeline, type Duplex, type Readable } from 'node:stream';

/** macOS binds only 127.0.0.1 until an alias is added to its loopback interface. */
export async function canBindAddress(address: string) {
  const probe = createTcpServer().listen(0, address);
  try {
    await once(probe, 'listening');
    return true;
  } catch {
    return false;
  } finally {
    probe.close();
  }
}

export async function startSourceAddressProxy(localAddress: string) {
  const receivedChunks: Buffer[] = [];
  const tunnels: Duplex[] = [];

  function recordBytes(stream: Readable) {
    stream.on('data', (chunk) => receivedChunks.push(chunk));
  }

  const server = createServer((request, response) => {
    // An uncompressed response keeps the recorded bytes searchable.
    const headers = { ...request.headers, 'accept-encoding': 'identity' };
    const upstream = sendRequest(request.url, {
      method: request.method,
      headers,
      localAddress,
      agent: false,
    });
    upstream.on('error', () => response.destroy());
    upstream.on('response', (upstreamResponse) => {
      receivedChunks.push(Buffer.from(upstreamResponse.rawHeaders.join('\n')));
      recordBytes(upstreamResponse);
      upstreamResponse.pipe(
        response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers),
      );
    });
    request.pipe(upstream);
  });

  server.on('connect', (request, client) => {
    const { hostname, port } = new URL(`http://${request.url}`);
    const upstream = connect({ host: hostname, port: Number(port), localAddress });
    tunnels.push(client);
    client.write('HTTP/1.1 200 Connection Established\r\n\r\n');
    recordBytes(upstream);
    pipeline(client, upstream, client, () => upstream.destroy());
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Returns all that the server and the relay have sent to the browser. */
    getReceivedBytes: () => Buffer.concat(receivedChunks),
    close: () => {
      for (const tunnel of tunnels) tunnel.destroy();
      server.close().closeAllConnections();
    },
  };
}
