import { type CallableContract, MINUTE_MS } from '@inkgrove/domain';
import { z } from 'zod';

import firebaseConfig from '../../firebase.json';

export const REGION = 'us-central1';
const REQUEST_TIMEOUT_MS = MINUTE_MS;

/** Where one project's services answer. */
export interface Deployment {
  projectId: string;
  isEmulated: boolean;
  apiKey: string;
  /** The operator's OAuth token, for the Firestore and Cloud Scheduler APIs. */
  accessToken: string;
  authUrl: string;
  firestoreUrl: string;
  functionsUrl: string;
  /** Null on the emulators, which have no scheduler. */
  schedulerUrl: string | null;
  webUrl: string;
}

export function describeCloudDeployment(
  settings: Pick<Deployment, 'projectId' | 'apiKey' | 'accessToken' | 'webUrl'>,
): Deployment {
  const { projectId } = settings;
  return {
    ...settings,
    isEmulated: false,
    authUrl: 'https://identitytoolkit.googleapis.com/v1',
    firestoreUrl: `https://firestore.googleapis.com/v1/projects/${projectId}/databases/(default)`,
    functionsUrl: `https://${REGION}-${projectId}.cloudfunctions.net`,
    schedulerUrl: `https://cloudscheduler.googleapis.com/v1/projects/${projectId}/locations/${REGION}`,
  };
}

export function describeEmulatedDeployment(projectId: string): Deployment {
  const { auth, firestore, functions } = firebaseConfig.emulators;
  const functionsUrl = `http://${functions.host}:${functions.port}/${projectId}/${REGION}`;
  return {
    projectId,
    isEmulated: true,
    apiKey: 'emulator',
    accessToken: 'owner',
    authUrl: `http://${auth.host}:${auth.port}/identitytoolkit.googleapis.com/v1`,
    firestoreUrl: `http://${firestore.host}:${firestore.port}/v1/projects/${projectId}/databases/(default)`,
    functionsUrl,
    schedulerUrl: null,
    webUrl: `${functionsUrl}/web`,
  };
}

/** Sends a GET, or a POST when there is a `body`. A redirect is returned, not followed. */
export function sendRequest(
  url: string,
  { body, headers }: { body?: object; headers?: Record<string, string> } = {},
): Promise<Response> {
  return fetch(url, {
    method: body === undefined ? 'GET' : 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
    redirect: 'manual',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

/** Throws an error with the status and the server's text, on one line, unless the request succeeded. */
export async function readJson(response: Response): Promise<unknown> {
  if (!response.ok) {
    const text = (await response.text()).replace(/\s+/g, ' ').trim();
    throw new Error(`HTTP ${response.status}: ${text}`);
  }
  return response.json();
}

export async function callFunction<Request, Result>(
  { functionsUrl }: Deployment,
  contract: CallableContract<Request, Result>,
  data: NoInfer<Request>,
  headers?: Record<string, string>,
): Promise<Result> {
  const response = await sendRequest(`${functionsUrl}/${contract.name}`, {
    body: { data },
    headers,
  });
  const { result } = z.object({ result: z.unknown() }).parse(await readJson(response));
  return contract.responseSchema.parse(result);
}

export async function callAdminApi(
  { accessToken, projectId }: Deployment,
  url: string,
  body?: object,
): Promise<unknown> {
  const headers = { Authorization: `Bearer ${accessToken}`, 'X-Goog-User-Project': projectId };
  return readJson(await sendRequest(url, { body, headers }));
}
