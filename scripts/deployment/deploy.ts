// Usage: npm run deploy -- --project <id> [--step <number>]
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { runScript } from '../lib/runScript';
import { listFunctions } from './listFunctions';
import { planDeployment } from './planDeployment';

function deployProject(): void {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, step: { type: 'string', default: '1' } },
  });
  const steps = planDeployment(listFunctions());
  const firstStepNumber = Number(values.step);
  if (values.project === undefined || steps[firstStepNumber - 1] === undefined) {
    throw new Error(`Usage: npm run deploy -- --project <id> [--step <1 to ${steps.length}>]`);
  }

  for (let stepNumber = firstStepNumber; stepNumber <= steps.length; stepNumber += 1) {
    console.log(`Step ${stepNumber} of ${steps.length}`);
    const { status, error } = spawnSync(
      'firebase',
      ['deploy', `--project=${values.project}`, `--only=${steps[stepNumber - 1]}`],
      { stdio: 'inherit' },
    );
    if (status !== 0) {
      const cause = error?.message ?? `exit code ${status}`;
      throw new Error(`firebase deploy failed (${cause}). Continue with --step ${stepNumber}.`);
    }
  }
}

runScript(deployProject);
