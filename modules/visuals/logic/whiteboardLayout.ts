import { max, range, sum } from 'd3-array';

import { SHAPE_COLORS, traceArrowhead, traceBox, tracePolyline, type Drawing } from './drawing';
import { buildLabel, fitLabelStyle, measureLabel, type LabelStyle } from './labels';
import type { WhiteboardSpec } from './parseVisual';
import { expandBox, getBoundingBox, type Box, type Point } from './vectors';

const MAX_FONT_SIZE = 28;
const MIN_FONT_SIZE = 14;
const MAX_WRAPPED_FONT_SIZE = 18;
const PADDING = 14;
const CELL_GAP = 5;
const CELL_RADIUS = 10;
const BLOCK_GAP_EM = 0.45;
const SPAN_GAP_EM = 0.25;
const LINE_HEIGHT_EM = 1.75;
const ARROW_LENGTH_EM = 0.85;
const GRID_FONT_SCALE = 0.85;
const MIN_CELL_WIDTH_EM = 4.2;
const CELL_HEIGHT_EM = 2.9;

type Block = WhiteboardSpec['blocks'][number];
type Line = Extract<Block, { spans: unknown }>;
type Grid = Exclude<Block, Line>;

/** What the pen draws in one go. */
export interface Stroke extends Drawing {
  frameIndex: number;
}

interface Board {
  bounds: Box;
  strokes: Stroke[];
}

interface BlockArea {
  top: number;
  width: number;
  fontSize: number;
}

interface BlockLayout {
  strokes: Stroke[];
  bottom: number;
  /** True when a smaller font would suit the width better. */
  isCompressed: boolean;
}

function measureSpan(
  { text, highlighted }: Line['spans'][number],
  maxWidth: number,
  fontSize: number,
) {
  const baseStyle: LabelStyle = highlighted
    ? { font: 'math', fontSize, color: 'highlight', background: 'highlightSoft' }
    : { font: 'math', fontSize, color: 'text' };
  const style = fitLabelStyle(text, baseStyle, maxWidth);
  return { text, style, advance: measureLabel(text, style).width + SPAN_GAP_EM * fontSize };
}

type MeasuredSpan = ReturnType<typeof measureSpan>;

/** Breaks a line that is too wide before its relation sign, or else before its last span. */
function wrapSpans(spans: MeasuredSpan[], maxWidth: number): MeasuredSpan[][] {
  if (spans.length === 1 || sum(spans, ({ advance }) => advance) <= maxWidth) return [spans];
  const relationIndex = spans.findIndex(({ text }, index) => index > 0 && /^[=<>≤≥]/.test(text));
  const breakIndex = relationIndex > 0 ? relationIndex : spans.length - 1;
  return [spans.slice(0, breakIndex), spans.slice(breakIndex)].flatMap((row) =>
    wrapSpans(row, maxWidth),
  );
}

function drawArrow(tail: Point, tip: Point): Drawing {
  return {
    bounds: expandBox(getBoundingBox([tail, tip]), PADDING),
    labels: [],
    shapes: [tracePolyline([tail, tip]), traceArrowhead(tail, tip)].map((outline) => ({
      ...outline,
      stroke: 'warningAccent',
      strokeWidth: 2.25,
    })),
  };
}

function layOutLine(line: Line, { top, width, fontSize }: BlockArea): BlockLayout {
  const maxWidth = width - 2 * PADDING;
  const rows = wrapSpans(
    line.spans.map((span) => measureSpan(span, maxWidth, fontSize)),
    maxWidth,
  );
  const rowHeight = LINE_HEIGHT_EM * fontSize;
  const arrowBottom = top + ARROW_LENGTH_EM * fontSize;
  const textTop = line.arrow ? arrowBottom + BLOCK_GAP_EM * fontSize : top;

  const labels = rows.flatMap((row, rowIndex) => {
    const advances = row.map(({ advance }) => advance);
    const left = (width - sum(advances)) / 2;
    return row.map(({ text, style, advance }, index) =>
      buildLabel(text, style, [
        left + sum(advances.slice(0, index)) + advance / 2,
        textTop + (rowIndex + 0.5) * rowHeight,
      ]),
    );
  });
  const strokes: Stroke[] = labels.map((label) => ({
    frameIndex: line.frame,
    bounds: label.box,
    shapes: [],
    labels: [label],
  }));
  if (line.arrow)
    strokes.unshift({
      frameIndex: line.frame,
      ...drawArrow([width / 2, top], [width / 2, arrowBottom]),
    });

  return {
    strokes,
    bottom: textTop + rows.length * rowHeight,
    isCompressed:
      (rows.length > 1 && fontSize > MAX_WRAPPED_FONT_SIZE) ||
      labels.some((label) => label.fontSize < fontSize),
  };
}

/** Returns the width of the row headers, then of each column. */
function measureColumns(
  { cells, columnHeaders, rowHeaders }: Grid,
  style: LabelStyle,
  maxWidth: number,
) {
  const rows = [columnHeaders, ...cells];
  const columns = range(max(rows, (row) => row.length) ?? 0).map((index) =>
    rows.flatMap((row) => row[index] ?? []),
  );
  const minWidths = [rowHeaders, ...columns].map(
    (column) =>
      max(
        column,
        ({ text }) => Math.max(style.fontSize, measureLabel(text, style).width) + 4 * CELL_GAP,
      ) ?? 0,
  );
  const scale = Math.min(1, maxWidth / sum(minWidths));
  const spareWidth = Math.max(0, maxWidth - sum(minWidths)) / columns.length;
  const widths = minWidths.map(
    (width, index) =>
      (index === 0
        ? width
        : Math.max(width, Math.min(width + spareWidth, MIN_CELL_WIDTH_EM * style.fontSize))) *
      scale,
  );
  return { widths, scale };
}

function layOutGrid(grid: Grid, { top, width, fontSize }: BlockArea): BlockLayout {
  const style: LabelStyle = {
    font: 'math',
    fontSize: Math.max(MIN_FONT_SIZE, fontSize * GRID_FONT_SCALE),
    color: 'text',
  };
  const { widths, scale } = measureColumns(grid, style, width - 2 * PADDING);
  const headerHeight = grid.columnHeaders.length > 0 ? LINE_HEIGHT_EM * style.fontSize : 0;
  const rowHeight = CELL_HEIGHT_EM * fontSize * GRID_FONT_SCALE;

  /** An index of −1 is the header row or column, whose cells have no box. */
  function drawCell(
    { text, frame, tone }: Grid['rowHeaders'][number],
    rowIndex: number,
    columnIndex: number,
  ): Stroke {
    const { stroke, fill, text: color } = SHAPE_COLORS[tone ?? 'neutral'];
    const box = {
      left: (width - sum(widths)) / 2 + sum(widths.slice(0, columnIndex + 1)),
      top: rowIndex < 0 ? top : top + headerHeight + rowIndex * rowHeight,
      width: (widths[columnIndex + 1] ?? 0) - CELL_GAP * scale,
      height: (rowIndex < 0 ? headerHeight : rowHeight) - CELL_GAP,
    };
    const isHeader = rowIndex < 0 || columnIndex < 0;
    return {
      frameIndex: frame,
      bounds: expandBox(box, CELL_GAP),
      shapes: isHeader
        ? []
        : [{ ...traceBox(box, CELL_RADIUS * scale), stroke, fill, strokeWidth: 2 }],
      labels: [
        buildLabel(text, { ...style, color, fontSize: style.fontSize * scale }, [
          box.left + box.width / 2,
          box.top + box.height / 2,
        ]),
      ],
    };
  }

  return {
    strokes: [
      ...grid.columnHeaders.map((cell, columnIndex) => drawCell(cell, -1, columnIndex)),
      ...grid.rowHeaders.map((cell, rowIndex) => drawCell(cell, rowIndex, -1)),
      ...grid.cells.flatMap((row, rowIndex) =>
        row.map((cell, columnIndex) => drawCell(cell, rowIndex, columnIndex)),
      ),
    ],
    bottom: top + headerHeight + Math.max(grid.cells.length, grid.rowHeaders.length) * rowHeight,
    isCompressed: scale < 1,
  };
}

/** Uses the largest font that fits. At the smallest, the board may be taller than `maxHeight`. */
export function layOutWhiteboard(
  spec: WhiteboardSpec,
  width: number,
  maxHeight: number,
  fontSize = MAX_FONT_SIZE,
): Board {
  const layouts: BlockLayout[] = [];
  for (const block of spec.blocks) {
    const previous = layouts.at(-1);
    const area = {
      top: previous ? previous.bottom + BLOCK_GAP_EM * fontSize : PADDING,
      width,
      fontSize,
    };
    layouts.push('spans' in block ? layOutLine(block, area) : layOutGrid(block, area));
  }

  const height = (layouts.at(-1)?.bottom ?? 0) + PADDING;
  const isTooLarge = height > maxHeight || layouts.some(({ isCompressed }) => isCompressed);
  if (isTooLarge && fontSize > MIN_FONT_SIZE)
    return layOutWhiteboard(spec, width, maxHeight, fontSize - 1);
  return {
    bounds: { left: 0, top: 0, width, height },
    strokes: layouts.flatMap(({ strokes }) => strokes),
  };
}
