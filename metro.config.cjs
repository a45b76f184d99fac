const { globSync } = require('node:fs');
const { request } = require('node:http');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { API_PREFIXES } = require('./src/core/sync/protocol.js');

const config = getDefaultConfig(__dirname);

// SQLite and the barcode decoder are WebAssembly on the web.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used rather than at start, which gets Billing on screen sooner.
// Files that draw import at once instead, so that naming a screen in an idle moment readies all of it.
const drawingFiles = globSync('src/{screens,components,hooks}/**/*.js', { cwd: __dirname });
const blockList = Object.fromEntries(drawingFiles.map((file) => [join(__dirname, file), true]));
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

// Under `npm run dev` the API answers on the app's own origin, as it does in production.
const { DEV_API_URL } = process.env;
if (DEV_API_URL) {
  config.server.enhanceMiddleware = (metro) => (incoming, response, next) => {
    const { url, method, headers } = incoming;
    if (!API_PREFIXES.some((prefix) => url.startsWith(prefix))) return metro(incoming, response, next);
    const passedOn = request(DEV_API_URL, { path: url, method, headers }, (answer) =>
      answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
    );
    incoming.pipe(passedOn.on('error', next));
  };
}

module.exports = config;
