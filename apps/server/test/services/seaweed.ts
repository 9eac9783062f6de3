import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { freePort } from '../infrastructure.ts';

const PREFIX = resolve('.cache/seaweedfs');
const WEED = process.env.WEED_PATH ?? join(PREFIX, 'bin/weed');

function install() {
  try {
    execFileSync('micromamba', [
      'create',
      '-y',
      '-q',
      '-p',
      PREFIX,
      '--override-channels',
      '-c',
      'conda-forge',
      'seaweedfs',
    ]);
  } catch (cause) {
    throw new Error("These tests need SeaweedFS. Install micromamba, which fetches conda-forge's, or set WEED_PATH", {
      cause,
    });
  }
}

async function untilAccepted(request: () => Promise<Response>) {
  for (let tries = 0; tries < 120; tries++) {
    if (
      await request().then(
        ({ ok }) => ok,
        () => false,
      )
    )
      return;
    await setTimeout(500);
  }
  throw new Error('SeaweedFS did not start');
}

/** A private S3 store on loopback, with one bucket. */
export async function startSeaweed() {
  if (!existsSync(WEED)) install();
  const folder = mkdtempSync(join(tmpdir(), 'cms-seaweed-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identities = [
    { name: 'cms', credentials: [{ accessKey, secretKey }], actions: ['Admin', 'Read', 'Write', 'List'] },
  ];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));

  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3'])
    for (const kind of ['port', 'port.grpc']) ports[`${part}.${kind}`] = await freePort();
  const flags = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 512,
    'volume.max': 32,
    'volume.preStopSeconds': 0,
    's3.port.iceberg': 0,
    's3.config': join(folder, 's3.json'),
  };
  const args = ['server', '-filer', '-s3', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)];
  const weed = spawn(WEED, args, { cwd: folder, stdio: 'ignore' });
  const exited = once(weed, 'exit');
  async function stop() {
    weed.kill('SIGKILL');
    await exited;
    rmSync(folder, { recursive: true });
  }

  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const client = new AwsClient({ accessKeyId: accessKey, secretAccessKey: secretKey, service: 's3', retries: 0 });
  try {
    await untilAccepted(() => client.fetch(`${endpoint}/media`, { method: 'PUT' }));
    // The first writes wait many seconds for volumes to be made.
    for (const name of 'abc')
      await untilAccepted(() =>
        client.fetch(`${endpoint}/media/${name}`, { method: 'PUT', body: new Uint8Array(1 << 20) }),
      );
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    settings: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: 'media',
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
    stop,
  };
}
