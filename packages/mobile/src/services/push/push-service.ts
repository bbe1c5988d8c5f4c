export interface PushMessage {
  title: string;
  body: string;
}

export interface PushService {
  /** Requests permission and registers the device. */
  register(): Promise<void>;
  /** Called with each new post by another member, already translated. */
  onMessage(message: PushMessage): Promise<void>;
}
