import type { KatexViewProps } from '@/lib/services/KatexView';
import { useEffect, useEffectEvent, useState } from 'react';
import Katex from 'react-native-katex';

const KATEX_DOCUMENT: string = Katex({}).props.source.html;

function injectScript(
  frameDocument: Document,
  script: string,
  postMessage: (message: string) => void,
): void {
  if (frameDocument.defaultView === null) return;
  Object.assign(frameDocument.defaultView, { ReactNativeWebView: { postMessage } });
  frameDocument.head.append(
    Object.assign(frameDocument.createElement('script'), { textContent: script }),
  );
}

/** Shows react-native-katex's own document in an iframe, with the WebView's message bridge. */
export function BrowserKatexView({ script, onMessage }: KatexViewProps) {
  const [frameDocument, setFrameDocument] = useState<Document | null>(null);
  const postMessage = useEffectEvent(onMessage);

  useEffect(() => {
    if (frameDocument) injectScript(frameDocument, script, (message) => postMessage(message));
  }, [frameDocument, script]);

  return (
    <iframe
      title="KaTeX"
      tabIndex={-1}
      srcDoc={KATEX_DOCUMENT}
      onLoad={(event) => setFrameDocument(event.currentTarget.contentDocument)}
      style={{ width: '100%', height: '100%', border: 0, colorScheme: 'light' }}
    />
  );
}
