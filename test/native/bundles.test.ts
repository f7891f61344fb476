import fs from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';

import { devDependencies } from '../../package.json';
import { createTemporaryDirectory, runLocalTool } from './expoCli';

const outputDirectory = createTemporaryDirectory();

beforeAll(async () => {
  // The Hermes compiler for Linux exists only for x86-64.
  const bytecodeOptions = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await runLocalTool`expo export -p android -p ios --source-maps --output-dir ${outputDirectory} ${bytecodeOptions}`;
});

/** Paths relative to the project, with a leading slash. */
function readBundledPaths(platform) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = fs.readdirSync(directory).find((name) => name.endsWith('.map'));
  return JSON.parse(fs.readFileSync(path.join(directory, sourceMapName), 'utf8')).sources;
}

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test('holds the production adapters and every route', () => {
    const routePaths = fs.readdirSync('src/routes', { recursive: true }).filter((name) => name.endsWith('.tsx'));
    const expectedPaths = [
      '/index.tsx',
      '/src/platform/createPlatform.ts',
      ...fs.readdirSync('modules').map((name) => `/modules/${name}/index.ts`),
      ...routePaths.map((routePath) => `/src/routes/${routePath}`),
    ];
    const bundledPaths = readBundledPaths(platform);
    expect(expectedPaths.filter((expectedPath) => !bundledPaths.includes(expectedPath))).toEqual([]);
  });

  test("has Unistyles' views, which its Babel plugin substitutes, and no module that needs Node's Buffer", () => {
    const bundledPaths = readBundledPaths(platform);
    expect(bundledPaths).toContain('/node_modules/react-native-unistyles/src/components/native/View.tsx');
    expect(bundledPaths).not.toContain('/node_modules/truncate-utf8-bytes/index.js');
  });

  test('holds no development code and no development dependency', () => {
    const forbiddenPrefixes = [
      ...['dev', 'test', 'bench', 'companion', 'scripts'].map((directory) => `/${directory}/`),
      ...Object.keys(devDependencies).map((name) => `/node_modules/${name}/`),
    ];
    const isForbidden = (bundledPath) => forbiddenPrefixes.some((prefix) => bundledPath.startsWith(prefix));
    expect(readBundledPaths(platform).filter(isForbidden)).toEqual([]);
  });
});
