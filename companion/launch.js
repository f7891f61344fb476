// Runs main.ts from a cached bundle. A TypeScript loader takes longer to start than `inspect` takes to read a session.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
/** The dependency rules allow the companion no other project files. Packages are not bundled. */
const SOURCE_DIRECTORIES = ['companion', 'src/core'].map((name) => path.join(PROJECT_DIRECTORY, name));

/** @type {import('esbuild').Plugin} */
const SOURCE_URL_PLUGIN = {
  name: 'keep-import-meta-url',
  setup(build) {
    build.onLoad({ filter: /\.ts$/ }, ({ path: filePath }) => ({
      contents: readFileSync(filePath, 'utf8').replaceAll('import.meta.url', () =>
        JSON.stringify(pathToFileURL(filePath)),
      ),
      loader: 'ts',
    }));
  },
};

/** @returns {string} A hash of each source file's path, size and modification time. */
function computeCacheKey() {
  const hash = createHash('sha256');
  for (const directory of SOURCE_DIRECTORIES) {
    for (const relativePath of readdirSync(directory, { recursive: true })) {
      const filePath = path.join(directory, relativePath);
      const stats = statSync(filePath, { throwIfNoEntry: false });
      hash.update(`${filePath} ${stats?.size} ${stats?.mtimeMs}\n`);
    }
  }
  return hash.digest('hex').slice(0, 16);
}

/**
 * @param {string} bundleDirectory Appears whole or not at all, because other commands can run concurrently.
 * @returns {Promise<void>}
 */
async function buildBundle(bundleDirectory) {
  const { build } = await import('esbuild');
  const temporaryDirectory = `${bundleDirectory}.${process.pid}.tmp`;
  await build({
    entryPoints: [path.join(import.meta.dirname, 'main.ts')],
    outdir: temporaryDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    packages: 'external',
    plugins: [SOURCE_URL_PLUGIN],
  });
  try {
    renameSync(temporaryDirectory, bundleDirectory);
  } catch (error) {
    rmSync(temporaryDirectory, { recursive: true });
    if (!existsSync(bundleDirectory)) throw error;
  }
}

const bundleDirectory = path.join(PROJECT_DIRECTORY, 'dist', 'companion', computeCacheKey());
if (!existsSync(bundleDirectory)) await buildBundle(bundleDirectory);
await import(pathToFileURL(path.join(bundleDirectory, 'main.js')).href);
