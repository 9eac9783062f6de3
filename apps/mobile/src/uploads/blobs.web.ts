const blobs = new Map<string, Blob>();

/** Gives a Blob an address, so that the code shared with phones can pass it around as it does a file. */
export function addressOf(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobs.set(uri, blob);
  return uri;
}

export function blobAt(uri: string): Blob {
  const blob = blobs.get(uri);
  if (!blob) throw new Error('This file is no longer open');
  return blob;
}

/** A picture that has just been given this address may not have read it yet. */
const GRACE_MS = 10_000;

export function release(uri: string): void {
  setTimeout(() => {
    blobs.delete(uri);
    URL.revokeObjectURL(uri);
  }, GRACE_MS);
}
