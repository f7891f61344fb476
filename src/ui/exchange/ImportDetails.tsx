import { useCallback, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { resolveLocalStart } from '../../core/exchange/sessionImporter';
import { describeMissingPart, type MissingPart } from '../../core/formats/missingParts';
import { parseDateTime } from '../../core/formats/timeParsers';
import type { Session } from '../../core/recording/session';
import { formatSessionDate } from '../../core/season/sessionDays';
import { ActionRow } from '../components/ActionRow';
import { AppText } from '../components/AppText';
import { NameDialog } from '../components/NameDialog';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { useServices } from '../servicesContext';
import { OwnerDialog } from './OwnerDialog';

const dateTextSchema = z
  .string()
  .refine((text) => (parseDateTime(text)?.epochMs ?? 0) > 0, 'Write it like 2026-06-19 15:40.');

const DAMAGE_TEXTS = {
  incomplete: 'Part of this recording is damaged. You see and share everything that can still be read.',
  unreadable: 'Nothing of this recording can be read. The phone may have lost power before it was saved.',
} as const;

function DamageNotice({ session: { damage } }: { session: Session }): ReactNode {
  return damage && <AppText color="warning">{DAMAGE_TEXTS[damage]} Restoring a backup of it repairs it.</AppText>;
}

function useMissingParts(sessionId: string): MissingPart[] {
  return useSessionQuery(
    useCallback(({ sessionStore }) => sessionStore.readDocument(sessionId)?.missingParts ?? [], [sessionId]),
  );
}

/** What an imported file lacks, or else what the stored measurements have lost. */
export function MissingPartsNotice({ session }: { session: Session }): ReactNode {
  const missingParts = useMissingParts(session.id).filter(({ kind }) => kind !== 'values');
  if (missingParts.length === 0 || session.damage === 'unreadable') return <DamageNotice session={session} />;
  return <AppText color="warning">{missingParts.map(describeMissingPart).join(' ')}</AppText>;
}

/** The rider, and the date of an imported session. */
export function OwnerRows({ session }: { session: Session }): ReactNode {
  const { clock, sessionLibrary, vehicles } = useServices();
  const vehicleName = useStore(
    vehicles.store,
    (state) => state.vehicles.find(({ id }) => id === session.vehicleId)?.name,
  );
  const missingParts = useMissingParts(session.id);
  const [openDialog, setOpenDialog] = useState<'owner' | 'date' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  function saveDate(text: string): Promise<unknown> {
    const { startEpochMs, utcOffsetMin } = resolveLocalStart(parseDateTime(text)?.epochMs ?? NaN, clock);
    const startedAt = new Date(startEpochMs).toISOString();
    return sessionLibrary.editSession(session.id, {
      startedAt,
      utcOffsetMin,
      missingParts: missingParts.filter(({ kind }) => kind !== 'date'),
    });
  }

  return (
    <>
      <ActionRow
        icon="person"
        label="Change rider"
        caption={session.riderName ?? (vehicleName === undefined ? 'Me' : `Me · ${vehicleName}`)}
        onPress={() => setOpenDialog('owner')}
      />
      {session.origin === 'imported' && (
        <ActionRow
          icon="event"
          label="Set date"
          caption={formatSessionDate(session)}
          onPress={() => setOpenDialog('date')}
        />
      )}
      {openDialog === 'owner' && (
        <OwnerDialog
          initialOwner={session}
          onSave={(owner) => sessionLibrary.editSession(session.id, owner)}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'date' && (
        <NameDialog
          title="When was this ride?"
          label="Date and time"
          initialName={formatSessionDate(session, 'yyyy-MM-dd HH:mm')}
          nameSchema={dateTextSchema}
          onSave={saveDate}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
