import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import which from 'which';

export function requireEmulatorPrograms(): void {
  // macOS has a `java` stub on PATH that fails when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java was not found. The Firestore emulator needs Java 17 or later on PATH.');
  }
  if (which.sync('firebase', { nothrow: true }) === null) {
    throw new Error('The Firebase CLI was not found. Run: npm install --global firebase-tools@14');
  }
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

export async function requireFreePorts(portsByServerName: Record<string, number>): Promise<void> {
  for (const [serverName, port] of Object.entries(portsByServerName)) {
    if (!(await isPortFree(port))) {
      throw new Error(
        `Port ${port} (${serverName}) is in use. Stop the process that holds it, such as another \`npm run dev\` or \`npm test\`.`,
      );
    }
  }
}
