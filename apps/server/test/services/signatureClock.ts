import { vi } from 'vitest';

// Tests move the server's clock but cannot move the store's, which refuses a signature that is 15 minutes off.
vi.mock('aws4fetch', async (original) => {
  const library = await original<typeof import('aws4fetch')>();
  class AwsV4Signer extends library.AwsV4Signer {
    constructor(options) {
      super({ ...options, datetime: new Date(vi.getRealSystemTime()).toISOString().replace(/[:-]|\.\d+/g, '') });
    }
  }
  return { ...library, AwsV4Signer };
});
