import { existsSync } from 'node:fs';

import { expect, test } from 'vitest';

import { dependencies } from '../../../package.json';
import LICENSES from '../../../src/ui/licenses/licenses.json';

const INTRODUCTION = `# Licenses

These are the notices of the native libraries and fonts in the app. **Licenses** in Settings shows them with the full text
of each license. Both come from [licenses.json](../src/ui/licenses/licenses.json); after you edit it, run
\`npm run test:unit -- licenses --update\` to write this page. The list follows the libraries' source and build files. No
phone build has been made, so compare it with the dependencies that Gradle and CocoaPods resolve before you distribute one.
`;

test('docs/licenses.md has the notices that the app shows', async () => {
  const sections = LICENSES.map(
    ({ title, libraries }) =>
      `\n## ${title}\n\n${libraries.map(([name, notice]) => `- **${name}.** ${notice}\n`).join('')}`,
  );
  await expect(INTRODUCTION + sections.join('')).toMatchFileSnapshot('../../../docs/licenses.md');
});

test('every dependency with native code has a notice', () => {
  const names = LICENSES.flatMap(({ libraries }) => libraries.flatMap(([name]) => name.split(', ')));
  const nativeNames = Object.keys(dependencies).filter((name) => existsSync(`node_modules/${name}/ios`));
  expect(names).toEqual(
    expect.arrayContaining(nativeNames.map((name) => name.replace(/^expo.*/, 'Expo and its modules'))),
  );
});
