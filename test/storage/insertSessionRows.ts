import type { SqlDatabase } from '@/services/device/SqlDatabase';

/** Inserts rows `session-1` (the oldest) to `session-<rowCount>`, without files. Every fourth is a transmission. */
export function insertSessionRows(database: SqlDatabase, rowCount: number): Promise<void> {
  return database.run(
    `WITH RECURSIVE Counter (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM Counter WHERE n < ?)
     INSERT INTO Session (id, direction, status, startedAt, imagePath, thumbPath,
                          modeId, linesDecoded, linesTotal, width, height, sampleRate)
     SELECT 'session-' || n, iif(n % 4, 'rx', 'tx'), iif(n % 4, 'complete', 'played'), 1700000000000 + n * 3600000,
            'sessions/session-' || n || '/image-1.png', 'sessions/session-' || n || '/thumbnail-1.jpg',
            'robot36', 240, 240, 320, 240, 48000
     FROM Counter`,
    [rowCount],
  );
}
