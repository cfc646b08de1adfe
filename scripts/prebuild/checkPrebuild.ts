// Generates the iOS and Android projects in a temporary directory, and checks them. Needs no SDK.
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runScript } from '../lib/runScript';
import { findNativeProjectProblems, type NativeProjectFiles } from './findNativeProjectProblems';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
// Copied, because prebuild rewrites package.json and would replace a developer's native projects.
const INPUT_PATHS = ['app.config.ts', 'package.json', 'plugins', 'assets/images'];

function runPrebuild(outputDirectory: string): void {
  for (const inputPath of INPUT_PATHS) {
    cpSync(path.join(PROJECT_DIRECTORY, inputPath), path.join(outputDirectory, inputPath), {
      recursive: true,
    });
  }
  symlinkSync(MODULE_DIRECTORY, path.join(outputDirectory, 'node_modules'));
  execFileSync('expo', ['prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readLibraryManifests(): string[] {
  return readdirSync(MODULE_DIRECTORY)
    .flatMap((name) =>
      name.startsWith('@')
        ? readdirSync(path.join(MODULE_DIRECTORY, name)).map((child) => `${name}/${child}`)
        : [name],
    )
    .map((name) => path.join(MODULE_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

function readNativeProjectFiles(outputDirectory: string): NativeProjectFiles {
  const readText = (filePath: string): string =>
    readFileSync(path.join(outputDirectory, filePath), 'utf8');
  return {
    infoPlist: readText('ios/Inkgrove/Info.plist'),
    appDelegate: readText('ios/Inkgrove/AppDelegate.swift'),
    appManifest: readText('android/app/src/main/AndroidManifest.xml'),
    libraryManifests: readLibraryManifests(),
  };
}

function checkPrebuild(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'inkgrove-prebuild-'));
  try {
    runPrebuild(outputDirectory);
    const problems = findNativeProjectProblems(readNativeProjectFiles(outputDirectory));
    if (problems.length > 0) {
      throw new Error(problems.join('\n'));
    }
    console.log('The native projects have the scene life cycle and the documented permissions.');
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

runScript(checkPrebuild);
