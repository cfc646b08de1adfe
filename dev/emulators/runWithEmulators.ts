// Usage: runWithEmulators.ts [--dev] [--lan] "<command>"
// Runs <command> inside `firebase emulators:exec`, with the local SMTP server beside it.
//   --dev  keeps the emulators' data between runs, and checks Metro's port too
//   --lan  serves the emulators on every network interface instead of loopback

import { spawn } from 'node:child_process';
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs, parseEnv } from 'node:util';
import { z } from 'zod';
import firebaseConfig from '../../firebase.json';
import { startSmtpServer } from '../mail/startSmtpServer';
import { requireEmulatorPrograms, requireFreePorts } from './prerequisites';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './settings';

const METRO_PORT = 8081;
const DATA_DIRECTORY = 'dev/.data/emulators';
const LAN_CONFIG_PATH = 'firebase.lan.json';
const PARAMETERS_PATH = 'dev/emulators/parameters.env';
const SECRETS_PATH = 'dev/emulators/secrets.env';
const PRELOAD_PATH = path.resolve('dev/emulators/preloadFunctionWorker.js');

const DEFAULT_ENVIRONMENT = {
  // These four keep Expo, the Firebase CLI and the Admin SDK from waiting for the internet.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
  npm_config_offline: 'true',
  // The emulator forks a worker per function and concurrent call; its default limit is 50 calls.
  FUNCTIONS_EMULATOR_PARALLEL: '3',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

function readSmtpPort(): number {
  const parameters = parseEnv(readFileSync(PARAMETERS_PATH, 'utf8'));
  return z.object({ SMTP_PORT: z.coerce.number() }).parse(parameters).SMTP_PORT;
}

/** The CLI has no host option, so serving a phone takes a second configuration file. */
function writeLanConfig(): void {
  const lanConfig = structuredClone(firebaseConfig);
  for (const emulatorName of ['auth', 'firestore', 'functions'] as const) {
    lanConfig.emulators[emulatorName].host = '0.0.0.0';
  }
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify(lanConfig, null, 2));
}

function runFirebaseCli(cliArguments: string[]): Promise<number> {
  const nodeOptions = `${process.env.NODE_OPTIONS ?? ''} --require "${PRELOAD_PATH}"`;
  const child = spawn('firebase', cliArguments, {
    stdio: 'inherit',
    env: { ...DEFAULT_ENVIRONMENT, ...process.env, NODE_OPTIONS: nodeOptions },
  });
  // The terminal sends Ctrl-C to the CLI itself. A second signal would abort its clean shutdown.
  process.on('SIGINT', () => undefined);
  process.once('SIGTERM', () => child.kill());

  return new Promise((resolve, reject) => {
    child.once('error', reject);
    child.once('exit', (exitCode) => resolve(exitCode ?? 1));
  });
}

async function runWithEmulators(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { dev: { type: 'boolean' }, lan: { type: 'boolean' } },
    allowPositionals: true,
  });
  const smtpPort = readSmtpPort();

  requireEmulatorPrograms();
  await requireFreePorts({
    'Auth emulator': EMULATOR_PORTS.auth,
    'Firestore emulator': EMULATOR_PORTS.firestore,
    'Functions emulator': EMULATOR_PORTS.functions,
    'SMTP server': smtpPort,
    ...(values.dev && { Metro: METRO_PORT }),
  });

  copyFileSync(PARAMETERS_PATH, 'functions/.env.local');
  copyFileSync(SECRETS_PATH, 'functions/.secret.local');
  const cliArguments = [
    'emulators:exec',
    `--project=${EMULATOR_PROJECT_ID}`,
    '--only=auth,firestore,functions',
    `--log-verbosity=${process.env.EMULATOR_LOG_VERBOSITY ?? 'QUIET'}`,
  ];
  if (values.dev) {
    mkdirSync(path.dirname(DATA_DIRECTORY), { recursive: true });
    cliArguments.push(`--import=${DATA_DIRECTORY}`, `--export-on-exit=${DATA_DIRECTORY}`);
  }
  if (values.lan) {
    writeLanConfig();
    cliArguments.push(`--config=${LAN_CONFIG_PATH}`);
    console.warn('The emulators have no access control. Use dev:lan on a trusted network only.');
  }

  const smtpServer = startSmtpServer(smtpPort);
  try {
    process.exitCode = await runFirebaseCli([...cliArguments, positionals.join(' ')]);
  } finally {
    smtpServer.close();
  }
}

runWithEmulators().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
