import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, type CSSProperties } from 'react';
import type { PageMessage } from '@/editor/protocol';
import type { PageFrameProps } from './PageFrame';

const fill: CSSProperties = { display: 'block', width: '100%', height: '100%', border: 0, outline: 'none' };

export function PageFrame({ html, label, onMessage, ref }: PageFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      // A sandboxed page has no origin to address it by.
      send: (message) => frame.current?.contentWindow?.postMessage(message, '*'),
      focus: () => frame.current?.focus({ preventScroll: true }),
    }),
    [],
  );

  const receive = useEffectEvent(({ source, data }: MessageEvent<PageMessage>) => {
    if (source !== null && source === frame.current?.contentWindow) onMessage(data);
  });
  useLayoutEffect(() => {
    const listener = (event: MessageEvent<PageMessage>) => receive(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return <iframe ref={frame} title={label} srcDoc={html} sandbox="allow-scripts" style={fill} />;
}
