import { execa } from 'execa';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';

export const runLocalTool = execa({
  preferLocal: true,
  env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
});

/** The directory is deleted after the calling file's tests. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'trackside-native-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

/** `command` is `resolve` for Expo modules and `react-native-config` for other native libraries. */
export async function runAutolinking(command, platform) {
  const { stdout } = await runLocalTool`expo-modules-autolinking ${command} --platform ${platform} --json`;
  return JSON.parse(stdout);
}
