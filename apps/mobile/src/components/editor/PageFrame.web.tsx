import { useLayoutEffect, useRef, type CSSProperties } from 'react';
import type { PageMessage } from '@/editor/protocol';
import type { PageFrameProps } from './PageFrame';

const fill: CSSProperties = { display: 'block', width: '100%', height: '100%', border: 0, outline: 'none' };

export function PageFrame({ html, label, session }: PageFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  useLayoutEffect(() => {
    const detach = session.attach({
      // A sandboxed page has no origin to address it by.
      send: (message) => frame.current?.contentWindow?.postMessage(message, '*'),
      focus: () => frame.current?.focus({ preventScroll: true }),
    });
    const receive = ({ source, data }: MessageEvent<PageMessage>) => {
      if (source !== null && source === frame.current?.contentWindow) session.receive(data);
    };
    window.addEventListener('message', receive);
    return () => {
      window.removeEventListener('message', receive);
      detach();
    };
  }, [session]);

  return <iframe ref={frame} title={label} srcDoc={html} sandbox="allow-scripts" style={fill} />;
}
