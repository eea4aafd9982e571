import Katex from 'react-native-katex';

export interface KatexViewProps {
  script: string;
}

export function NativeKatexView({ script }: KatexViewProps) {
  return <Katex injectedJavaScript={script} />;
}
