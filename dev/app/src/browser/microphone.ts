/** Echo cancellation, noise suppression and gain control all fade a held note. */
export function disableVoiceProcessing(): void {
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = () =>
    getUserMedia({
      audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
    });
}

/** Makes each new microphone stream play the audio file at `audioUrl` from its start. */
export function replaceMicrophone(audioUrl: string): void {
  let context: AudioContext | undefined;
  navigator.mediaDevices.getUserMedia = async () => {
    const response = await fetch(audioUrl);
    if (!response.ok) throw new Error(`GET ${audioUrl} returned HTTP ${response.status}.`);
    context ??= new AudioContext();
    const source = context.createBufferSource();
    source.buffer = await context.decodeAudioData(await response.arrayBuffer());
    const destination = context.createMediaStreamDestination();
    source.connect(destination);
    source.start();
    return destination.stream;
  };
}
