import type { Session } from '@/services/storage/session';
import type { StorageDevices } from '@/services/storage/StorageDevices';

/** Returns every row, oldest first, including those that History hides. */
export async function querySessions({ openDatabase }: StorageDevices): Promise<Session[]> {
  return (await openDatabase()).query<Session>('SELECT * FROM Session ORDER BY startedAt');
}
