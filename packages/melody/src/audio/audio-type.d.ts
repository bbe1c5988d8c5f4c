declare module 'audio-type' {
  /** Returns the format's short name, such as `wav`, from the file's magic bytes. */
  export default function detectAudioType(bytes: Uint8Array): string | undefined;
}
