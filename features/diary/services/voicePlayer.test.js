import { getMediaUri } from '../../../services/attachments/mediaFiles';
import { createTestDeps } from '../../../tests/support/testDeps';
import { createVoicePlayer } from './voicePlayer';

let deps;
let playbacks;

async function createTestPlayer(path, content = 'audio') {
  await deps.files.writeBytes(getMediaUri(deps, path), Buffer.from(content));
  const listeners = { onChange: jest.fn(), onError: jest.fn() };
  return { ...createVoicePlayer(deps, { path, durationSec: 47 }, listeners), ...listeners };
}

beforeEach(async () => {
  playbacks = [];
  async function startPlayback(uri, options) {
    playbacks.push({ ...options, stop: jest.fn() });
    return playbacks.at(-1);
  }
  deps = { ...(await createTestDeps()), audio: { startPlayback } };
});

it('pauses one note when another plays, and resumes it at its position', async () => {
  const first = await createTestPlayer('first.m4a');
  await first.play();
  playbacks[0].onProgress(18);
  await (await createTestPlayer('second.m4a')).play();
  playbacks[0].onProgress(0);
  expect(first.onChange).toHaveBeenLastCalledWith({ isPlaying: false, positionSec: 18 });
  await first.play();
  expect(playbacks.map(({ startSec, stop }) => [startSec, stop.mock.calls.length])).toEqual([
    [0, 1],
    [0, 1],
    [18, 0],
  ]);
});

it('stops a playback that was paused while it loaded', async () => {
  const player = await createTestPlayer('note.m4a');
  await Promise.all([player.play(), player.pause()]);
  expect(playbacks[0].stop).toHaveBeenCalledTimes(1);
});

it('reports a file without content', async () => {
  const player = await createTestPlayer('note.m4a', '');
  await player.play();
  expect(player.onError.mock.calls).toMatchObject([[{ userMessage: 'This voice note could not be played.' }]]);
  expect(player.onChange).toHaveBeenLastCalledWith({ isPlaying: false, positionSec: 0 });
});
