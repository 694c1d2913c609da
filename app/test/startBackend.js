const { fork } = require('node:child_process');

module.exports = async () => {
  const backend = fork(require.resolve('./backend.mjs'), { execArgv: ['--import=tsx'] });
  const { apiUrl, outsideUrl } = await new Promise((resolve, reject) => {
    backend.once('message', resolve).once('exit', () => reject(new Error('The server did not start.')));
  });
  globalThis.backend = backend;
  // The last keeps Node's fetch in place of Expo's native one.
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: apiUrl,
    OUTSIDE_URL: outsideUrl,
    EXPO_PUBLIC_USE_RN_FETCH: '1',
  });
};
