import { createBridgeMock } from '../../../../test/builders/homeKit';
import { installFakeTimers } from '../../../../test/time';
import { createHomeKitCameras } from '../createHomeKitCameras';

async function openStream() {
  installFakeTimers();
  const bridge = createBridgeMock();
  const cameras = createHomeKitCameras(bridge);
  const statuses = [];
  const closeStream = cameras.openStream('camera', ({ status }) => statuses.push(status));
  const reportStreaming = (isStreaming) => {
    bridge.emit('onStreamStateChange', { profileId: 'camera', isStreaming });
    return jest.advanceTimersByTimeAsync(0);
  };
  await jest.advanceTimersByTimeAsync(0);
  return { bridge, cameras, statuses, closeStream, reportStreaming };
}

test('a stream starts in listen-only mode, and fails if the camera ends it', async () => {
  const { bridge, statuses, reportStreaming } = await openStream();

  await reportStreaming(true);
  await reportStreaming(false);

  expect(bridge.setStreamAudioMode.mock.calls).toEqual([['camera', false]]);
  expect(statuses).toEqual(['live', 'failed']);
});

test('a camera that never answers is tried twice', async () => {
  const { bridge, statuses } = await openStream();

  await jest.runAllTimersAsync();

  expect(bridge.startStream).toHaveBeenCalledTimes(2);
  expect(statuses).toEqual(['failed']);
});

test('a stream that starts after it was closed is stopped again', async () => {
  const { bridge, statuses, closeStream, reportStreaming } = await openStream();

  closeStream();
  await reportStreaming(true);

  expect(bridge.stopStream).toHaveBeenCalledTimes(2);
  expect(statuses).toEqual([]);
});

test('a new stream waits until the previous one has stopped', async () => {
  const { bridge, cameras, closeStream, reportStreaming } = await openStream();
  await reportStreaming(true);
  closeStream();

  cameras.openStream('camera', () => {});
  await jest.advanceTimersByTimeAsync(1000);
  expect(bridge.startStream).toHaveBeenCalledTimes(1);

  await reportStreaming(false);
  expect(bridge.startStream).toHaveBeenCalledTimes(2);
});

test('the stream is stopped if the microphone cannot be turned off', async () => {
  const { bridge, cameras, reportStreaming } = await openStream();
  await reportStreaming(true);
  bridge.setStreamAudioMode.mockRejectedValue(new Error('Audio mode rejected'));

  await expect(cameras.setTalking('camera', false)).rejects.toThrow('Audio mode rejected');

  expect(bridge.stopStream).toHaveBeenCalledTimes(1);
});
