import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

if (existsSync('.env')) process.loadEnvFile();

const previewPort = process.env.PREVIEW_PORT || '8081';
const previewOrigin = `http://localhost:${previewPort}`;

console.log(`
  Preview with sample data  ${previewOrigin}/?dataset=demo
  Preview of a new install  ${previewOrigin}/

  The first load takes a minute or two. Ctrl-C stops the server and Metro.
`);

// Each process outlives the other, so the app runs even when the server cannot reach PostgreSQL.
const { result } = concurrently([
  {
    name: 'server',
    command: 'go -C server run ./dev',
    env: { PREVIEW_ORIGIN: previewOrigin },
    prefixColor: 'cyan',
  },
  {
    name: 'app',
    command: `expo start dev --dev-client --port ${previewPort}`,
    env: { EXPO_OFFLINE: '1' },
    prefixColor: 'magenta',
  },
]);

result.catch(() => {
  process.exitCode = 1;
});
