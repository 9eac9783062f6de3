/** Serves the panel from a running `expo start --no-dev`, which rebuilds far sooner than an export. */
export const metroPanel = (metroUrl: string) => (app) => {
  for (const url of [
    '/app',
    '/app/*',
    '/apps/*',
    '/assets',
    '/assets/*',
    '/node_modules/*',
    '/packages/*',
    '/_expo/*',
    '/favicon.ico',
  ]) {
    app.get(url, { config: { access: 'public' }, schema: { hide: true } }, async (request, reply) => {
      const response = await fetch(
        metroUrl + request.url.replace(/^\/app\/(?=assets|node_modules|apps|packages)/, '/'),
        { headers: { accept: request.headers.accept } },
      );
      reply.removeHeader('content-security-policy');
      reply.status(response.status).type(response.headers.get('content-type') ?? 'text/plain');
      return Buffer.from(await response.arrayBuffer());
    });
  }
};
