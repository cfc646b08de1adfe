async function sendHubCommand(command: string): Promise<void> {
  const hubHost = process.env.FIREBASE_EMULATOR_HUB;
  if (hubHost === undefined) {
    throw new Error('FIREBASE_EMULATOR_HUB is not set; run this inside `npm run emulators`');
  }
  const response = await fetch(`http://${hubHost}/functions/${command}`, { method: 'PUT' });
  if (!response.ok) {
    throw new Error(`${command} failed with HTTP status ${response.status}`);
  }
}

/** Runs `task` while the Functions emulator discards Firestore events. */
export async function runWithoutTriggers(task: () => Promise<void>): Promise<void> {
  await sendHubCommand('disableBackgroundTriggers');
  try {
    await task();
  } finally {
    await sendHubCommand('enableBackgroundTriggers');
  }
}
