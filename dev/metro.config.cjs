const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const config = getDefaultConfig(__dirname);
const repositoryRoot = path.dirname(__dirname);
config.watchFolders = [repositoryRoot];
config.resolver.sourceExts.push('sql');
config.resolver.assetExts.push('wasm');

// `npm run dev` sets DEV_SERVICES to the addresses of the probe host and the backend.
if (process.env.DEV_SERVICES) {
  const { createDevMiddleware } = tsx.require('./dev-middleware.ts', __filename);
  const statePath = path.join(repositoryRoot, 'build/dev-state.json');
  const handleDevRequest = createDevMiddleware(JSON.parse(process.env.DEV_SERVICES), statePath);
  config.server.enhanceMiddleware = (handleMetroRequest) => (request, response, next) =>
    handleDevRequest(request, response, () => handleMetroRequest(request, response, next));
}

module.exports = config;
