import * as deployedFunctions from '../../functions/src';

export type FunctionKind = 'callable' | 'private' | 'scheduled' | 'other';
type Endpoint = (typeof deployedFunctions)[keyof typeof deployedFunctions]['__endpoint'];

function getFunctionKind({
  callableTrigger,
  httpsTrigger,
  scheduleTrigger,
}: Endpoint): FunctionKind {
  if (callableTrigger !== undefined) {
    return 'callable';
  }
  if (httpsTrigger?.invoker?.includes('private')) {
    return 'private';
  }
  return scheduleTrigger === undefined ? 'other' : 'scheduled';
}

/** Returns the names of all functions, or of one kind, from the manifest that the Firebase CLI deploys. */
export function listFunctions(kind?: FunctionKind): string[] {
  return Object.entries(deployedFunctions)
    .filter(([, { __endpoint }]) => kind === undefined || getFunctionKind(__endpoint) === kind)
    .map(([name]) => name)
    .sort();
}
