export type LinkResult = 'opened' | 'notInstalled';

export interface Links {
  /** Opens the dialler. The number may be written as the user typed it. */
  call(phone: string): Promise<LinkResult>;
  open(url: string): Promise<LinkResult>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
