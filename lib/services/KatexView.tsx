import { useReducer } from 'react';
import Katex from 'react-native-katex';

export interface KatexViewProps {
  /** Runs in a document that has KaTeX loaded, and again whenever it changes. */
  script: string;
  /** Receives what the script passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
}

/** A transparent WebView that fills its parent and can load nothing but its own document. */
export function NativeKatexView({ script, onMessage }: KatexViewProps) {
  const [restartCount, restart] = useReducer((count: number) => count + 1, 0);
  return (
    <Katex
      // `injectedJavaScript` runs only when the document loads.
      key={`${restartCount}:${script}`}
      injectedJavaScript={script}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      // An address outside the whitelist would open in the browser instead of being refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      style={{ backgroundColor: 'transparent' }}
      // The library forwards these platform props to the WebView but omits them from its types.
      {...{
        textZoom: 100,
        scrollEnabled: false,
        onContentProcessDidTerminate: restart,
        onRenderProcessGone: restart,
      }}
    />
  );
}
