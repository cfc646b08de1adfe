import { checkDeletion, checkSignInCode, signUpAnonymously } from './accountChecks';
import type { Deployment } from './deployment';
import {
  checkCallables,
  checkClientAddress,
  checkIndexes,
  checkPrivateFunctions,
  checkSchedules,
  checkTtlPolicies,
  checkWebPages,
  describeError,
} from './projectChecks';

interface CheckOptions {
  /** An address that the operator can read, and that has no account. */
  email: string;
  /** The operator's public IP address. */
  address?: string;
  readCode: () => Promise<string>;
  printLine: (line: string) => void;
}

/** Prints one line for each check, and resolves to the number that failed. */
export async function runChecks(deployment: Deployment, options: CheckOptions): Promise<number> {
  let failureCount = 0;

  async function runCheck(name: string, check: () => Promise<string>): Promise<void> {
    try {
      options.printLine(`ok    ${name}: ${await check()}`);
    } catch (error) {
      failureCount += 1;
      options.printLine(`FAIL  ${name}: ${describeError(error)}`);
    }
  }

  async function runCloudCheck(
    name: string,
    check: () => Promise<string>,
    missingFeature: string,
  ): Promise<void> {
    if (deployment.isEmulated) {
      options.printLine(`skip  ${name}: the emulators have no ${missingFeature}`);
    } else {
      await runCheck(name, check);
    }
  }

  await runCheck('Callables', () => checkCallables(deployment));
  await runCloudCheck('Private functions', () => checkPrivateFunctions(deployment), 'IAM');
  await runCloudCheck('Indexes', () => checkIndexes(deployment), 'indexes');
  await runCloudCheck('TTL policies', () => checkTtlPolicies(deployment), 'TTL policies');
  await runCloudCheck('Schedules', () => checkSchedules(deployment), 'scheduler');
  await runCloudCheck(
    'Client address',
    () => checkClientAddress(deployment, options.address),
    'proxy',
  );
  await runCheck('Web pages', () => checkWebPages(deployment));
  // Both checks await the same sign-up, so its failure fails both.
  const account = signUpAnonymously(deployment);
  await runCheck('Sign-in code', async () => checkSignInCode(deployment, await account, options));
  await runCheck('Deletion', async () => checkDeletion(deployment, await account));
  return failureCount;
}
