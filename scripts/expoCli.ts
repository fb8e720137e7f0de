import { execFileSync } from 'node:child_process';

const AUTOMATION_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs the Expo CLI offline, and throws an error with its stderr when it fails. */
export function runExpo(args: string[], projectDirectory = '.'): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...AUTOMATION_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
}
