import {useEffect, useImperativeHandle, useMemo, useRef} from 'react';
import {localAddress} from './sampleHost.js';

const BRIDGE = `<script>
  window.ReactNativeWebView = {postMessage: text => parent.postMessage(text, '*')};
</script>`;
const FILL = {position: 'absolute', width: '100%', height: '100%', border: 0};

/** Stands in for the web view: runs the app's own player page on a sample clip. It loads no provider's page. */
export function PreviewFrame({
  ref,
  source,
  label,
  onLoad,
  onMessage,
  onFailure,
}) {
  const frame = useRef(null);
  const page = useMemo(
    () =>
      source.html
        ?.replace('<script>', `${BRIDGE}<script>`)
        .replace(/(?<=src=")[^"]*/, localAddress),
    [source],
  );
  useImperativeHandle(
    ref,
    () => ({
      run: script => frame.current.contentWindow.eval(script),
    }),
    [],
  );
  useEffect(() => {
    const relay = event =>
      event.source === frame.current?.contentWindow && onMessage(event.data);
    window.addEventListener('message', relay);
    return () => window.removeEventListener('message', relay);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title={label}
      srcDoc={page ?? ''}
      allow="autoplay; fullscreen"
      onLoad={() => (page ? onLoad() : onFailure())}
      style={FILL}
    />
  );
}
