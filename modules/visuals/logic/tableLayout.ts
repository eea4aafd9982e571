import { max, range, sum } from 'd3-array';

import { traceBox, traceCircle, tracePolyline, type Drawing, type Shape } from './drawing';
import { buildLabel, measureLabel, type LabelStyle } from './labels';
import type { TableSpec } from './parseVisual';
import type { Point } from './vectors';

const FONT_SIZES = [16, 15, 14, 13];
const ROW_HEIGHT_EM = 2.15;
const CELL_PADDING_EM = 0.4;
const PROSE_SCALE = 0.84;
const MARK_RADIUS = 6.5;
const MARK_WIDTH = 20;
const PROSE_PATTERN = /[A-Z][a-z]|[a-z]{4}|[\u2E80-\uFFEF]/;

type Row = TableSpec['rows'][number];

function getCellStyle(text: string, row: Row, fontSize: number): LabelStyle {
  if (!PROSE_PATTERN.test(text)) return { font: 'math', fontSize, color: 'text' };
  return {
    font: 'bold',
    fontSize: fontSize * PROSE_SCALE,
    color: row.highlighted ? 'primary' : 'textSecondary',
  };
}

function measureColumn(rows: Row[], index: number, fontSize: number): number {
  const cellWidths = rows.map((row) => {
    const text = row.cells[index] ?? '';
    const markWidth = row.mark && index === row.cells.length - 1 ? MARK_WIDTH : 0;
    return measureLabel(text, getCellStyle(text, row, fontSize)).width + markWidth;
  });
  return max(cellWidths) ?? 0;
}

function measureTable(rows: Row[], columnCount: number, fontSize: number) {
  const columnWidths = range(columnCount).map((index) => measureColumn(rows, index, fontSize));
  return {
    fontSize,
    columnWidths,
    minWidth: sum(columnWidths) + 2 * CELL_PADDING_EM * fontSize * columnCount,
  };
}

function drawMark(mark: Row['mark'], [x, y]: Point): Shape[] {
  if (mark === null) return [];
  const circle = traceCircle([x, y], MARK_RADIUS);
  if (mark === 'tick') {
    const tick = tracePolyline([
      [x - 3, y],
      [x - 1, y + 2.5],
      [x + 3, y - 2.5],
    ]);
    return [
      { ...circle, fill: 'primary' },
      { ...tick, stroke: 'onPrimary', strokeWidth: 1.5 },
    ];
  }
  const diagonals = [-2.25, 2.25].map((offset) =>
    tracePolyline([
      [x - 2.25, y - offset],
      [x + 2.25, y + offset],
    ]),
  );
  return [circle, ...diagonals].map((outline) => ({
    ...outline,
    stroke: 'textMuted',
    strokeWidth: 1.25,
  }));
}

/** The result is wider than `availableWidth` when the smallest font does not fit. */
export function layOutTable(spec: TableSpec, availableWidth: number): Drawing {
  const rows: Row[] = [{ cells: spec.headers, highlighted: false, mark: null }, ...spec.rows];
  const columnCount = spec.headers.length;
  const { fontSize, columnWidths, minWidth } = FONT_SIZES.map((size) =>
    measureTable(rows, columnCount, size),
  ).reduce((chosen, smaller) => (chosen.minWidth <= availableWidth ? chosen : smaller));
  const width = Math.max(availableWidth, minWidth);
  const rowHeight = Math.round(fontSize * ROW_HEIGHT_EM);
  const columnGap = (width - sum(columnWidths)) / columnCount;
  const getCenterX = (index: number) =>
    sum(columnWidths.slice(0, index)) + (columnWidths[index] ?? 0) / 2 + columnGap * (index + 0.5);
  const lastIndex = columnCount - 1;
  const markX =
    getCenterX(lastIndex) - measureColumn(spec.rows, lastIndex, fontSize) / 2 + MARK_RADIUS;

  const shapes = rows.flatMap((row, rowIndex): Shape[] => {
    const top = rowIndex * rowHeight;
    const background = traceBox({ left: 0, top, width, height: rowHeight });
    if (rowIndex === 0) return [{ ...background, fill: 'surfaceMuted' }];
    return [
      { ...background, fill: row.highlighted ? 'primarySoft' : 'surface' },
      {
        ...tracePolyline([
          [0, top],
          [width, top],
        ]),
        stroke: 'border',
      },
      ...drawMark(row.mark, [markX, top + rowHeight / 2]),
    ];
  });
  const labels = rows.flatMap((row, rowIndex) =>
    columnWidths.map((columnWidth, index) => {
      const text = row.cells[index] ?? '';
      const centerX = getCenterX(index) + (row.mark && index === lastIndex ? MARK_WIDTH / 2 : 0);
      return buildLabel(text, getCellStyle(text, row, fontSize), [
        centerX,
        (rowIndex + 0.5) * rowHeight,
      ]);
    }),
  );
  return { bounds: { left: 0, top: 0, width, height: rows.length * rowHeight }, shapes, labels };
}
