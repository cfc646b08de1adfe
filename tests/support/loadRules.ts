import { readFileSync } from 'node:fs';
import path from 'node:path';

export const RULES = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');

/** For a `separateProject`, which otherwise keeps the rules that the emulator started with. */
export async function loadRules(content = RULES) {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${process.env.GCLOUD_PROJECT}:securityRules`,
    { method: 'PUT', body: JSON.stringify({ rules: { files: [{ content }] } }) },
  );
  expect(response.status).toBe(200);
}
