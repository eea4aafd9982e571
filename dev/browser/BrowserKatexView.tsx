import type { KatexViewProps } from '@/lib/services/KatexView';

export function BrowserKatexView(_props: KatexViewProps) {
  return null;
}
