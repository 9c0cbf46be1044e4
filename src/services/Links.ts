export interface Links {
  /** Rejects when no installed app can open `url`. */
  openUrl(url: string): Promise<void>;
}
