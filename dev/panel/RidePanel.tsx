import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { parseRideCsv } from '../../src/core/formats/rideCsvReader';
import { getErrorMessage } from '../../src/core/runtime/errors';
import { formatDuration } from '../../src/core/telemetry/formatting';
import type { DevHost } from '../browser/devHost';
import { generateRide, type RideOptions } from '../ride/generateRide';
import { TRACKS } from '../season/loadSeason';
import { NATIVE_GPS_DELIVERY } from '../simulator/fakeLocation';
import { FileInput, PanelSection, Select } from './controls';

const SPEED_OPTIONS = Object.fromEntries([1, 2, 5, 10, 30, 100].map((speed) => [speed, `${speed}×`]));

const RIDE_LABELS = {
  practice: 'Track day',
  secondTrack: 'Track day at another track',
  race: 'Race',
  runs: 'Hill climb',
};
const RIDE_OPTIONS: Record<string, RideOptions> = {
  secondTrack: TRACKS['Kestrel Park'],
  race: { format: 'race', lapCount: 4 },
  runs: { format: 'runs', lapCount: 4, origin: { latitudeDeg: 45.4, longitudeDeg: 3.1 } },
};

function readFileText(file: File): Promise<string> {
  return file.name.endsWith('.gz')
    ? new Response(file.stream().pipeThrough(new DecompressionStream('gzip'))).text()
    : file.text();
}

export function RidePanel({ host }: { host: DevHost }): ReactNode {
  const { player, location } = host.simulator;
  const { isRiding, ride } = useStore(player.store);
  const speed = useStore(host.playbackSpeed);
  const [fileName, setFileName] = useState('');
  const [rideFormat, setRideFormat] = useState<keyof typeof RIDE_LABELS>('practice');
  const [errorText, setErrorText] = useState('');

  function reportOutcome(actionName: string, action: Promise<void>): void {
    action.then(
      () => setErrorText(''),
      (error: unknown) => setErrorText(`${actionName}: ${getErrorMessage(error)}`),
    );
  }

  async function loadRideFile(file: File): Promise<void> {
    player.loadRide(parseRideCsv(await readFileText(file)));
    location.store.setState(NATIVE_GPS_DELIVERY);
    setFileName(file.name);
  }

  function loadBuiltInRide(format: keyof typeof RIDE_LABELS): void {
    player.loadRide((format === 'practice' ? host.builtInRide : generateRide(RIDE_OPTIONS[format])).ride);
    setRideFormat(format);
    setFileName(RIDE_LABELS[format]);
  }

  return (
    <PanelSection title="Bike">
      <button className="primary" onClick={() => reportOutcome('Demo', host.runDemo())}>
        Demo
      </button>
      <button disabled={isRiding} onClick={player.startRide}>
        Ride
      </button>
      <button disabled={!isRiding} onClick={player.parkBike}>
        Park
      </button>
      <p role="status">
        {ride === host.builtInRide.ride ? 'Built-in ride' : fileName}, {formatDuration(ride.t_ms[ride.t_ms.length - 1])}
        : {isRiding ? 'riding' : 'parked'}
      </p>
      <Select label="Event" options={RIDE_LABELS} value={rideFormat} onChange={loadBuiltInRide} />
      <Select
        label="Playback speed"
        options={SPEED_OPTIONS}
        value={String(speed)}
        onChange={(text) => host.playbackSpeed.setState(Number(text))}
      />
      <FileInput
        label="Load ride CSV"
        accept=".csv,.gz"
        onChoose={(file) => reportOutcome(file.name, loadRideFile(file))}
      />
      {errorText !== '' && <p role="alert">{errorText}</p>}
    </PanelSection>
  );
}
