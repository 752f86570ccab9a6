import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import buildDevServer from './buildDevServer';
import { devProjectDirectory, serverDirectory } from './paths';

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new Error('--lan requires a network interface with an IPv4 address');
  return address;
}

const { values: options } = parseArgs({
  options: {
    lan: { type: 'boolean', default: false },
    'api-port': { type: 'string', default: '8080' },
    'metro-port': { type: 'string', default: '8081' },
  },
});
const { lan: isLan, 'api-port': apiPort, 'metro-port': metroPort } = options;
const host = isLan ? getLanAddress() : '127.0.0.1';

console.log('Building the dev server…');
buildDevServer();

console.log(`
  Preview  http://127.0.0.1:${metroPort}
  Phone    exp://${host}:${metroPort}${isLan ? '' : ' (simulator only; a phone needs npm run dev -- --lan)'}
  Inbox    http://127.0.0.1:${apiPort}/dev/inbox
  Sign in as demo@example.com or with any other address. The code arrives in the inbox.
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `"${process.env.APLOMB_DEV_SERVER_BINARY}" -address ${isLan ? '0.0.0.0' : host}:${apiPort}`,
      cwd: serverDirectory,
    },
    {
      name: 'expo',
      command: `expo start ${isLan ? '--lan' : '--localhost'} --port ${metroPort}`,
      cwd: devProjectDirectory,
      env: {
        EXPO_PUBLIC_DEV_API_PORT: apiPort,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        // With --localhost, Expo listens on the first address of that name, which can be ::1.
        NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
      },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);
result.catch(() => (process.exitCode = 1));
