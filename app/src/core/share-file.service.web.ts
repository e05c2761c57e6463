const DOWNLOAD_START_MS = 60_000;

/** Downloads the file. */
export async function shareFile(name: string, type: string, bytes: Uint8Array) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
