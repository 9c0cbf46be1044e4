import type { ApiClient } from '../api/client';
import type { LocalDatabase } from '../db/LocalDatabase';
import type { Services } from '../services/Services';
import type { MediaLibrary } from './MediaLibrary';

/** What the steps of a sync need. */
export interface SyncContext extends Pick<Services, 'clock' | 'locale'> {
  api: ApiClient;
  database: LocalDatabase;
  media: MediaLibrary;
}
