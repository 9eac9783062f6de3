/**
 * A browser gives a server six connections, so one tab listens for all: the one that was last in front, since a tab
 * in the background may be frozen. When it closes, one that waits takes over.
 */
export function listenInTurn(name: string, listen: (signal: AbortSignal) => Promise<void>): () => void {
  const watching = new AbortController();
  let turn = new AbortController();
  let listening = false;

  function request(steal: boolean) {
    turn.abort();
    listening = false;
    const { signal } = (turn = new AbortController());
    const run = async () => {
      if (signal.aborted) return;
      listening = true;
      await listen(signal);
    };
    // Browsers offer locks on secure origins only. Elsewhere, the tabs that show are the ones that listen.
    if (!navigator.locks) return void (steal && run());
    navigator.locks.request(`cms-${name}`, steal ? { steal } : { signal }, run).catch((error: unknown) => {
      if (!signal.aborted && error instanceof DOMException && error.name === 'AbortError') request(false);
    });
  }

  function follow() {
    if (document.hidden ? !navigator.locks : !listening) request(!document.hidden);
  }
  document.addEventListener('visibilitychange', follow, { signal: watching.signal });
  window.addEventListener('focus', follow, { signal: watching.signal });
  request(!document.hidden);

  return () => {
    watching.abort();
    turn.abort();
  };
}
