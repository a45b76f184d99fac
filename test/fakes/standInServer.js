// The real server on an in-memory database, with no socket, behind a network that a test controls.
import { setTimeout as sleep } from 'node:timers/promises';
import axios from 'axios';
import { buildApp } from '../server/support/buildApp.js';

const lost = () => Promise.reject(new Error('Network Error'));

const answer = (status, body, headers = { 'content-type': 'application/json' }) => ({
  status,
  headers,
  body: Buffer.from(body),
});

// A network gets the `request` ({ method, url, headers, payload }) and `deliver(request)`, and gives the reply.
export const networks = {
  perfect: (request, deliver) => deliver(request),
  delay: (ms) => (request, deliver) => sleep(ms).then(() => deliver(request)),
  dropRequest: lost,
  dropReply: (request, deliver) => deliver(request).then(lost),
  refuse: (status, error, headers) => async () => answer(status, JSON.stringify({ error }), headers),
  captivePortal: (status) => async () =>
    answer(status, '<!doctype html><title>Log in to the Wi-Fi</title>', { 'content-type': 'text/html' }),
};

// Applies `network` to the first `times` calls whose path starts with `path`, and is perfect otherwise.
export const onCalls =
  (path, network, times = Infinity) =>
  (request, deliver) =>
    (request.url.startsWith(path) && times-- > 0 ? network : networks.perfect)(request, deliver);

// It takes buildApp's options. With a `dataDir` it is on disk, so that it can be backed up and restored.
export async function startStandInServer(options = {}) {
  const build = () => buildApp({ inMemory: !options.dataDir, rateLimits: false, ...options });
  let running = await build();

  async function deliver(request) {
    const { statusCode, headers, rawPayload } = await running.app.inject(request);
    return { status: statusCode, headers, body: rawPayload };
  }

  return {
    deliver,
    ownerSecret: () => running.ownerSecret,
    close: () => running.app.close(),

    async restart(whileStopped) {
      await running.app.close();
      await whileStopped?.();
      running = await build();
    },

    // For axios.
    adapterThrough: (network) => async (config) => {
      const { method, url, params, data, responseType } = config;
      const request = {
        method,
        url: axios.getUri({ url, params }),
        headers: config.headers.toJSON(),
        payload: data instanceof ArrayBuffer ? Buffer.from(data) : data,
      };
      const { status, headers, body } = await network(request, deliver);
      const received = responseType === 'arraybuffer' ? new Uint8Array(body).buffer : body.toString();
      return { config, status, headers, data: received };
    },
  };
}
