/**
 * The Firebase CLI starts up to 40 functions at once, each on one vCPU, and some new projects have
 * 20 vCPU a region. This leaves room for the instances that serve readers meanwhile.
 */
const FUNCTIONS_PER_STEP = 8;

/** Returns the `--only` value of each `firebase deploy` run, in order. */
export function planDeployment(functionNames: string[]): string[] {
  const steps = ['firestore'];
  for (let index = 0; index < functionNames.length; index += FUNCTIONS_PER_STEP) {
    const names = functionNames.slice(index, index + FUNCTIONS_PER_STEP);
    steps.push(names.map((name) => `functions:${name}`).join(','));
  }
  // Skips the functions that are now up to date, and offers to delete those that the source lacks.
  return [...steps, 'functions'];
}
