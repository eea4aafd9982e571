import type { TFunction } from 'i18next';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/lib/theme/useTheme';

import { LabelText } from './LabelText';
import { buildPathProps } from './pathProps';
import { layOutDiagram, type StaticVisual } from '../logic/diagramLayout';

/** Also the width until the first layout, and while the screen is hidden. */
const MIN_WIDTH = 200;

function describeVisual({ kind, spec }: StaticVisual, t: TFunction): string {
  if (kind !== 'table') return spec.alt;
  const rows = spec.rows.map(({ cells, mark }) => {
    const namedCells = cells.map((cell, index) => `${spec.headers[index]} ${cell}`.trim());
    return [...namedCells, ...(mark ? [t(`visuals.marks.${mark}`)] : [])].join(', ');
  });
  return [spec.alt, ...rows].join('\n');
}

/** A graph, figure, number line or table. Only a table can be wide enough to scroll. */
export function Diagram({ visual }: { visual: StaticVisual }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [availableWidth, setAvailableWidth] = useState(MIN_WIDTH);
  const { bounds, shapes, labels } = useMemo(
    () => layOutDiagram(visual, availableWidth),
    [visual, availableWidth],
  );
  const { left, top, width, height } = bounds;

  return (
    <View
      accessible
      role="img"
      aria-label={describeVisual(visual, t)}
      className="overflow-hidden rounded-tile border border-border bg-background"
    >
      <ScrollView
        horizontal
        persistentScrollbar
        scrollEnabled={width > availableWidth}
        onLayout={(event) => setAvailableWidth(Math.max(MIN_WIDTH, event.nativeEvent.layout.width))}
      >
        <View className="overflow-hidden">
          <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
            {shapes.map((shape, index) => (
              <Path key={index} {...buildPathProps(shape, colors)} />
            ))}
          </Svg>
          {labels.map((label, index) => (
            <View
              key={index}
              className="absolute"
              style={{ left: label.box.left - left, top: label.box.top - top }}
            >
              <LabelText label={label} />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
