import fs from 'node:fs';
import { expect, test } from 'vitest';

import { runAutolinking } from './expoCli';

test.each([
  [
    'android',
    [
      'app.trackside.streampublisher.StreamPublisherModule',
      'app.trackside.systemcalls.SystemCallsModule',
      'app.trackside.ridesensors.RideSensorsModule',
      'app.trackside.speechoutput.SpeechOutputModule',
    ],
  ],
  ['apple', ['StreamPublisherModule', 'SystemCallsModule', 'SpeechOutputModule']],
])('%s links the local modules', async (platform, expectedClassNames) => {
  const { modules } = await runAutolinking('resolve', platform);
  const classNames = modules
    .flatMap((module) => module.projects ?? module)
    .flatMap((project) => project.modules ?? [])
    .map((moduleClass) => moduleClass.classifier ?? moduleClass.class);
  expect(classNames).toEqual(expect.arrayContaining(expectedClassNames));
});

test.each(['android', 'ios'])('%s links the libraries that the adapters call', async (platform) => {
  const { dependencies } = await runAutolinking('react-native-config', platform);
  expect(Object.keys(dependencies)).toEqual(
    expect.arrayContaining([
      '@op-engineering/op-sqlite',
      '@shopify/react-native-skia',
      'react-native-ble-manager',
      'react-native-share',
    ]),
  );
});

test("Nitro Modules has the version that generated Unistyles' bindings", () => {
  const readPackage = (name) => JSON.parse(fs.readFileSync(`node_modules/${name}/package.json`, 'utf8'));
  expect(readPackage('react-native-nitro-modules').version).toBe(
    readPackage('react-native-unistyles').devDependencies.nitrogen,
  );
});
