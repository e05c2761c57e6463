// Metro transforms every file anew for each platform. All that differs is what it
// writes in for `Platform.OS` and `Platform.select`, so most files need doing once.
const worker = require('metro-transform-worker');

const results = new Map();

function transform(config, projectRoot, filename, source, options) {
  const differs = options.type === 'asset' || /\bPlatform\b/.test(source);
  const key = JSON.stringify([
    filename,
    { ...options, platform: differs && options.platform },
  ]);
  if (!results.has(key)) {
    results.set(
      key,
      worker.transform(config, projectRoot, filename, source, options),
    );
  }
  return results.get(key);
}

module.exports = { transform, getCacheKey: worker.getCacheKey };
