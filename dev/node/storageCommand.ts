import { statSync } from 'node:fs';

import { Argument, Command } from 'commander';

import { nameFileInErrors, runCommand } from '../../companion/commandLine';
import { openFileReader } from '../../companion/files/nodeFileReader';
import { checkOutputPath } from '../../companion/files/outputFile';
import { formatLapTime } from '../../src/core/telemetry/formatting';
import { createServices, type Services } from '../../src/services/createServices';
import type { SimulatedApp } from '../simulator/createSimulator';
import { openDirectoryStorage, saveSharedFile } from './directoryStorage';
import { createHeadlessSimulator } from './headlessSimulator';

const ACTIONS = ['list', 'backup', 'restore'] as const;

async function printSessions(
  { sessions, tracks, vehicleDocuments, videoLibrary }: Services,
  isJson: boolean,
): Promise<void> {
  const entries = await Promise.all(
    sessions.listSessions(Number.MAX_SAFE_INTEGER).map(async (session) => ({
      ...session,
      vehicleName: vehicleDocuments.findItem(session.vehicleId ?? '')?.name ?? null,
      circuitName: tracks.findTrack(session.trackId)?.name ?? null,
      laps: sessions.listLaps(session.id),
      videoPaths: await videoLibrary.listVideoPaths(session.id),
    })),
  );
  if (isJson) return console.log(JSON.stringify({ sessions: entries }));
  for (const { id, name, state, circuitName, lapCount, bestLapMs } of entries) {
    console.log(
      [
        id,
        state,
        `${lapCount} laps`,
        bestLapMs === null ? '-' : formatLapTime(bestLapMs),
        circuitName ?? '-',
        name,
      ].join('\t'),
    );
  }
}

async function restoreArchive({ backupRestorer }: Services, archivePath: string): Promise<void> {
  const archive = { sizeBytes: statSync(archivePath).size, openReader: () => openFileReader(archivePath) };
  const result = await backupRestorer.restoreBackup(archive);
  console.error(
    `Sessions: ${result?.addedCount} added, ${result?.repairedCount} repaired, ${result?.existingCount} already present`,
  );
}

async function runWithApp(
  directoryPath: string,
  runAction: (app: SimulatedApp) => Promise<void> | void,
): Promise<void> {
  const { closeStorage, ...storage } = await nameFileInErrors(directoryPath, () => openDirectoryStorage(directoryPath));
  const simulator = await createHeadlessSimulator(storage);
  const services = await nameFileInErrors(directoryPath, () => createServices(simulator.platform));
  try {
    await services.recoveredSessionIds;
    await services.indexUpdater.verifySessions();
    await runAction({ services, simulator });
  } finally {
    services.dispose();
    closeStorage();
  }
}

async function runStorageCommand(
  directoryPath: string,
  action: (typeof ACTIONS)[number],
  archivePath: string | undefined,
  { json = false }: { json?: boolean },
): Promise<void> {
  await nameFileInErrors(directoryPath, () => {
    if (statSync(directoryPath, { throwIfNoEntry: action !== 'restore' })?.isDirectory() === false)
      throw new Error('not a directory');
  });
  if (action === 'list') return runWithApp(directoryPath, ({ services }) => printSessions(services, json));
  if (archivePath === undefined) throw new Error(`${action} needs the path of a ZIP archive`);
  if (action === 'restore')
    return runWithApp(directoryPath, ({ services }) =>
      nameFileInErrors(archivePath, () => restoreArchive(services, archivePath)),
    );
  await checkOutputPath(archivePath, []);
  await runWithApp(directoryPath, ({ services, simulator }) =>
    saveSharedFile(simulator.phone, services.backupWriter.shareBackup, { directoryPath, outputPath: archivePath }),
  );
  console.error(`Wrote ${archivePath}`);
}

runCommand(
  new Command('storage')
    .description(
      "Launches the app's services on a storage directory, with migration and recovery, and lists, backs up or restores it.",
    )
    .argument('<DIRECTORY>', 'the storage, as `simulate --storage` writes it')
    .addArgument(new Argument('<ACTION>', 'what to do').choices(ACTIONS))
    .argument('[ARCHIVE.zip]', 'the backup to write or to restore')
    .option('--json', 'print the list as one JSON object')
    .action(runStorageCommand),
);
