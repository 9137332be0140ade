type LinkResult = 'opened' | 'notInstalled';

export interface Links {
  open(url: string): Promise<LinkResult>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
