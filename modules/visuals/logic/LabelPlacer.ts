import { least, range } from 'd3-array';

import { buildLabel, fitLabelStyle, measureLabel, type Label, type LabelStyle } from './labels';
import {
  clampValue,
  containsPoint,
  doBoxesOverlap,
  expandBox,
  getBoundingBox,
  getDistance,
  getUnitVector,
  movePoint,
  samplePolyline,
  type Box,
  type Point,
} from './vectors';

const HORIZONTAL_GAP = 6;
const VERTICAL_GAP = 2;
const MARKER_REACH = 22;
const STROKE_SAMPLE_SPACING = 4;
const FALLBACK_GAPS = range(8, 160, 12);
/** Costs are in points of displacement. */
const COST_PER_COVERED_SAMPLE = 8;
const COST_PER_RANK = 0.2;
const AMBIGUITY_COST = 60;
const CORNER_BIAS = 4;

/** A label's nearest edge lies `gap` from `anchor` along `direction`; with none, it is centred. */
export interface Placement {
  anchor: Point;
  direction?: Point;
  gap?: number;
}

/** Returns eight placements around `anchor`, those closest to `preferredAngle` first. */
export function surroundPoint(anchor: Point, preferredAngle: number, gap: number): Placement[] {
  return [0, 1, -1, 2, -2, 3, -3, 4].map((octant) => ({
    anchor,
    gap,
    direction: getUnitVector(preferredAngle + (octant * Math.PI) / 4),
  }));
}

/** Places labels inside `bounds`: never on each other, and off strokes wherever there is room. */
export class LabelPlacer {
  readonly labels: Label[] = [];
  private readonly strokeSamples: Point[] = [];
  private readonly markers: Point[] = [];
  private readonly occupiedBoxes: Box[] = [];

  constructor(private readonly bounds: Box) {}

  addStroke(polyline: readonly Point[]): void {
    for (const sample of samplePolyline(polyline, STROKE_SAMPLE_SPACING))
      this.strokeSamples.push(sample);
  }

  addMarker(center: Point, radius: number): void {
    this.markers.push(center);
    this.occupiedBoxes.push(expandBox(getBoundingBox([center]), radius));
  }

  /** Uses the best of `placements`, or failing that the nearest free space. */
  placeLabel(
    text: string | null | undefined,
    style: LabelStyle,
    placements: Placement[],
  ): Label | undefined {
    const anchor = placements[0]?.anchor;
    if (!text || !anchor) return undefined;
    const fittedStyle = fitLabelStyle(text, style, this.bounds.width);
    const label =
      this.findBestLabel(text, fittedStyle, placements) ??
      this.findBestLabel(
        text,
        fittedStyle,
        FALLBACK_GAPS.flatMap((gap) => surroundPoint(anchor, 0, gap)),
      );
    return label && this.addLabel(label);
  }

  /** Omits the label, such as an axis number, unless a placement is entirely clear. */
  placeOptionalLabel(text: string, style: LabelStyle, placements: Placement[]): Label | undefined {
    for (const placement of placements) {
      const [candidate] = this.listCandidates(text, style, [placement]);
      if (candidate?.cost === 0) return this.addLabel(candidate.label);
    }
    return undefined;
  }

  private addLabel(label: Label): Label {
    const { left, width } = expandBox(label.box, HORIZONTAL_GAP);
    this.labels.push(label);
    this.occupiedBoxes.push({ ...expandBox(label.box, VERTICAL_GAP), left, width });
    return label;
  }

  /** Counts the markers that a reader might take `box` to name. */
  private countNearbyMarkers(box: Box): number {
    return this.markers.filter((marker) => containsPoint(expandBox(box, MARKER_REACH), marker))
      .length;
  }

  private findBestLabel(text: string, style: LabelStyle, placements: Placement[]) {
    const candidates = this.listCandidates(text, style, placements);
    return least(candidates, ({ label, cost, rank }) => {
      const ambiguityCost = this.countNearbyMarkers(label.box) > 1 ? AMBIGUITY_COST : 0;
      return cost + rank * COST_PER_RANK + ambiguityCost;
    })?.label;
  }

  private listCandidates(text: string, style: LabelStyle, placements: Placement[]) {
    const { width, height } = measureLabel(text, style);
    return placements.flatMap(({ anchor, direction = [0, 0], gap = 0 }, rank) => {
      const label = buildLabel(
        text,
        style,
        getLabelCenter(movePoint(anchor, direction, gap), direction, width, height),
      );
      const box = this.clampBox(label.box);
      if (this.occupiedBoxes.some((occupiedBox) => doBoxesOverlap(occupiedBox, box))) return [];

      const coveredCount = this.strokeSamples.filter((sample) => containsPoint(box, sample)).length;
      const displacement = getDistance([box.left, box.top], [label.box.left, label.box.top]);
      return {
        label: { ...label, box },
        rank,
        cost: coveredCount * COST_PER_COVERED_SAMPLE + displacement,
      };
    });
  }

  private clampBox(box: Box): Box {
    const { left, top, width, height } = this.bounds;
    return {
      ...box,
      left: clampValue(box.left, left, left + width - box.width),
      top: clampValue(box.top, top, top + height - box.height),
    };
  }
}

/** A box touches `contact` with an edge's midpoint for an axis direction, else with a corner. */
function getLabelCenter(contact: Point, direction: Point, width: number, height: number): Point {
  const getSide = (component: number) => clampValue(component * CORNER_BIAS, -1, 1);
  return [
    contact[0] + (getSide(direction[0]) * width) / 2,
    contact[1] + (getSide(direction[1]) * height) / 2,
  ];
}
