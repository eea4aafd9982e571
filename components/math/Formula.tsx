import { useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { buildKatexScript, parseFormulaSize, type FormulaSize } from '@/lib/math/katexScript';
import { convertLatex } from '@/lib/math/latex';
import { useServices } from '@/lib/services/services';
import { mergeClasses } from '@/lib/theme/classNames';
import type { ColorToken } from '@/lib/theme/tokens';
import { MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useTheme } from '@/lib/theme/useTheme';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { RunsText } from './MathText';
import { Icon } from '../Icon';

const MIN_FITTED_FONT_SIZE = 15;

interface FormulaProps {
  /** Without delimiters. `\hl{…}` marks a term. */
  latex: string;
  fontSize?: number;
  color?: ColorToken;
  align?: 'left' | 'center';
  /** Puts the formula on a muted tile, as in a step. */
  isBoxed?: boolean;
  className?: string;
}

interface KatexLayerProps extends Required<Pick<FormulaProps, 'latex' | 'fontSize' | 'color'>> {
  size: FormulaSize | undefined;
  scale: number;
  onMeasure: (size: FormulaSize) => void;
}

function KatexLayer({ latex, fontSize, color, size, scale, onMeasure }: KatexLayerProps) {
  const { KatexView } = useServices();
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const script = buildKatexScript(latex, {
    fontSize: fontSize * fontScale,
    color: colors[color],
    highlightColor: colors.highlight,
    highlightBackground: colors.highlightSoft,
  });

  // Each render of KatexView rebuilds a 645 kB document.
  const katexView = useMemo(() => {
    function handleMessage(message: string) {
      const measuredSize = parseFormulaSize(message);
      if (measuredSize) onMeasure(measuredSize);
    }
    return <KatexView script={script} onMessage={handleMessage} />;
  }, [KatexView, onMeasure, script]);

  return (
    <View
      aria-hidden
      style={[
        { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
        size
          ? { ...size, transformOrigin: 'left top', transform: [{ scale }] }
          : { width: '100%', height: '100%', opacity: 0 },
      ]}
    >
      {katexView}
    </View>
  );
}

function FormulaContent({
  latex,
  fontSize = 21,
  color = 'text',
  align = 'center',
  isSettled,
}: FormulaProps & { isSettled: boolean }) {
  const math = useMemo(() => convertLatex(latex), [latex]);
  const [size, setSize] = useState<FormulaSize>();
  const [availableWidth, setAvailableWidth] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const fittedScale = size && availableWidth > 0 ? availableWidth / size.width : 1;
  const scale = Math.min(1, Math.max(fittedScale, MIN_FITTED_FONT_SIZE / fontSize));
  const hasHiddenEnd = scale > fittedScale && !isScrolled;

  return (
    <>
      <ScrollView
        horizontal
        persistentScrollbar
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setAvailableWidth(Math.floor(event.nativeEvent.layout.width))}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.x > 0)}
        className="grow-0"
        contentContainerClassName={mergeClasses('grow', align === 'center' && 'justify-center')}
      >
        <View
          accessible
          role="math"
          aria-label={math.text}
          className="overflow-hidden"
          style={size && { width: size.width * scale, height: size.height * scale }}
        >
          <RunsText
            runs={math.runs}
            fontSize={fontSize}
            variant="body"
            color={color}
            style={size && { opacity: 0 }}
          />
          {math.isValid && isSettled && (
            <KatexLayer
              latex={latex}
              fontSize={fontSize}
              color={color}
              size={size}
              scale={scale}
              onMeasure={setSize}
            />
          )}
        </View>
      </ScrollView>
      {hasHiddenEnd && (
        <View
          className="absolute inset-y-0 right-0 justify-center"
          style={{ pointerEvents: 'none' }}
        >
          <View className="rounded-full border border-border bg-surface p-0.5">
            <Icon name="chevron-forward" size={14} color="textSecondary" />
          </View>
        </View>
      )}
    </>
  );
}

/**
 * A display formula: native text until KaTeX has drawn it. A wide one shrinks, then scrolls.
 * Each is a WebView, so rows of a list use MathText or InlineRichText.
 */
export function Formula({ isBoxed = false, className, ...contentProps }: FormulaProps) {
  // A formula that follows typed text would otherwise start a WebView for each keystroke.
  const isSettled = useDebouncedValue(contentProps.latex) === contentProps.latex;

  return (
    <View
      className={mergeClasses(
        'self-stretch',
        isBoxed && 'min-h-[54px] justify-center rounded-tile bg-surfaceMuted px-2.5 py-2',
        className,
      )}
    >
      <FormulaContent key={contentProps.latex} {...contentProps} isSettled={isSettled} />
    </View>
  );
}
