import {
  drawCircle,
  drawEllipse,
  drawLeaf,
  drawStar,
  fillPath,
  repeatPath,
  strokePath,
} from './coverShapes';

function drawPine(x: number, top: number, unit: number): string {
  const tier = unit * 3;
  return `M${x} ${top}l${unit * 1.6} ${tier}h${-unit * 0.7}l${unit * 1.6} ${tier}h${-unit * 0.9}l${unit * 1.8} ${tier}H${x + 1}V150h-2V${top + tier * 3}H${x - unit * 3.4}l${unit * 1.8} ${-tier}h${-unit * 0.9}l${unit * 1.6} ${-tier}h${-unit * 0.7}Z`;
}

function drawWave(x: number, y: number): string {
  return `M${x} ${y}${'q12.5 11 25 0'.repeat(5)}V150H${x}Z`;
}

function drawBird(x: number, y: number, span: number): string {
  return `M${x - span} ${y}q${span * 0.6} ${-span * 0.3} ${span} ${span * 0.4}q${span * 0.4} ${-span * 0.8} ${span} ${-span * 0.7}`;
}

export const NATURE_PATTERNS = {
  moonAndPeaks: [
    fillPath('accent', drawCircle(52, 102, 32), 0.16),
    fillPath('accent', drawCircle(52, 102, 23), 0.32),
    fillPath('text', drawCircle(52, 102, 14)),
    fillPath('accent', 'M0 125 21 106 39 122 59 103 80 122 100 109V150H0Z'),
    fillPath('midtone', 'M21 106 26 130 39 122ZM59 103 63 132 80 122Z'),
    fillPath('shade', 'M0 140 28 124 52 139 76 126 100 139V150H0Z'),
  ],
  dunes: [
    fillPath('accent', drawCircle(69, 94, 19), 0.18),
    fillPath('accent', drawCircle(69, 94, 11.5)),
    fillPath('midtone', 'M0 113C24 98 42 112 60 118S88 120 100 113V150H0Z', 0.7),
    fillPath('midtone', 'M0 136C30 136 58 112 100 127V150H0Z'),
    fillPath('accent', 'M0 131C30 118 52 146 100 140V150H0Z'),
  ],
  leaves: [
    fillPath(
      'midtone',
      repeatPath(4, (index) => drawLeaf(50, 102 + index * 15, 24 + index * 4, -142)),
    ),
    fillPath(
      'accent',
      repeatPath(4, (index) => drawLeaf(50, 102 + index * 15, 24 + index * 4, -38)),
    ),
    strokePath('text', 'M50 82V150', 0.8, 0.7),
    fillPath('text', drawCircle(50, 81, 4.6)),
  ],
  planet: [
    fillPath(
      'text',
      drawStar(19, 86, 3.6) +
        drawStar(84, 136, 2.8) +
        drawCircle(78, 81, 2.6) +
        drawCircle(24, 140, 0.8),
      0.9,
    ),
    strokePath('text', drawEllipse(51, 112, 41, 10, -20), 1.3, 0.75),
    fillPath('midtone', drawCircle(51, 112, 21)),
    fillPath('accent', 'M36.15 126.85A21 21 0 0 1 65.85 97.15A23 23 0 0 1 36.15 126.85Z'),
    strokePath('text', 'M89.527 97.977A41 10 -20 0 1 12.473 126.023', 1.3),
  ],
  waves: [
    fillPath('text', 'M56 78V107H37Q50 95 56 78Z'),
    fillPath('accent', 'M59 85Q69 95 71 107H59ZM36 110H74L67 119H44Z'),
    fillPath('midtone', drawWave(-8, 114)),
    fillPath('accent', drawWave(-20, 125)),
    fillPath('shade', drawWave(-6, 137)),
  ],
  pines: [
    fillPath('accent', drawCircle(72, 89, 16), 0.2),
    fillPath('text', drawCircle(72, 89, 8)),
    fillPath('midtone', drawPine(13, 100, 4.4) + drawPine(66, 106, 3.8) + drawPine(91, 98, 4.6)),
    fillPath('accent', drawPine(39, 83, 6)),
    fillPath('base', 'M0 145Q45 136 100 146V150H0Z'),
  ],
  summit: [
    fillPath('accent', drawCircle(24, 94, 8), 0.55),
    fillPath('midtone', 'M-14 150 20 108 56 150Z', 0.7),
    fillPath('accent', 'M14 150 62 82 112 150Z'),
    fillPath('text', 'M62 82 75.2 100 67 96 62 103 57 96 49.3 100Z'),
    fillPath('base', 'M62 82 112 150H72L60 124 66 110Z', 0.35),
  ],
  flower: [
    fillPath(
      'midtone',
      repeatPath(8, (index) => drawLeaf(51, 111, 36, index * 45 + 22.5)),
    ),
    fillPath(
      'accent',
      repeatPath(8, (index) => drawLeaf(51, 111, 29, index * 45)),
    ),
    fillPath('base', drawCircle(51, 111, 10), 0.55),
    fillPath('text', drawCircle(51, 111, 6)),
  ],
  crescent: [
    fillPath('accent', drawCircle(50, 104, 30), 0.14),
    fillPath('text', 'M52 85A19 19 0 1 0 68 110A15.5 15.5 0 0 1 52 85Z'),
    fillPath('accent', drawStar(68, 92, 5.5) + drawStar(18, 88, 3.4) + drawStar(86, 110, 3)),
    fillPath(
      'midtone',
      'M0 126a14 14 0 0 1 24 4a13 13 0 0 1 23 4a15 15 0 0 1 27-4a16 16 0 0 1 26-6V150H0Z',
    ),
    fillPath(
      'accent',
      'M0 143a16 16 0 0 1 28 0a15 15 0 0 1 26 1a17 17 0 0 1 29-2a14 14 0 0 1 17-3V150H0Z',
    ),
  ],
  sunset: [
    fillPath('accent', 'M15 120a36 36 0 0 1 72 0Z', 0.2),
    fillPath('accent', 'M26 120a25 25 0 0 1 50 0Z'),
    fillPath('base', 'M0 120H100V150H0Z', 0.6),
    strokePath('accent', 'M28 125H74M35 131H67M41 137H61M47 143H55', 2.2, 0.8),
    strokePath('text', drawBird(73, 85, 6) + drawBird(85, 95, 4) + drawBird(24, 91, 4.5), 1.1),
  ],
  bareTree: [
    fillPath('accent', drawCircle(52, 110, 37), 0.18),
    fillPath('accent', drawCircle(52, 110, 28)),
    strokePath(
      'base',
      'M50 122 37 110 33 97M37 110 25 108M52 114 64 103 67 90M64 103 77 100M51 108 46 96 49 85M52 127 68 119 78 120',
      1.6,
    ),
    fillPath('base', 'M0 146Q24 138 44 139Q50 126 50 104Q55 124 57 139Q80 139 100 146V150H0Z'),
  ],
  road: [
    fillPath('accent', drawCircle(54, 100, 25), 0.2),
    fillPath('text', drawCircle(54, 100, 13)),
    fillPath('midtone', 'M0 100Q26 94 54 108Q80 96 100 102V150H0Z'),
    fillPath('accent', 'M0 126Q40 108 100 122V150H0Z'),
    fillPath('text', 'M54 108C34 116 82 122 58 150H28C72 126 28 118 54 108Z', 0.85),
  ],
};
