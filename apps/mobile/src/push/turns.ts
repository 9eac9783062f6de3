import { AppState } from 'react-native';

/** Starts `listen`, and afresh at each return to the front: a suspended app's connection dies without a word. */
export function listenInTurn(_name: string, listen: (signal: AbortSignal) => Promise<void>): () => void {
  let turn: AbortController | undefined;
  function restart() {
    turn?.abort();
    turn = new AbortController();
    void listen(turn.signal);
  }
  const appState = AppState.addEventListener('change', (state) => state === 'active' && restart());
  restart();
  return () => {
    appState.remove();
    turn?.abort();
  };
}
