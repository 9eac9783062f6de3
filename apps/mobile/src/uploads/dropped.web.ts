import { useEffect, useEffectEvent, useState } from 'react';
import { enqueue } from './enqueue';
import type { PickOptions } from './picking';
import { chosenInBrowser } from './sources.web';

export const queueDroppedFiles = (files: File[], options: PickOptions) => enqueue(chosenInBrowser(files), options);

export function useDroppedFiles(onFiles: (files: File[]) => void): boolean {
  // Entering a child fires before leaving its parent, so the drag is over the page while the count is above zero.
  const [depth, setDepth] = useState(0);
  const take = useEffectEvent((event: Event, data: DataTransfer | null) => {
    if (!data?.files.length) return;
    event.preventDefault();
    onFiles([...data.files]);
  });

  useEffect(() => {
    const stop = new AbortController();
    const onDrag = (name: 'dragenter' | 'dragover' | 'dragleave' | 'drop', react: (event: DragEvent) => void) =>
      window.addEventListener(name, (event) => event.dataTransfer?.types.includes('Files') && react(event), stop);
    onDrag('dragenter', () => setDepth((now) => now + 1));
    onDrag('dragleave', () => setDepth((now) => Math.max(now - 1, 0)));
    onDrag('dragover', (event) => event.preventDefault());
    onDrag('drop', (event) => {
      setDepth(0);
      take(event, event.dataTransfer);
    });
    window.addEventListener('paste', (event) => take(event, event.clipboardData), stop);
    return () => stop.abort();
  }, []);

  return depth > 0;
}
