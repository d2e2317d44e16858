import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

export const NODE_HEIGHT = 36;
const MIN_RADIUS = 88;
const RADIUS_PER_NODE = 20;
/** The space between an arrow's ends and the nodes. */
const ARROW_MARGIN = 5;
const MIN_ARROW_LENGTH = 12;
const RADIANS_PER_DEGREE = Math.PI / 180;

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the centre. */
interface CycleNode extends Point {
  width: number;
}

interface CycleArrow {
  start: Point;
  end: Point;
  /** The direction at `end`, in degrees clockwise from the x axis. */
  endRotation: number;
}

export interface CycleLayout {
  width: number;
  height: number;
  radius: number;
  nodes: CycleNode[];
  /** Each arrow leaves the node with the same index. */
  arrows: CycleArrow[];
}

/** A node is a capsule: all points within half its height of a horizontal line segment. */
function isNearNode({ x, y }: Point, node: CycleNode): boolean {
  const distanceX = Math.max(0, Math.abs(x - node.x) - (node.width - NODE_HEIGHT) / 2);
  return Math.hypot(distanceX, y - node.y) < NODE_HEIGHT / 2 + ARROW_MARGIN;
}

function hasOverlap(nodes: CycleNode[]): boolean {
  return nodes.some((node, index) =>
    nodes
      .slice(index + 1)
      .some(
        (other) =>
          Math.abs(node.x - other.x) < (node.width + other.width) / 2 &&
          Math.abs(node.y - other.y) < NODE_HEIGHT,
      ),
  );
}

/** Places nodes clockwise on a ring, from the top. Returns null if they do not fit into `width`. */
export function calculateCycleLayout(nodeWidths: number[], width: number): CycleLayout | null {
  const preferredRadius = Math.max(MIN_RADIUS, RADIUS_PER_NODE * nodeWidths.length);
  const radius = Math.min(preferredRadius, (width - NODE_HEIGHT) / 2);
  const height = 2 * radius + NODE_HEIGHT;
  const getAngle = (index: number): number => (360 * index) / nodeWidths.length;
  const getPoint = (angle: number): Point => ({
    x: width / 2 + radius * Math.sin(angle * RADIANS_PER_DEGREE),
    y: height / 2 - radius * Math.cos(angle * RADIANS_PER_DEGREE),
  });

  const nodes = nodeWidths.map((nodeWidth, index) => {
    const { x, y } = getPoint(getAngle(index));
    return { x: clamp(x, nodeWidth / 2, width - nodeWidth / 2), y, width: nodeWidth };
  });
  if (Math.max(...nodeWidths) > width || hasOverlap(nodes)) return null;

  const arrows = nodes.flatMap((_, index) => {
    const freeAngles = range(getAngle(index), getAngle(index + 1)).filter((angle) => {
      const point = getPoint(angle);
      return !nodes.some((node) => isNearNode(point, node));
    });
    if (freeAngles.length * RADIANS_PER_DEGREE * radius < MIN_ARROW_LENGTH) return [];
    const endAngle = Math.max(...freeAngles);
    const start = getPoint(Math.min(...freeAngles));
    return { start, end: getPoint(endAngle), endRotation: endAngle };
  });
  return arrows.length === nodes.length ? { width, height, radius, nodes, arrows } : null;
}
