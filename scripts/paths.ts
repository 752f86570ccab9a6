import path from 'node:path';

export const rootDirectory = path.resolve(__dirname, '..');
export const serverDirectory = path.join(rootDirectory, 'server');
export const devProjectDirectory = path.join(rootDirectory, 'mobile', 'dev');
export const cacheDirectory = path.join(rootDirectory, 'node_modules', '.cache', 'aplomb');
