// Building-site scenes as SVG, on a 600 × 800 canvas. The outdoor ones share one viewpoint, so that they compare.

const WHOLE_SCENE = '0 0 600 800';
const BRICKS = 'url(#bricks)';
const CONCRETE = '#A5ABB3';
const TIMBER = '#8B6B45';
const COLUMN_OFFSETS = [105, 228, 350, 473];

const repeatShape = (count, drawShape) => Array.from({ length: count }, (_, index) => drawShape(index)).join('');
const drawRect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const drawCircle = (x, y, radius, fill) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const fillPath = (path, fill) => `<path d="${path}" fill="${fill}"/>`;
const strokePath = (path, color, width) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const transformShapes = (transform, ...shapes) => `<g transform="${transform}">${shapes.join('')}</g>`;

function drawScene(viewBox, ...shapes) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="750" height="1000" viewBox="${viewBox}">
    <pattern id="bricks" width="28" height="24" patternUnits="userSpaceOnUse">${drawRect(0, 0, 28, 24, '#C0664A')}
    ${strokePath('M0 1h28M0 13h28M7 1v12M21 13v12', '#E8C4AE', 1.4)}</pattern>${shapes.flat().join('')}</svg>`;
}

function drawPalm(x, y, scale) {
  const leaves = repeatShape(8, (index) =>
    transformShapes(
      `rotate(${index * 36 - 216})`,
      fillPath('M0 0Q45 -26 88 6Q45 -4 0 0', index % 2 ? '#3F8552' : '#529A61'),
    ),
  );
  return transformShapes(`translate(${x} ${y}) scale(${scale})`, strokePath('M0 0Q-14 110 -6 230', TIMBER, 9), leaves);
}

const drawCloud = (x, y) => fillPath(`M${x} ${y}a22 22 0 0 1 22 -32a30 30 0 0 1 56 0a22 22 0 0 1 22 32z`, '#FFFFFF');
const drawWindow = (x, y) =>
  drawRect(x, y, 62, 66, '#85552F') +
  drawRect(x + 4, y + 4, 25, 58, '#9CC7E4') +
  drawRect(x + 33, y + 4, 25, 58, '#9CC7E4') +
  drawRect(x - 8, y - 10, 78, 8, '#B9BEC6');
const drawOpening = (x, y) => drawRect(x, y, 62, 66, '#463A36') + drawRect(x - 8, y - 10, 78, 10, CONCRETE);
const drawWindows = (drawShape) => repeatShape(4, (index) => drawShape(index % 2 ? 392 : 146, index < 2 ? 325 : 470));
const drawPlant = (x) => drawCircle(x, 602, 21, '#5A9E68') + fillPath(`M${x - 16} 610h32l-5 27h-22z`, '#B9603F');

const LANDSCAPE = [
  drawRect(0, 0, 600, 800, '#CFE4F6'),
  drawCloud(150, 105),
  drawCloud(355, 85),
  fillPath('M0 490Q90 440 200 500T420 490T600 470V580H0z', '#A2C39F'),
  drawRect(0, 560, 600, 240, '#D8B689'),
  drawPalm(48, 335, 1),
  drawPalm(558, 385, 0.8),
];
const PLOT_BOUNDARY = [
  strokePath('M130 590H470L560 700H40z', '#FFFFFF', 3),
  strokePath('M130 590v-20M470 590v-20M560 700v-28M40 700v-28', TIMBER, 7),
];
const TREE = [
  strokePath('M310 575V450', TIMBER, 16),
  drawCircle(310, 385, 68, '#5A9E68'),
  drawCircle(255, 430, 46, '#529460'),
  drawCircle(365, 430, 46, '#63A871'),
];
const BOREWELL_RIG = [
  fillPath('M220 625q80 -70 160 0z', '#A9A59D'),
  strokePath('M205 620L300 290L395 620M232 525H368M260 430H340', '#CF8730', 9),
  strokePath('M300 295V600', '#475569', 6),
];
const MATERIALS = [fillPath('M30 690Q100 565 175 690z', '#A9A59D'), drawRect(196, 660, 84, 48, BRICKS)];
const STRUCTURE = [
  ...COLUMN_OFFSETS.map(
    (x) => drawRect(x, 258, 22, 330, CONCRETE) + strokePath(`M${x + 6} 258v-28M${x + 16} 258v-28`, '#5B5048', 2.5),
  ),
  drawRect(95, 282, 410, 16, '#B9BEC6'),
  drawRect(95, 425, 410, 16, '#B9BEC6'),
  drawRect(92, 580, 416, 28, '#858C96'),
];
const BRICK_HOUSE = [
  drawRect(105, 295, 390, 290, BRICKS),
  drawWindows(drawOpening),
  drawRect(272, 325, 56, 100, '#463A36'),
  drawRect(272, 472, 56, 108, '#463A36'),
  ...STRUCTURE,
  strokePath('M76 262V612M138 262V612M204 262V612M62 325H216M62 415H216M62 520H216M76 520L204 325', TIMBER, 5),
  ...MATERIALS,
];
const FINISHED_HOUSE = [
  drawRect(395, 200, 54, 46, '#2D3A4B', 6),
  drawRect(410, 191, 24, 12, '#2D3A4B'),
  drawRect(105, 244, 390, 340, '#F8F1E2'),
  drawRect(240, 226, 120, 356, '#E7D7B8'),
  drawRect(95, 282, 410, 16, '#FFFFFF'),
  drawRect(95, 425, 410, 16, '#FFFFFF'),
  drawWindows(drawWindow),
  drawRect(272, 325, 56, 100, '#85552F'),
  drawRect(272, 472, 56, 108, '#85552F'),
  drawCircle(319, 530, 3, '#F2CD60'),
  strokePath(`M244 386h112${repeatShape(8, (index) => `M${244 + index * 16} 386v38`)}`, '#2D3A4B', 3),
  drawRect(92, 580, 416, 28, '#858C96'),
  drawRect(255, 594, 90, 22, '#B9BEC6'),
  drawPlant(390),
  drawPlant(445),
];

const BRICK_WALL = transformShapes('scale(4)', drawRect(0, 0, 150, 200, BRICKS));
const drawChasedPipes = (path, color) => strokePath(path, '#6E4636', 42) + strokePath(path, color, 20);
const CONDUITS = [
  drawChasedPipes('M205 0V390H430V800', '#F1F5F9'),
  drawRect(135, 335, 145, 110, '#94A3B8', 8),
  drawRect(152, 352, 111, 76, '#475569'),
];
const WATER_PIPES = [
  drawChasedPipes('M0 560H210V400', '#E9D9A6'),
  drawChasedPipes('M600 560H390V400H300V170', '#7FB6DE'),
  ...[
    [210, 400],
    [390, 400],
    [300, 170],
  ].map(([x, y]) => drawCircle(x, y, 27, '#D4A73F') + drawCircle(x, y, 13, '#463A36')),
];
const PLASTER = [
  fillPath('M0 0H380L325 190L385 310L315 440L365 570L300 800H0z', '#B7BCC3'),
  fillPath('M150 450L190 335L265 410z', '#64748B'),
  strokePath('M232 368L285 315', '#85552F', 20),
];
const drawCementBag = (x, y) => drawRect(x, y, 116, 78, '#EFE3B8', 20) + drawRect(x + 38, y, 40, 78, '#4A76B2');
const CEMENT_BAGS = [
  drawRect(0, 0, 600, 800, '#C7CCD3'),
  drawRect(0, 560, 600, 240, '#9CA2AA'),
  repeatShape(4, (row) =>
    repeatShape(row + 1, (column) => drawCementBag(242 - row * 61 + column * 122, 270 + row * 82)),
  ),
];

export const PHOTO_SCENES = {
  plot: drawScene(WHOLE_SCENE, LANDSCAPE, TREE, PLOT_BOUNDARY),
  markedPlot: drawScene('0 270 390 520', LANDSCAPE, PLOT_BOUNDARY),
  borewell: drawScene('90 180 420 560', LANDSCAPE, BOREWELL_RIG),
  structure: drawScene(WHOLE_SCENE, LANDSCAPE, STRUCTURE, MATERIALS),
  brickHouse: drawScene(WHOLE_SCENE, LANDSCAPE, BRICK_HOUSE),
  scaffolding: drawScene('20 220 270 360', LANDSCAPE, BRICK_HOUSE),
  brickEntrance: drawScene('30 380 315 420', LANDSCAPE, BRICK_HOUSE),
  finishedHouse: drawScene(WHOLE_SCENE, LANDSCAPE, FINISHED_HOUSE),
  finishedEntrance: drawScene('230 350 270 360', LANDSCAPE, FINISHED_HOUSE),
  finishedRoof: drawScene('260 120 270 360', LANDSCAPE, FINISHED_HOUSE),
  conduits: drawScene(WHOLE_SCENE, BRICK_WALL, CONDUITS),
  waterPipes: drawScene(WHOLE_SCENE, BRICK_WALL, WATER_PIPES),
  plaster: drawScene(WHOLE_SCENE, BRICK_WALL, PLASTER),
  cementBags: drawScene(WHOLE_SCENE, CEMENT_BAGS),
};
