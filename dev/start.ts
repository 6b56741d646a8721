import { spawn } from 'node:child_process';

console.log('Swatchlight preview: http://localhost:8081 (the first load takes about a minute)');

// Expo keeps the terminal for its QR code and keys. If the API exits, the app runs without it.
const api = spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts'], {
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', '--scheme', 'swatchlight'],
  {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
  },
);

expo.on('exit', (exitCode) => {
  api.kill();
  process.exitCode = exitCode ?? 0;
});
process.on('SIGTERM', () => expo.kill());
