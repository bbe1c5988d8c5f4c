export interface PushMessage {
  title: string;
  body: string;
}

export interface PushService {
  /** Registers the device. It asks for permission only if `canPrompt`, and may be called again. */
  register(options: { canPrompt: boolean }): Promise<void>;
  /** Called with each new post by another member, already translated. */
  onMessage(message: PushMessage): Promise<void>;
}
