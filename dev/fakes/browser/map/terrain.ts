import type {Camera, Point, Size} from './camera';

const PALETTES = {
  light: {
    land: '#F3F1EC',
    forest: '#D5EBD0',
    town: '#E9E7E4',
    water: '#A9D8EE',
    roadBorder: '#D6D9DE',
    minorRoad: '#FFFFFF',
    majorRoad: '#FFFFFF',
  },
  dark: {
    land: '#1D2531',
    forest: '#1B3134',
    town: '#242D3B',
    water: '#10304A',
    roadBorder: '#171D27',
    minorRoad: '#323D4E',
    majorRoad: '#46546A',
  },
};

/** A deterministic value from 0 to 1 for a grid cell, so that terrain stays fixed while panning. */
function hashCell(column: number, row: number, seed: number): number {
  const value = Math.sin((column % 4096) * 127.1 + (row % 4096) * 311.7 + seed * 74.7) * 43758.5453;
  return value - Math.floor(value);
}

/**
 * Draws invented land, water and roads on a grid that is anchored to world coordinates. It gives
 * a screen a realistic background without a tile service; it depicts no real place.
 */
export function drawTerrain(
  context: CanvasRenderingContext2D,
  camera: Camera,
  size: Size,
  colorScheme: keyof typeof PALETTES,
): void {
  const palette = PALETTES[colorScheme];
  const cellCount = 2 ** Math.floor(Math.log2(camera.scale / 56));
  const cellPixels = camera.scale / cellCount;
  const listIndexes = (center: number, extentPixels: number) => {
    const radius = Math.ceil(extentPixels / cellPixels / 2) + 3;
    const first = Math.floor(center * cellCount) - radius;
    return Array.from({length: 2 * radius + 1}, (_, index) => first + index);
  };
  const columns = listIndexes(camera.x, size.width);
  const rows = listIndexes(camera.y, size.height);
  const cells = columns.flatMap(column => rows.map(row => [column, row] as const));

  const getNode = (column: number, row: number, seed = 0): Point => ({
    x:
      (column + hashCell(column, row, seed + 1) * 0.7 - camera.x * cellCount) * cellPixels +
      size.width / 2,
    y:
      (row + hashCell(column, row, seed + 2) * 0.7 - camera.y * cellCount) * cellPixels +
      size.height / 2,
  });

  function strokeCurves(curves: Point[][], color: string, width: number) {
    context.beginPath();
    curves.forEach(points => traceCurve(context, points));
    Object.assign(context, {strokeStyle: color, lineWidth: width, lineCap: 'round'});
    context.stroke();
  }

  function fillPatches(color: string, seed: number, probability: number, radiusCells: number) {
    context.fillStyle = color;
    for (const [column, row] of cells.filter(cell => hashCell(...cell, seed) < probability)) {
      const center = getNode(column, row, seed);
      const outline = Array.from({length: 11}, (_, index) => {
        const angle = (index % 9) * ((2 * Math.PI) / 9);
        const radius = cellPixels * radiusCells * (0.5 + hashCell(column, row, seed + angle + 1));
        return {x: center.x + Math.cos(angle) * radius, y: center.y + Math.sin(angle) * radius};
      });
      context.beginPath();
      traceCurve(context, outline);
      context.fill();
    }
  }

  const traceColumns = (step: number, seed: number) =>
    columns
      .filter(column => column % step === 0)
      .map(column => rows.map(row => getNode(column, row, seed)));
  const traceRows = (step: number, seed: number) =>
    rows
      .filter(row => row % step === 0)
      .map(row => columns.map(column => getNode(column, row, seed)));
  const minorRoads = [...traceColumns(1, 0), ...traceRows(1, 0)];
  const majorRoads = [...traceColumns(4, 0), ...traceRows(5, 0)];

  context.fillStyle = palette.land;
  context.fillRect(0, 0, size.width, size.height);
  fillPatches(palette.town, 10, 0.14, 0.9);
  fillPatches(palette.forest, 20, 0.16, 1);
  fillPatches(palette.water, 30, 0.03, 0.4);
  strokeCurves(traceRows(9, 40), palette.water, 3);
  strokeCurves(minorRoads, palette.minorRoad, 1.75);
  strokeCurves(majorRoads, palette.roadBorder, 6);
  strokeCurves(majorRoads, palette.majorRoad, 4);
}

/** Adds a smooth curve through the midpoints between consecutive `points` to the current path. */
function traceCurve(context: CanvasRenderingContext2D, points: Point[]): void {
  points.slice(1).forEach((next, index) => {
    const point = points[index]!;
    const midpoint = [(point.x + next.x) / 2, (point.y + next.y) / 2] as const;
    if (index === 0) {
      context.moveTo(...midpoint);
    } else {
      context.quadraticCurveTo(point.x, point.y, ...midpoint);
    }
  });
}
