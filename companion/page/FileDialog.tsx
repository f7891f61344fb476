import prettyBytes from 'pretty-bytes';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { getErrorMessage } from '../../src/core/runtime/errors';
import type { DirectoryListing, ListingRequest } from '../replay/protocol';
import { fetchListing } from './client';
import { Icon, Warning } from './controls';

const DATE_FORMAT = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

const EMPTY_TEXTS: Record<ListingRequest['kind'], string | null> = {
  telemetry: 'No session files in this folder. Look for the .SRT file that you shared from your phone.',
  video: 'No videos in this folder.',
  directory: null,
};

interface FileDialogProps extends ListingRequest {
  title: string;
  /** Of the button that chooses a directory. */
  confirmLabel?: string;
  /** Why the last choice was refused. */
  errorMessage?: string | null;
  onChoose: (path: string) => void | Promise<void>;
  onClose: () => void;
}

interface EntryListProps {
  listing: DirectoryListing;
  emptyText: string | null;
  onOpenDirectory: (path: string) => void;
  onChooseFile: (path: string) => void;
}

function EntryList({ listing, emptyText, onOpenDirectory, onChooseFile }: EntryListProps): ReactNode {
  return (
    <div className="browser">
      <nav aria-label="Places">
        {listing.shortcuts.map(({ name, path }) => (
          <button key={path} className="entry" onClick={() => onOpenDirectory(path)}>
            {name}
          </button>
        ))}
      </nav>
      <div key={listing.directoryPath}>
        {listing.directories.map(({ name, path }) => (
          <button key={path} className="entry" onClick={() => onOpenDirectory(path)}>
            <Icon name="directory" />
            <span className="fill">{name}</span>
          </button>
        ))}
        {listing.files.map(({ name, path, byteCount, modifiedEpochMs }) => (
          <button key={path} className="entry" onClick={() => onChooseFile(path)}>
            <Icon name="file" />
            <span className="fill">{name}</span>
            <span className="secondary">
              {prettyBytes(byteCount)} · {DATE_FORMAT.format(modifiedEpochMs)}
            </span>
          </button>
        ))}
        {listing.files.length === 0 && <p className="secondary">{emptyText}</p>}
      </div>
    </div>
  );
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** Browses this computer's directories through the server, so that a chosen file is used where it is. */
export function FileDialog({
  title,
  confirmLabel = 'Save here',
  kind,
  directoryPath,
  errorMessage = null,
  onChoose,
  onClose,
}: FileDialogProps): ReactNode {
  const [listing, setListing] = useState<DirectoryListing | null>(null);
  const [typedPath, setTypedPath] = useState('');
  const [listingError, setListingError] = useState<string | null>(null);
  const [isOpening, setIsOpening] = useState(false);
  const loadListing = useCallback(
    (path: string): Promise<DirectoryListing | void> =>
      fetchListing({ kind, directoryPath: path }).then(
        (newListing) => {
          setListing(newListing);
          setTypedPath(newListing.directoryPath);
          setListingError(null);
          return newListing;
        },
        (error: unknown) => setListingError(getErrorMessage(error)),
      ),
    [kind],
  );
  const openDirectory = (path: string): void => void loadListing(path);
  useEffect(() => void loadListing(directoryPath), [directoryPath, loadListing]);

  function choosePath(path: string): void {
    if (isOpening) return;
    setListingError(null);
    setIsOpening(true);
    void Promise.resolve(onChoose(path)).finally(() => setIsOpening(false));
  }

  async function submitTypedPath(isSaving: boolean): Promise<void> {
    const typed = await loadListing(typedPath);
    if (typed && isSaving) choosePath(typed.directoryPath);
    else if (typed?.filePath && kind !== 'directory') choosePath(typed.filePath);
  }

  return (
    <dialog ref={showModal} aria-label={title} onClose={onClose}>
      <h2>{title}</h2>
      <form className="row" action={() => submitTypedPath(false)}>
        <button
          type="button"
          className="quiet"
          disabled={!listing?.parentPath}
          onClick={() => openDirectory(listing?.parentPath ?? '.')}
        >
          Up
        </button>
        <input
          className="fill"
          aria-label="Folder"
          value={typedPath}
          onChange={(event) => setTypedPath(event.target.value)}
        />
        <button className="quiet">Go</button>
      </form>
      {listing !== null && (
        <EntryList
          listing={listing}
          emptyText={EMPTY_TEXTS[kind]}
          onOpenDirectory={openDirectory}
          onChooseFile={choosePath}
        />
      )}
      <div className="row">
        <div className="fill">
          {isOpening ? <p role="status">Opening…</p> : <Warning text={listingError ?? errorMessage} />}
        </div>
        <button onClick={onClose}>Cancel</button>
        {kind === 'directory' && (
          <button className="primary" onClick={() => void submitTypedPath(true)}>
            {confirmLabel}
          </button>
        )}
      </div>
    </dialog>
  );
}

export function DirectoryChoice({
  label,
  confirmLabel,
  directoryPath,
  onChange,
}: {
  label: string;
  confirmLabel?: string;
  directoryPath: string;
  onChange: (path: string) => void;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  function chooseDirectory(path: string): void {
    onChange(path);
    setIsOpen(false);
  }
  return (
    <>
      <p className="secondary">
        {label} {directoryPath === '.' ? 'the folder where you started the companion' : directoryPath}{' '}
        <button className="link" onClick={() => setIsOpen(true)}>
          Change folder
        </button>
      </p>
      {isOpen && (
        <FileDialog
          title="Choose folder"
          confirmLabel={confirmLabel}
          kind="directory"
          directoryPath={directoryPath}
          onChoose={chooseDirectory}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
