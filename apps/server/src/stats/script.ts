import { statsLimits } from '@cms/contract/stats';

// `look` runs whenever the path or the visibility may have changed, so a page that is never shown is never counted.
// It uses fetch because sendBeacon would send cookies, and hides the origin under some referrer policies.
const SOURCE = `(() => {
  let path, since, spent;
  const url = new URL('visits', document.currentScript.src),
    push = history.pushState,
    send = (body) => fetch(url, {
      method: 'POST', body: JSON.stringify({ path, ...body }), keepalive: true, credentials: 'omit', referrerPolicy: 'no-referrer'
    }).catch(() => {}),
    pause = () => {
      const seconds = Math.min((performance.now() - since) / 1000, ${statsLimits.secondsPerView} - spent);
      if (seconds > 0) { send({ seconds, resumed: spent > 0 }); spent += seconds }
      since = NaN
    },
    look = () => {
      if (document.hidden) return pause();
      if (path != location.pathname) { pause(); path = location.pathname; spent = 0; send({ touch: navigator.maxTouchPoints > 1 }) }
      since = since || performance.now()
    };
  history.pushState = (...args) => { push.apply(history, args); look() };
  for (const name of ['visibilitychange', 'popstate']) addEventListener(name, look);
  addEventListener('pagehide', pause);
  addEventListener('pageshow', (event) => { if (event.persisted) { path = ''; look() } });
  look()
})()`;

/** What a client's site loads. No string in the source holds a space, so squeezing it is safe. */
export const counterScript = SOURCE.replace(/\s*([^\w\s])\s*/g, '$1');
