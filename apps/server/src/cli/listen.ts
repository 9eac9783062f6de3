import type { FastifyInstance } from 'fastify';

const SHUTDOWN_MS = 30_000;

export async function listen(app: FastifyInstance, host: string, port: number): Promise<void> {
  await app.ready();
  await app.listen({ host, port }).catch((cause: unknown) => {
    throw new Error(`Cannot listen on ${host}:${port}. Check HOST and PORT`, { cause });
  });
}

/** On SIGINT or SIGTERM, takes no new requests, finishes those in flight, and then closes the rest. */
export function stopOnSignal(servers: FastifyInstance[], closeRest: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  async function stop() {
    // A keep-alive connection that was busy at the signal is idle once its reply is sent.
    setInterval(() => servers.forEach(({ server }) => server.closeIdleConnections()), 100);
    setTimeout(() => servers.forEach(({ server }) => server.closeAllConnections()), SHUTDOWN_MS);
    for (const server of servers) await server.close();
    await closeRest();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
}
