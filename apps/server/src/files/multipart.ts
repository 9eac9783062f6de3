import { limits } from '@cms/contract/limits';
import type { FastifyRequest } from 'fastify';
import { invalid, Refusal } from '../http/refusal.ts';
import type { Received } from './formats/prepare.ts';
import { fillStage, tooLarge, type Stage } from './staging.ts';

const ENVELOPE_BYTES = 1024 * 1024;
const SILENCE_MS = 60_000;

// The parser cuts a long file without a word, so it gets one byte more than `fillStage` accepts.
export const multipartLimits = { fileSize: limits.fileBytes + 1, fieldSize: 10_000, parts: 20 };

const onePart = () => invalid({ file: 'Send one file, as the multipart part named "file"' });

async function readParts(request: FastifyRequest, stage: Stage) {
  let upload: (Received & { name: string }) | undefined;
  for await (const part of request.parts()) {
    if (part.type !== 'file') continue;
    if (upload || part.fieldname !== 'file') throw onePart();
    // Browsers escape quotation marks, and nothing else.
    const name = (part.filename || '').replaceAll('%22', '"');
    upload = { ...(await fillStage(stage, part.file.iterator({ destroyOnReturn: false }))), name };
  }
  if (!upload) throw onePart();
  return upload;
}

/** Streams the request's file to the stage. */
export async function receiveUpload(request: FastifyRequest, stage: Stage): Promise<Received & { name: string }> {
  if (!request.isMultipart()) throw onePart();
  if (Number(request.headers['content-length']) > limits.fileBytes + ENVELOPE_BYTES) throw tooLarge();
  const { raw } = request;
  raw.setTimeout(SILENCE_MS);
  try {
    return await readParts(request, stage);
  } catch (error) {
    // A caller that is still sending reads the refusal only when it has finished.
    raw.unpipe().resume();
    if (error instanceof Refusal || (error as NodeJS.ErrnoException).syscall) throw error;
    throw new Refusal(400, 'bad_request', 'The upload did not arrive whole. Send it again');
  } finally {
    raw.setTimeout(0);
  }
}
