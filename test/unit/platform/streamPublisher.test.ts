import assert from 'node:assert';
import { EventEmitter } from 'node:events';
import { expect, test } from 'vitest';

import { createStreamPublisher } from '../../../src/platform/broadcast/streamPublisher';

const DESTINATION = { ingestUrl: 'rtmps://ingest.example/live', streamKey: 'key?a=1&b=2' };
const FAILURE = { kind: 'failed', failure: 'dropped', detail: 'Broken pipe' };

function createFixture() {
  const emitter = new EventEmitter();
  const connections = [];
  const publisher = createStreamPublisher(
    {
      addListener(eventName, listener) {
        emitter.on(eventName, listener);
        return { remove: () => emitter.off(eventName, listener) };
      },
      openConnection(attemptId, ingestUrl, streamKey) {
        const sendEvent = (event) => emitter.emit('onConnectionEvent', { attemptId, ...event });
        connections.push({ ingestUrl, streamKey, sendEvent, isOpen: true });
      },
      reportUsbDevices: () => emitter.emit('onUsbDevicesChange', { hasCamera: false, hasMicrophone: false }),
      closeConnection: () => (connections.at(-1).isOpen = false),
      openFile: async (filePath) => assert(!filePath.includes('bad'), 'No encoder'),
      closeFile: async () => undefined,
    },
    { resolveAbsolutePath: (filePath) => `/data/${filePath}`, getSystemMonotonicMs: () => 5000 },
  );
  function startAttempt() {
    const events = [];
    const closeAttempt = publisher.publish(DESTINATION, (event) => events.push(event));
    return { events, closeAttempt, connection: connections.at(-1) };
  }
  return { publisher, emitter, startAttempt };
}

test('neither a late event nor a repeated close of one attempt affects the next', () => {
  const { startAttempt } = createFixture();
  const first = startAttempt();
  first.closeAttempt();
  const second = startAttempt();
  first.connection.sendEvent(FAILURE);
  first.closeAttempt();
  second.connection.sendEvent({ kind: 'published' });

  expect(first).toMatchObject({ events: [], connection: { isOpen: false } });
  expect(second).toMatchObject({ events: [{ kind: 'published' }], connection: { ...DESTINATION, isOpen: true } });
});

test("the first failure is an attempt's last event", () => {
  const { events, connection } = createFixture().startAttempt();
  connection.sendEvent(FAILURE);
  connection.sendEvent({ ...FAILURE, detail: 'End of stream' });
  connection.sendEvent({ kind: 'statistics', bufferSeconds: 0, sentBitrateBps: 0 });
  expect(events).toEqual([FAILURE]);
});

test('USB devices are reported immediately, and then only when they change', () => {
  const { publisher, emitter } = createFixture();
  const reports = [];
  publisher.watchUsbDevices(({ hasCamera }) => reports.push(hasCamera));
  for (const hasCamera of [false, true, true]) emitter.emit('onUsbDevicesChange', { hasCamera, hasMicrophone: false });
  expect(reports).toEqual([false, true]);
});

test("a file receives only its own events, with its first frame's age, until it is closed", async () => {
  const { publisher, emitter } = createFixture();
  const events = [];
  const closeFile = publisher.recordFile('a.mp4', (event) => events.push(event));
  emitter.emit('onFileEvent', { filePath: '/data/b.mp4', kind: 'started', firstFrameMs: 0 });
  emitter.emit('onFileEvent', { filePath: '/data/a.mp4', kind: 'started', firstFrameMs: 4880 });
  await closeFile();
  emitter.emit('onFileEvent', { filePath: '/data/a.mp4', kind: 'failed', detail: '' });
  expect(events).toEqual([{ kind: 'started', firstFrameAgeMs: 120 }]);
  const failure = await new Promise((resolve) => publisher.recordFile('bad.mp4', resolve));
  expect(failure).toEqual({ kind: 'failed', detail: 'No encoder' });
});
