import {
  drawCircle,
  drawEllipse,
  drawStar,
  fillPath,
  getPolarPoint,
  repeatPath,
  strokePath,
} from './coverShapes';

function drawArch(x: number, top: number, radius: number): string {
  return `M${x - radius} 150V${top + radius}a${radius} ${radius} 0 0 1 ${radius * 2} 0V150Z`;
}

function drawDiamondRow(x: number, y: number): string {
  return repeatPath(5, (index) => `M${x + index * 25} ${y - 18}l12.5 18-12.5 18-12.5-18Z`);
}

function drawDotRow(y: number, radius: number): string {
  return repeatPath(5, (index) => drawCircle(17 + index * 17.5, y, radius));
}

function drawBurst(outerRadius: number, innerRadius: number): string {
  return `M${repeatPath(24, (index) => `${getPolarPoint(52, 115, index % 2 === 0 ? outerRadius : innerRadius, index * 15 + 6)} `)}Z`;
}

function drawHeart(tipY: number, radius: number): string {
  const side = radius * Math.SQRT2;
  const arc = `a${radius} ${radius} 0 0 1 ${side}`;
  return `M51 ${tipY}l${-side} ${-side}${arc} ${-side}${arc} ${side}Z`;
}

export const GEOMETRIC_PATTERNS = {
  arches: [
    fillPath('midtone', drawArch(22, 101, 12) + drawArch(80, 101, 12)),
    fillPath('accent', drawArch(51, 82, 14)),
    fillPath('base', drawArch(22, 113, 6) + drawArch(80, 113, 6) + drawArch(51, 96, 7.5), 0.55),
    fillPath('text', drawCircle(51, 107, 3.2)),
  ],
  rings: [
    fillPath('accent', drawCircle(51, 150, 72), 0.16),
    fillPath('accent', drawCircle(51, 150, 57), 0.28),
    fillPath('accent', drawCircle(51, 150, 42), 0.5),
    fillPath('accent', drawCircle(51, 150, 28)),
    fillPath('text', drawCircle(51, 150, 14)),
  ],
  dots: [
    fillPath('midtone', drawDotRow(86, 2.2) + drawDotRow(100, 3.8)),
    fillPath('accent', drawDotRow(117, 5.6) + drawDotRow(136, 7.4)),
    fillPath('text', drawCircle(69.5, 117, 5.7)),
  ],
  skyline: [
    fillPath('accent', drawCircle(72, 94, 20), 0.18),
    fillPath('text', drawCircle(72, 94, 10)),
    fillPath('midtone', 'M0 112H10V102H24V116H52V106H64V99H76V114H86V104H100V150H0Z'),
    fillPath(
      'accent',
      'M0 130H14V120H28V98H33V91H36L37.5 78 39 91H42V98H47V126H60V117H78V132H88V123H100V150H0Z',
    ),
    fillPath(
      'base',
      repeatPath(
        4,
        (index) =>
          `M32 ${104 + index * 9}h3.5v5h-3.5Zm7.5 0h3.5v5h-3.5ZM64 ${122 + index * 6}h10v2H64Z`,
      ),
      0.7,
    ),
  ],
  keyhole: [
    fillPath('accent', drawCircle(51, 110, 35), 0.18),
    fillPath('accent', drawCircle(51, 110, 27)),
    strokePath('base', drawCircle(51, 110, 23), 0.8, 0.5),
    fillPath('base', 'M47 110.5A8 8 0 1 1 55 110.5L58.5 125H43.5Z'),
    fillPath('text', drawStar(51, 103.5, 4.6)),
  ],
  doorway: [
    fillPath('accent', 'M36 122V95a20 20 0 0 1 40 0V122Z', 0.22),
    fillPath('base', 'M0 122H100V150H0Z', 0.65),
    fillPath('text', 'M43 122V95a13 13 0 0 1 26 0V122Z'),
    fillPath('accent', 'M43 122H69L78 150H6Z'),
    fillPath(
      'base',
      `${drawCircle(56, 101, 2.8)}M53 105H59L60.5 116H58.5V122L50 146H38L53.5 122V116H51.5Z`,
    ),
  ],
  castle: [
    fillPath('accent', drawCircle(51, 112, 37), 0.16),
    fillPath('midtone', 'M17 150V117H15L24 98 33 117H31V124H71V113H69L78 94 87 113H85V150Z'),
    fillPath('accent', 'M34 150V118h4v4h5V101H40L51 76 62 101H59V122h5v-4h4V150Z'),
    fillPath(
      'text',
      `M48.5 114V108a2.5 2.5 0 0 1 5 0V114Z${drawStar(24, 84, 3.6)}${drawStar(74, 81, 2.6)}`,
    ),
    fillPath('base', `${drawArch(51, 130, 6)}M0 147Q50 139 100 147V150H0Z`),
  ],
  sunburst: [
    fillPath(
      'midtone',
      repeatPath(
        8,
        (index) =>
          `M51 140L${getPolarPoint(51, 140, 48, index * 20 - 163)} ${getPolarPoint(51, 140, 48, index * 20 - 157)}Z`,
      ),
    ),
    fillPath(
      'accent',
      repeatPath(
        7,
        (index) =>
          `M51 140L${getPolarPoint(51, 140, 54, index * 20 - 154)} ${getPolarPoint(51, 140, 62, index * 20 - 150)} ${getPolarPoint(51, 140, 54, index * 20 - 146)}Z`,
      ),
    ),
    fillPath('base', 'M0 140H32a19 19 0 0 1 38 0H100V150H0Z'),
    fillPath('text', 'M37 140a14 14 0 0 1 28 0Z'),
  ],
  diamonds: [
    fillPath('accent', drawDiamondRow(1, 96), 0.2),
    fillPath('midtone', drawDiamondRow(-11.5, 114)),
    fillPath('accent', drawDiamondRow(1, 132)),
    fillPath(
      'text',
      repeatPath(4, (index) => drawStar(13.5 + index * 25, 114, 4)),
    ),
  ],
  orbits: [
    fillPath('accent', drawCircle(51, 110, 17), 0.2),
    strokePath(
      'accent',
      repeatPath(3, (index) => drawEllipse(51, 110, 35, 13, index * 60)),
      1.4,
    ),
    fillPath(
      'text',
      drawCircle(51, 110, 6) +
        drawCircle(86, 110, 2.6) +
        drawCircle(33.5, 79.7, 2.6) +
        drawCircle(33.5, 140.3, 2.6),
    ),
  ],
  columns: [
    fillPath('accent', drawCircle(51, 112, 39), 0.14),
    fillPath(
      'midtone',
      repeatPath(5, (index) => `M${22 + index * 12.75} 110h7v28h-7Z`),
    ),
    fillPath(
      'accent',
      'M16 102 51 83 86 102ZM19 104H83V109H19ZM18 139H84V143H18ZM12 145H90V150H12Z',
    ),
    fillPath('text', drawCircle(51, 94.5, 3.4)),
  ],
  lightning: [
    fillPath('midtone', drawBurst(44, 30), 0.6),
    fillPath('accent', drawBurst(32, 22)),
    fillPath('text', 'M57 97 41 118H50L47 133 63 111H54Z'),
  ],
  hearts: [
    fillPath('accent', drawHeart(147, 21), 0.22),
    fillPath('midtone', drawHeart(137, 15.5)),
    fillPath('accent', drawHeart(127, 10)),
    fillPath('text', drawHeart(117, 4.4)),
  ],
  stairs: [
    fillPath('accent', drawCircle(80, 88, 15), 0.22),
    fillPath('text', drawCircle(80, 88, 7.5)),
    fillPath('accent', 'M0 150V142H17V132H34V122H51V112H68V102H100V150Z'),
    fillPath('midtone', 'M34 150V142H51V132H68V122H85V112H100V150Z'),
    fillPath('shade', 'M68 150V142H85V132H100V150Z'),
  ],
};
