import { setAudioModeAsync } from 'expo-audio';

/** iOS replaces the whole mode on each call, so every field is passed each time. */
export function configureAudioSession(purpose: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: purpose === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
