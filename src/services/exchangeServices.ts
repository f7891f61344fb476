import { createBackupRestorer, type BackupRestorer } from '../core/backup/backupRestorer';
import { createBackupWriter, type BackupWriter } from '../core/backup/backupWriter';
import type { DocumentPicker, IncomingDocuments } from '../core/exchange/ports';
import { createSessionExporter, type SessionExporter } from '../core/exchange/sessionExporter';
import { createSessionImporter, type SessionImporter } from '../core/exchange/sessionImporter';
import { createPreferenceBackup } from '../storage/preferenceBackup';
import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';
import type { TimingServices } from './timingServices';

export interface ExchangePorts {
  documentPicker: DocumentPicker;
  incomingDocuments: IncomingDocuments;
}

export interface ExchangeServices extends ExchangePorts {
  sessionImporter: SessionImporter;
  sessionExporter: SessionExporter;
  backupWriter: BackupWriter;
  backupRestorer: BackupRestorer;
}

type Dependencies = Pick<
  SharedServices & TimingServices,
  | 'sessions'
  | 'tracks'
  | 'vehicleDocuments'
  | 'sessionStore'
  | 'sessionLibrary'
  | 'writeCopy'
  | 'logger'
  | 'trackExchange'
  | 'indexUpdater'
  | 'settingsRepository'
>;

export function createExchangeServices(
  { clock, database, fileStore, shareSheet, documentPicker, incomingDocuments }: BasePorts & ExchangePorts,
  services: Dependencies,
): ExchangeServices {
  const { sessions, tracks, vehicleDocuments, sessionStore, sessionLibrary, writeCopy, logger } = services;
  const { offerFileTrack } = services.trackExchange;
  const { updateIndex, verifySessions } = services.indexUpdater;
  const preferences = createPreferenceBackup(database, services.settingsRepository);
  const backupWriter = createBackupWriter({
    clock,
    fileStore,
    shareSheet,
    sessionStore,
    preferences,
    verifySessions,
    logger,
  });
  return {
    documentPicker,
    incomingDocuments,
    sessionImporter: createSessionImporter({ clock, sessions, sessionLibrary, offerFileTrack, logger }),
    sessionExporter: createSessionExporter({ clock, sessionLibrary, tracks, shareSheet, writeCopy }),
    backupWriter,
    backupRestorer: createBackupRestorer({
      clock,
      fileStore,
      sessionStore,
      sessions,
      tracks,
      vehicleDocuments,
      preferences,
      updateIndex,
      markBackedUp: backupWriter.markBackedUp,
      logger,
    }),
  };
}
