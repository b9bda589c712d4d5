import {createRandom, type Random} from './random';

export const sceneWidth = 1600;
export const sceneHeight = 1200;

export type PhotoScene = 'pothole' | 'excavation' | 'patch' | 'crack' | 'drain';

/** The outline of a defect. The same seed gives the same outline in every scene. */
interface Defect {
  x: number;
  y: number;
  radius: number;
  angle: number;
}

function drawBlob(random: Random, {x, y}: Defect, radius: number, attributes: string): string {
  const phase = random.nextNumber(0, Math.PI);
  const points = Array.from({length: 72}, (_, index) => {
    const angle = (index / 72) * 2 * Math.PI;
    const wave = 0.12 * Math.sin(3 * angle + phase) + 0.06 * Math.sin(5 * angle + 2 * phase);
    const distance = radius * (1 + wave + random.nextNumber(-0.035, 0.035));
    return `${x + 1.3 * distance * Math.cos(angle)},${y + 0.85 * distance * Math.sin(angle)}`;
  });
  return `<polygon points="${points.join(' ')}" ${attributes}/>`;
}

function drawCracks(random: Random, defect: Defect, count: number, startRadius: number): string {
  return Array.from({length: count}, () => {
    let heading = random.nextNumber(0, 2 * Math.PI);
    let x = defect.x + 1.3 * startRadius * Math.cos(heading) + random.nextNumber(-90, 90);
    let y = defect.y + 0.85 * startRadius * Math.sin(heading) + random.nextNumber(-90, 90);
    const points = Array.from({length: random.nextNumber(12, 44)}, () => {
      heading += random.nextNumber(-0.6, 0.6);
      x += 13 * Math.cos(heading);
      y += 11 * Math.sin(heading);
      return `${x},${y}`;
    });
    return `<polyline points="${points.join(' ')}" fill="none" stroke="#1c1a18" opacity="0.8"
      stroke-width="${random.nextNumber(2, 7)}" stroke-linejoin="round"/>`;
  }).join('');
}

/** Alligator cracking: the edges of a jittered grid, thinning out from the center. */
function drawCrackNetwork(random: Random, {x, y, radius}: Defect): string {
  const cellSize = 78;
  const nodes = Array.from({length: 12}, (_row, rowIndex) =>
    Array.from({length: 16}, (_column, columnIndex) => ({
      x: x + (columnIndex - 7.5) * cellSize + random.nextNumber(-30, 30),
      y: y + (rowIndex - 5.5) * cellSize + random.nextNumber(-30, 30),
    })),
  );
  const edges = nodes.flatMap((row, rowIndex) =>
    row.flatMap((start, columnIndex) =>
      [row[columnIndex + 1], nodes[rowIndex + 1]?.[columnIndex]].map(end => {
        const distance = Math.hypot((start.x - x) / 1.4, start.y - y) / radius;
        if (!end || distance > random.nextNumber(0.8, 1.6)) {
          return '';
        }
        const middleX = (start.x + end.x) / 2 + random.nextNumber(-12, 12);
        const middleY = (start.y + end.y) / 2 + random.nextNumber(-12, 12);
        return `<polyline points="${start.x},${start.y} ${middleX},${middleY} ${end.x},${end.y}"
          stroke-width="${random.nextNumber(5, 10) - 2.5 * distance}"/>`;
      }),
    ),
  );
  return `<g fill="none" stroke="#211e1b" opacity="0.85" stroke-linecap="round">${edges.join('')}</g>`;
}

function drawGravel(random: Random, {x, y}: Defect, spread: number, count: number): string {
  return Array.from({length: count}, () => {
    const angle = random.nextNumber(0, 2 * Math.PI);
    const distance = spread * Math.sqrt(random.nextNumber(0, 1));
    const size = random.nextNumber(3, 12);
    return `<ellipse cx="${x + 1.3 * distance * Math.cos(angle)}" rx="${size}" ry="${size * 0.7}"
      cy="${y + 0.85 * distance * Math.sin(angle)}" stroke="#201c18" stroke-opacity="0.5"
      stroke-width="2" fill="hsl(34, 12%, ${Math.round(random.nextNumber(28, 62))}%)"/>`;
  }).join('');
}

function drawRectangle({x, y, radius, angle}: Defect, scale: number, attributes: string): string {
  const [width, height] = [3.1 * radius * scale, 2.1 * radius * scale];
  return `<rect x="${x - width / 2}" y="${y - height / 2}" width="${width}" height="${height}"
    rx="10" transform="rotate(${angle} ${x} ${y})" ${attributes}/>`;
}

function drawGrate(defect: Defect): string {
  const {x, y, radius, angle} = defect;
  const slots = Array.from(
    {length: 9},
    (_, index) => `<rect x="${x + (index - 4.3) * radius * 0.26}" y="${y - radius * 0.7}"
      width="${radius * 0.15}" height="${radius * 1.4}" rx="14" fill="#0d0c0b"/>`,
  );
  return `${drawRectangle(defect, 1.1, 'fill="#a9a59b"')}
    ${drawRectangle(defect, 0.86, 'fill="#54402f" stroke="#241b14" stroke-width="10"')}
    <g transform="rotate(${angle} ${x} ${y})">${slots.join('')}</g>`;
}

function drawDefect(scene: PhotoScene, random: Random, defect: Defect): string {
  const {radius} = defect;
  switch (scene) {
    case 'pothole':
      return (
        drawBlob(random, defect, radius * 1.25, 'fill="#45423e" filter="url(#blur)"') +
        drawCracks(random, defect, 16, radius * 0.9) +
        drawBlob(random, defect, radius, 'fill="url(#depth)" stroke="#8b857a" stroke-width="7"') +
        drawGravel(random, defect, radius * 0.8, 260) +
        drawGravel(random, defect, radius * 1.9, 70)
      );
    case 'excavation':
      return (
        drawRectangle(defect, 1.12, 'fill="none" stroke="#f07a28" stroke-width="12"') +
        drawRectangle(defect, 1, 'fill="#7c6850" stroke="#1f1b17" stroke-width="22"') +
        drawGravel(random, defect, radius * 1.1, 700)
      );
    case 'patch':
      return (
        drawRectangle(defect, 1.08, 'fill="#3a3a3b" filter="url(#blur)"') +
        drawRectangle(defect, 1, 'fill="#2b2c2f" stroke="#141416" stroke-width="16"')
      );
    case 'crack':
      return drawCrackNetwork(random, defect) + drawCracks(random, defect, 8, radius);
    case 'drain':
      return drawGrate(defect) + drawGravel(random, defect, radius * 1.5, 160);
  }
}

/** Draws pavement with a lane marking and a defect, without its grain. */
export function drawScene(scene: PhotoScene, seed: number): string {
  const random = createRandom(seed);
  const defect = {
    x: random.nextNumber(700, 920),
    y: random.nextNumber(520, 680),
    radius: random.nextNumber(220, 300),
    angle: random.nextNumber(-9, 9),
  };
  const lightness = Math.round(random.nextNumber(38, 50));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sceneWidth}" height="${sceneHeight}">
    <filter id="blur"><feGaussianBlur stdDeviation="22"/></filter>
    <linearGradient id="light" x2="0.3" y2="1">
      <stop stop-color="hsl(36, 5%, ${lightness + 8}%)"/>
      <stop offset="1" stop-color="hsl(210, 3%, ${lightness - 6}%)"/>
    </linearGradient>
    <linearGradient id="depth" x2="0.2" y2="1">
      <stop stop-color="#12100e"/><stop offset="0.4" stop-color="#3a3128"/>
      <stop offset="1" stop-color="#66584a"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#light)"/>
    <rect x="${random.pickItem([110, 1400])}" y="-200" width="96" height="1600" opacity="0.85"
      fill="${random.pickItem(['#dcd9cf', '#d7ab35'])}" transform="rotate(${defect.angle} 800 600)"/>
    ${drawDefect(scene, random, defect)}
  </svg>`;
}
