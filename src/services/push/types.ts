type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface Push {
  permission(): Promise<PushPermission>;
  askPermission(): Promise<void>;
  token(): Promise<string>;
  /** Stops pushes from this side, for a sign-out that the server may not have heard of. */
  leave(): Promise<void>;
  /** The account whose alert was tapped to launch the app, if any. It answers once. */
  takeLaunchAccountId(): string | undefined;
  onAlertTapped(open: (accountId: string) => void): () => void;
}
