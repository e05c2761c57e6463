/** How one kind of database is copied to a file, and put back. */
export interface BackupFormat {
  /** Writes one moment of a database that may be in use into `file`, which exists and is empty. */
  write(database: string, file: string): Promise<void>;
  /** Checks the backup before it changes anything. Answers with where it kept what it replaced. */
  restore(database: string, file: string): Promise<string | undefined>;
}
