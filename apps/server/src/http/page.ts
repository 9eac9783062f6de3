import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import Mustache from 'mustache';

const STYLE = `
@font-face{font-family:Inter;src:url(/auth/fonts/400.woff2);font-display:swap}
@font-face{font-family:Inter;src:url(/auth/fonts/600.woff2);font-weight:600;font-display:swap}
:root{color-scheme:light dark;--page:#f4f6fb;--card:#344a820f;--text:#171d2e;--soft:#4d5a78;--outline:#737f9c;--accent:#2453cc;--on-accent:#fff;--danger:#b3261e;--glow:#5b8aff33}
@media(prefers-color-scheme:dark){:root{--page:#080a0f;--card:#7c92c40d;--text:#e2e8f4;--soft:#8a98b8;--outline:#5b6a8b;--accent:#5b8aff;--on-accent:#080a0f;--danger:#ff8a8a}}
*{box-sizing:border-box}
body{margin:0;min-height:100dvh;display:grid;place-items:center;padding:24px;font:.875rem/1.43 Inter,system-ui,sans-serif;color:var(--text);background:linear-gradient(150deg,var(--glow),transparent 45%) no-repeat var(--page)}
main{width:100%;max-width:360px;overflow-wrap:anywhere}
h1{margin:0 0 8px;font-size:2.125rem;line-height:1.2;font-weight:600;letter-spacing:-.02em}
p{margin:0 0 24px;color:var(--soft)}
a{color:var(--accent)}
label{display:block;margin-bottom:8px;font-size:.75rem;font-weight:600;letter-spacing:1px;text-transform:uppercase;color:var(--soft)}
input{width:100%;min-height:48px;margin-bottom:16px;padding:12px 16px;font:inherit;font-size:1rem;color:inherit;background:var(--card);border:1px solid var(--outline);border-radius:10px}
:focus-visible{outline:2px solid var(--accent);outline-offset:1px}
button,.button{display:grid;place-items:center;width:100%;min-height:52px;margin:8px 0 24px;font:inherit;font-size:.9375rem;font-weight:600;text-decoration:none;color:var(--on-accent);background:var(--accent);border:0;border-radius:10px;cursor:pointer}
button:active,.button:active{opacity:.88}
[role=alert]{padding:12px 16px;color:var(--danger);background:var(--card);border:1px solid;border-radius:10px}`;

const LAYOUT = `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex"><link rel="icon" href="/app/favicon.ico"><title>{{title}}</title><style>${STYLE}</style></head>
<body><main><h1>{{title}}</h1>{{#lead}}<p>{{lead}}</p>{{/lead}}{{#error}}<p role="alert">{{error}}</p>{{/error}}{{>content}}</main></body></html>`;

const STYLE_HASH = createHash('sha256').update(STYLE).digest('base64');

export interface PageView {
  title: string;
  lead?: string;
  error?: string;
  [name: string]: unknown;
}

/** Sends one of the server's own pages: a Mustache template in the app's look, with no script. */
export function sendPage(reply: FastifyReply, view: PageView, content = '', redirectsTo: string[] = []): FastifyReply {
  const policy = [
    "default-src 'none'",
    `style-src 'sha256-${STYLE_HASH}'`,
    "font-src 'self'",
    "img-src 'self'",
    // Browsers hold the redirect that answers a form to this list too.
    ["form-action 'self'", ...redirectsTo].join(' '),
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ];
  return reply
    .header('content-security-policy', policy.join('; '))
    .type('text/html; charset=utf-8')
    .send(Mustache.render(LAYOUT, view, { content }));
}
