const { spawn } = require('node:child_process');
const { join } = require('node:path');

/** Starts the built API on an in-memory database. Every test file of the run shares it. */
module.exports = async () => {
  const server = spawn(process.execPath, [join(__dirname, '../../api/dist/main.js')], {
    env: {
      ...process.env,
      NODE_ENV: 'development',
      DATA_DIR: 'memory',
      PORT: '0',
      DATABASE_URL: undefined,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.apiServer = server;
  process.once('exit', () => server.kill());

  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  process.env.EXPO_PUBLIC_API_URL = await new Promise((resolve, reject) => {
    server.stdout.on('data', (output) => {
      const url = /Latchway is ready at (\S+)/.exec(output)?.[1];
      if (url) resolve(url);
    });
    server.once('exit', () => reject(new Error('The API did not start. Has it been built?')));
  });
};
