import type { Drawing } from './drawing';
import { layOutGeometry } from './geometryLayout';
import { layOutGraph } from './graphLayout';
import { layOutNumberLine } from './numberLineLayout';
import type { ParsedVisual } from './parseVisual';
import { layOutTable } from './tableLayout';

export type StaticVisual = Exclude<ParsedVisual, { kind: 'whiteboard' }>;

export function layOutDiagram({ kind, spec }: StaticVisual, width: number): Drawing {
  switch (kind) {
    case 'graph':
      return layOutGraph(spec, width);
    case 'geometry':
      return layOutGeometry(spec, width);
    case 'numberline':
      return layOutNumberLine(spec, width);
    case 'table':
      return layOutTable(spec, width);
  }
}
