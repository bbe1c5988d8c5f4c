import { createAudioPlayer, type AudioStatus } from 'expo-audio';

const STATUS_INTERVAL_MS = 200;

/** Starts playing `url`, and returns the function that stops it and frees the native player. */
export function startAudioStream(url: string, onStatus: (status: AudioStatus) => void): () => void {
  const player = createAudioPlayer(url, {
    updateInterval: STATUS_INTERVAL_MS,
    // Otherwise iOS deactivates the session 100 ms after a pause, even if a recording has begun.
    keepAudioSessionActive: true,
  });
  const subscription = player.addListener('playbackStatusUpdate', onStatus);

  function stopStream(): void {
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  }

  try {
    player.play();
  } catch (error) {
    // iOS throws if it cannot activate the audio session, for example during a call.
    stopStream();
    throw error;
  }
  return stopStream;
}
