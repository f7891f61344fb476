import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { CLONE_ADAPTER, FAST_ADAPTER } from '../../../dev/devices/adapterModels';
import { createDeviceTestApp, PLAIN_VALUES } from '../../support/deviceTestApp';
import { parseSrt } from '../../support/testApp';

const countCommand = (commands, command) => commands.filter((other) => other === command).length;
const listWrongValues = (app) => app.publishedValues.filter(({ channel, value }) => value !== PLAIN_VALUES[channel]);

async function runScriptedAdapter(getReply, durationMs = 10_000) {
  const app = await createDeviceTestApp();
  const commands = app.connectScriptedAdapter(getReply);
  app.clock.advanceBy(durationMs);
  return { ...app, commands, getUnsupported: () => app.services.obdAdapter.engineStore.getState().unsupportedChannels };
}

describe('initialization', () => {
  test('the specified commands come first, and every channel decodes', async () => {
    const app = await runScriptedAdapter(undefined, 2000);
    expect(app.commands.slice(0, 4)).toEqual(['ATZ', 'ATE0', 'ATL0', 'ATSP0']);
    expect(app.getValues()).toMatchObject(PLAIN_VALUES);
  });

  test('nothing is written during a protocol search of 20 s', async () => {
    const search = [
      [50, 'SEARCHING...\r'],
      [20_050, '41 00 BE 3E B8 11\r\r>'],
    ];
    const app = await runScriptedAdapter((command) => ({ '0100': search })[command], 20_000);
    expect(app.commands.at(-1)).toBe('0100');
    app.clock.advanceBy(2000);
    expect(app.getValues()).toMatchObject(PLAIN_VALUES);
    expect(countCommand(app.commands, 'ATZ')).toBe(1);
  });

  test.each(['NO DATA', '7F 01 12', 'UNABLE TO CONNECT', '?'])(
    'all five channels are polled after 0100 gives %s',
    async (reply) => {
      const app = await runScriptedAdapter((command) => ({ '0100': reply })[command], 2000);
      expect(app.getValues()).toMatchObject(PLAIN_VALUES);
    },
  );

  test('an adapter that ignores the first ATZ connects', async () => {
    let commandCount = 0;
    const app = await runScriptedAdapter(() => (commandCount++ === 0 ? [] : undefined));
    expect(app.getObdStatus()).toBe('live');
  });

  test('an ECU without any of the channels is not reported as ignition off', async () => {
    const app = await runScriptedAdapter((command) => {
      if (command.startsWith('01')) return command === '0100' ? '41 00 11 00 00 00' : 'NO DATA';
    });
    expect(app.getObdStatus()).toBe('noChannels');
  });
});

describe('channel support', () => {
  test('a channel outside the bitmask, or one that never answers, is unsupported until a probe succeeds', async () => {
    const replies = { '0100': '41 00 08 18 80 00', '0111': 'NO DATA' };
    const app = await runScriptedAdapter((command) => replies[command], 50_000);
    expect(app.getUnsupported()).toEqual(['intakeC', 'throttlePct']);
    expect(countCommand(app.commands, '010F')).toBe(0);
    expect(countCommand(app.commands, '0111')).toBeLessThan(8);
    delete replies['0111'];
    app.clock.advanceBy(30_000);
    expect(app.getUnsupported()).toEqual([]);
    expect(app.getValues()).toMatchObject(PLAIN_VALUES);
  });

  test('NO DATA between values is a missed reading', async () => {
    let requestCount = 0;
    const app = await runScriptedAdapter((command) =>
      command === '010D' && requestCount++ % 2 ? 'NO DATA' : undefined,
    );
    expect(app.getUnsupported()).toEqual([]);
    expect(requestCount).toBeGreaterThan(20);
  });

  test('without rpm, the other channels are still polled', async () => {
    const app = await runScriptedAdapter((command) => ({ '010C': 'NO DATA' })[command]);
    expect(app.getValues()).toMatchObject({ ...PLAIN_VALUES, rpm: null });
    expect(countCommand(app.commands, 'ATZ')).toBe(1);
  });
});

describe('faster request forms', () => {
  const isFasterForm = (command) => /^01.{3,}$/.test(command);

  test.each([
    ['?', '?'],
    ['NO DATA', 'NO DATA'],
    ['a truncated reply', '41 0C 1A'],
    ['silence', []],
    ['a reset', 'ELM327 v2.1'],
  ])('a form that gives %s is dropped', async (_, reply) => {
    const app = await runScriptedAdapter((command) => (isFasterForm(command) ? reply : undefined), 20_000);
    expect(app.commands.filter(isFasterForm).length).toBeLessThanOrEqual(4);
    expect(app.getValues()).toMatchObject(PLAIN_VALUES);
    expect(app.services.obdAdapter.getRateHz('rpm')).toBe(10);
  });

  test('a pair answered by its first PID alone gives no value, and pairs are dropped', async () => {
    const isPair = (command) => /^010C..$/.test(command);
    const app = await runScriptedAdapter((command) => (isPair(command) ? '41 0C 11 FF' : undefined));
    expect(listWrongValues(app)).toEqual([]);
    expect(app.commands.filter(isPair)).toHaveLength(2);
    expect(app.getValues()).toMatchObject(PLAIN_VALUES);
  });

  test('a form that had worked returns after the next reset', async () => {
    const replies = {
      '010C11': '41 0C 1A F8 11 FF',
      '010C0D': '410C1AF80D40',
      '010C05': '410C1AF8057B',
      '010C0F': '410C1AF80F4B',
    };
    let faults = [];
    const app = await runScriptedAdapter((command) =>
      command in replies ? (faults.shift() ?? replies[command]) : undefined,
    );
    faults = Array(4).fill('DATA ERROR');
    app.clock.advanceBy(10_000);
    expect(app.services.obdAdapter.getRateHz('rpm')).toBe(10);
    replies['010C'] = '41 0C 1A F8';
    faults = ['LV RESET'];
    app.clock.advanceBy(10_000);
    expect(app.services.obdAdapter.getRateHz('rpm')).toBe(20);
  });

  test('a timeout that is too short for the ECU is reverted', async () => {
    let isShort = false;
    const app = await runScriptedAdapter((command) => {
      if (!command.startsWith('ATAT')) return isShort ? 'NO DATA' : undefined;
      isShort = command === 'ATAT2';
      return 'OK';
    });
    expect(app.commands.filter((command) => /^AT(AT|Z)/.test(command))).toEqual(['ATZ', 'ATAT2', 'ATAT1']);
    expect(app.getValues()).toMatchObject(PLAIN_VALUES);
  });

  test('the fast adapter reaches its limit, also after the ignition was cycled many times', async () => {
    const { services, clock, devices } = await createDeviceTestApp();
    services.obdAdapter.connectDevice(FAST_ADAPTER);
    for (let index = 0; index <= 12; index++) {
      devices.ignition.setState(index % 2 === 0);
      clock.advanceBy(12_000);
    }
    expect(services.obdAdapter.getRateHz('rpm')).toBeCloseTo(1000 / FAST_ADAPTER.responseMs);
  });

  test('on the K-line clone, every block has rpm, and the displays never lose a channel', async () => {
    const { services, clock, recordSession, readText, getObdStatus } = await createDeviceTestApp();
    services.obdAdapter.connectDevice(CLONE_ADAPTER);
    while (getObdStatus() !== 'live' && clock.getMonotonicMs() < 10_000) clock.advanceBy(10);
    const displayedValues = [];
    clock.setTimer(() => services.sampler.displayStore.subscribe(({ values }) => displayedValues.push(values)), 5000);
    const { channels } = parseSrt(readText((await recordSession(30_000)).filePath));
    expect(channels.rpm.filter((rpm) => rpm > 0)).toHaveLength(300);
    for (const channel of Object.keys(PLAIN_VALUES)) {
      expect(displayedValues.map((values) => values[channel])).not.toContain(null);
    }
  });
});

describe('recovery', () => {
  test.each([1500, 2020])('a reply that is %i ms late never becomes a value', async (delayMs) => {
    let requestCount = 0;
    const app = await runScriptedAdapter((command) =>
      command === '010C' && ++requestCount === 10 ? [[delayMs, '41 0C FF FF\r\r>']] : undefined,
    );
    expect(listWrongValues(app)).toEqual([]);
    expect(app.getValues()).toMatchObject(PLAIN_VALUES);
    expect(countCommand(app.commands, 'ATZ')).toBe(1);
  });

  test('"response pending" extends the timeout', async () => {
    const pendingReply = [
      [50, '7F 01 78\r'],
      [4000, '41 05 7B\r\r>'],
    ];
    const app = await runScriptedAdapter((command) => ({ '0105': pendingReply })[command]);
    expect(app.getValues().coolantC).toBe(83);
  });

  test.each(['NO DATA', 'CAN ERROR'])('%s until ATZ makes the values absent, and they return', async (failure) => {
    let isFailing = false;
    const app = await runScriptedAdapter((command) => {
      isFailing &&= command !== 'ATZ';
      return isFailing ? failure : undefined;
    });
    isFailing = true;
    app.clock.advanceBy(1200);
    expect(app.getValues().rpm).toBeNull();
    app.clock.advanceBy(2000);
    expect(app.getValues().rpm).toBe(1726);
  });

  test.each([FAST_ADAPTER, CLONE_ADAPTER])('$name recovers from a reset on cranking', async (model) => {
    const { services, clock, devices, getValues } = await createDeviceTestApp();
    services.obdAdapter.connectDevice(model);
    for (const delayMs of [300, 1300, 9000]) {
      clock.advanceBy(delayMs);
      devices.crankEngine();
    }
    clock.advanceBy(1200);
    expect(getValues().rpm).toBeNull();
    clock.advanceBy(6000);
    expect(getValues().rpm).toBe(1400);
  });

  test('ignition off is a separate state, and clears automatically', async () => {
    const { services, clock, devices, getObdStatus } = await createDeviceTestApp();
    services.obdAdapter.connectDevice(CLONE_ADAPTER);
    for (const [isIgnitionOn, expectedStatus] of [
      [false, 'ignitionOff'],
      [true, 'live'],
      [false, 'ignitionOff'],
      [true, 'live'],
    ]) {
      devices.ignition.setState(isIgnitionOn);
      clock.advanceBy(15_000);
      expect(getObdStatus()).toBe(expectedStatus);
    }
    expect(services.obdAdapter.engineStore.getState().unsupportedChannels).toEqual([]);
  });

  test('with the ignition off, the adapter is tried once a minute, and continuously from REC', async () => {
    const app = await runScriptedAdapter(
      (command) => (command.startsWith('01') ? 'UNABLE TO CONNECT' : undefined),
      150_000,
    );
    const countAttempts = (durationMs) => {
      app.commands.length = 0;
      app.clock.advanceBy(durationMs);
      return countCommand(app.commands, '0100');
    };
    expect(countAttempts(180_000)).toBe(3);
    app.services.recorder.startRecording();
    expect(countAttempts(10_000)).toBeGreaterThanOrEqual(4);
  });

  test('nothing is polled while no screen or recording uses the values', async () => {
    const app = await runScriptedAdapter(undefined);
    app.releaseSensors();
    app.commands.length = 0;
    app.clock.advanceBy(20_000);
    expect(app.commands).toEqual([]);
    app.services.sensorReferences.acquire();
    app.clock.advanceBy(200);
    expect(app.getValues().rpm).toBe(1726);
  });

  test('any sequence of faults gives no wrong value, and the values return', async () => {
    const faultArbitrary = fc.constantFrom(
      ...[undefined, undefined, undefined, [], [[50, '41 0']], [[1500, '41 0C FF FF\r>']]],
      ...['?', 'NO DATA', 'STOPPED', 'BUS BUSY', 'ERR94', '41 0C FF', '41 0C FF FF <DATA ERROR', '41 0B 21', ''],
    );
    await fc.assert(
      fc.asyncProperty(fc.array(faultArbitrary, { maxLength: 30, size: 'max' }), async (faults) => {
        const pendingFaults = [];
        const app = await runScriptedAdapter(() => pendingFaults.shift(), 200);
        app.simulator.player.dispose();
        app.services.sessionModeReferences.acquire();
        pendingFaults.push(...faults);
        for (let step = 0; step < 150 && pendingFaults.length > 0; step++) app.clock.advanceBy(2000);
        app.clock.advanceBy(35_000);
        expect(listWrongValues(app)).toEqual([]);
        expect(app.getValues()).toMatchObject(PLAIN_VALUES);
      }),
      { numRuns: 15 },
    );
  });
});

describe('speed', () => {
  test.each([
    ['41 0D 40', 64],
    ['41 0D FF', null],
  ])('%s replaces GPS speed with %s only after 2.5 s without a fix', async (reply, expectedKmh) => {
    const app = await runScriptedAdapter((command) => ({ '010D': reply })[command]);
    let lastFixMs;
    app.services.fixFeed.onFix(() => (lastFixMs = app.clock.getMonotonicMs()));
    app.clock.advanceBy(2000);
    app.simulator.location.store.setState({ hasFix: false });
    app.clock.advanceBy(1000);
    app.clock.advanceBy(lastFixMs + 2500 - app.clock.getMonotonicMs());
    expect(app.getValues().speedKmh).toBe(0);
    app.clock.advanceBy(100);
    expect(app.getValues().speedKmh).toBe(expectedKmh);
  });
});
