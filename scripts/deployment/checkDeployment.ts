import { execFileSync } from 'node:child_process';
import { isIP } from 'node:net';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { emailSchema } from '@inkgrove/domain';

import { readSettings } from '../../src/services/readSettings';
import { runScript } from '../lib/runScript';
import { type Deployment, describeCloudDeployment, describeEmulatedDeployment } from './deployment';
import { runChecks } from './runChecks';

const USAGE = `Usage: npm run check:deployment -- --project <id> --email <address> --address <ip>
  --project  your Firebase project, or demo-inkgrove for the running emulators
  --email    an address that you can read and that has no Inkgrove account
  --address  this computer's public IP address; the emulators need none`;

function readCloudDeployment(projectId: string): Deployment {
  process.loadEnvFile('.env');
  const { firebaseOptions, config } = readSettings();
  if (firebaseOptions.projectId !== projectId) {
    throw new Error(`.env holds the settings of ${firebaseOptions.projectId}, not of ${projectId}`);
  }
  return describeCloudDeployment({
    projectId,
    apiKey: firebaseOptions.apiKey ?? '',
    accessToken: execFileSync('gcloud', ['auth', 'print-access-token'], {
      encoding: 'utf8',
    }).trim(),
    webUrl: config.webUrl,
  });
}

/** Throws at the end of the input, so that the throwaway account is still deleted. */
async function promptForCode(email: string): Promise<string> {
  console.error(`Enter the code that was mailed to ${email}:`);
  const lines = createInterface({ input: process.stdin });
  const { value, done } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (done) {
    throw new Error('no code was entered');
  }
  return value;
}

async function checkDeployment(): Promise<void> {
  const { values } = parseArgs({
    options: {
      project: { type: 'string' },
      email: { type: 'string' },
      address: { type: 'string' },
    },
  });
  const { project: projectId = '', address = '' } = values;
  const { data: email } = emailSchema.safeParse(values.email);
  // Firebase reserves this prefix for projects that exist only in the emulators.
  const isEmulated = projectId.startsWith('demo-');
  if (projectId === '' || email === undefined || (!isEmulated && isIP(address) === 0)) {
    throw new Error(USAGE);
  }

  const failureCount = await runChecks(
    isEmulated ? describeEmulatedDeployment(projectId) : readCloudDeployment(projectId),
    { email, address, readCode: () => promptForCode(email), printLine: console.log },
  );
  if (failureCount > 0) {
    throw new Error(`Failed checks: ${failureCount}. See docs/deployment.md.`);
  }
}

runScript(checkDeployment);
