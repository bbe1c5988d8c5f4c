import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Disc } from './disc';
import type { Palette } from './palettes';

// Each layout draws on a 100 × 100 canvas, and leaves the top left corner free for the year.

interface LayoutProps {
  palette: Palette;
}

function repeatPath(count: number, createSegment: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createSegment(index)).join('');
}

/** A row of half circles, 25 units apart. */
function createArchesPath(firstX: number, y: number, radius: number): string {
  return repeatPath(
    5,
    (index) => `M${firstX + index * 25 - radius} ${y}a${radius} ${radius} 0 0 1 ${2 * radius} 0`,
  );
}

const WAVE_ROWS = [76, 84, 92, 100, 108].map((y, index) => {
  const firstX = (index % 2) * 12.5;
  return [13, 9, 5].map((radius) => createArchesPath(firstX, y, radius)).join('');
});

function WavesLayout({ palette }: LayoutProps): ReactNode {
  return (
    <>
      <Disc x={60} y={49} radius={31} palette={palette} />
      {WAVE_ROWS.map((path) => (
        <Path key={path} d={path} fill={palette.shade} stroke={palette.paper} strokeWidth={0.8} />
      ))}
    </>
  );
}

function MountainLayout({ palette }: LayoutProps): ReactNode {
  return (
    <>
      <Disc x={69} y={40} radius={25} palette={palette} />
      <Path d="M0 82Q22 68 33 45H45Q62 78 100 88V100H0Z" fill={palette.shade} />
      <Path
        d="M33 45H45Q49 53 54 59L47 56L44 62L39 56L33 62L31 56L24 60Q29 53 33 45Z"
        fill={palette.paper}
      />
      <Path
        d="M62 73H104M74 80H104M-4 90H26"
        stroke={palette.accent}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </>
  );
}

const STRIPES_PATH = repeatPath(9, (index) => `M${index * 12 - 1} 24h6v76h-6Z`);

function DieCutLayout({ palette }: LayoutProps): ReactNode {
  return (
    <>
      <Rect y={24} width={100} height={76} fill={palette.paper} />
      <Path d={STRIPES_PATH} fill={palette.background} />
      <Rect width={100} height={24} fill={palette.shade} />
      <Circle cx={50} cy={61} r={33} fill={palette.paper} />
      <Disc x={50} y={61} radius={30} palette={palette} />
    </>
  );
}

const RAY_COUNT = 14;
const RAYS_PATH = repeatPath(RAY_COUNT, (index) => {
  const corners = [index, index + 0.5].map((step) => {
    const angle = (2 * Math.PI * step) / RAY_COUNT;
    return `${Math.round(120 * Math.cos(angle))} ${Math.round(120 * Math.sin(angle))}`;
  });
  return `M0 0L${corners.join('L')}Z`;
});

function SpotlightLayout({ palette }: LayoutProps): ReactNode {
  return (
    <>
      <Path d={RAYS_PATH} transform="translate(56 59)" fill={palette.shade} fillOpacity={0.55} />
      <Circle cx={56} cy={59} r={35} fill={palette.shade} />
      <Circle
        cx={56}
        cy={59}
        r={31.83}
        fill="none"
        stroke={palette.paper}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeDasharray={[0.1, 7.9]}
      />
      <Disc x={56} y={59} radius={28} palette={palette} />
    </>
  );
}

function RibbonLayout({ palette }: LayoutProps): ReactNode {
  return (
    <>
      <G fill="none" strokeWidth={6.2}>
        <Path d="M0 82H44A31 31 0 0 0 75 51V0" stroke={palette.paper} />
        <Path d="M0 88H44A37 37 0 0 0 81 51V0" stroke={palette.accent} />
        <Path d="M0 94H44A43 43 0 0 0 87 51V0" stroke={palette.shade} />
      </G>
      <Disc x={43} y={50} radius={26} palette={palette} />
    </>
  );
}

const SKYLINE_PATH = 'M0 100V72H12V80H34V66H48V76H58V62H72V78H84V68H100V100Z';
const TOWER_PATH = 'M23 26L25 50H27V54H25.5Q27 72 33 86H28Q23 74 18 86H13Q19 72 20.5 54H19V50H21Z';
const WINDOWS_PATH = 'M38 71v18M44 71v12M62 67v24M68 73v18M89 73v12M95 73v18M5 77v12';

function SkylineLayout({ palette }: LayoutProps): ReactNode {
  return (
    <>
      <Disc x={66} y={43} radius={27} palette={palette} />
      <Path d={TOWER_PATH} fill={palette.paper} />
      <Path d={SKYLINE_PATH} fill={palette.shade} />
      <Path d={WINDOWS_PATH} stroke={palette.accent} strokeWidth={2.4} strokeDasharray={[3, 3]} />
    </>
  );
}

const KEY_GAPS_PATH = repeatPath(9, (index) => `M${10 + index * 10} 70v30`);
const BLACK_KEYS_PATH = [10, 20, 40, 50, 60, 80, 90].map((x) => `M${x} 70v18`).join('');

function KeyboardLayout({ palette }: LayoutProps): ReactNode {
  return (
    <>
      <Disc x={60} y={52} radius={33} palette={palette} />
      <Rect y={70} width={100} height={30} fill={palette.paper} />
      <Path d={KEY_GAPS_PATH} stroke={palette.shade} strokeWidth={0.6} />
      <Path d={BLACK_KEYS_PATH} stroke={palette.shade} strokeWidth={6} />
      <Rect y={68} width={100} height={3} fill={palette.accent} />
    </>
  );
}

const PETALS_PATH = repeatPath(5, (index) => {
  const angle = (2 * Math.PI * index) / 5;
  const left = (6 * Math.sin(angle) - 4.2).toFixed(1);
  const y = (-6 * Math.cos(angle)).toFixed(1);
  return `M${left} ${y}a4.2 4.2 0 1 0 8.4 0a4.2 4.2 0 1 0 -8.4 0`;
});
const BLOSSOM_TRANSFORMS = [
  'translate(22 72) scale(1.3)',
  'translate(52 84) rotate(30)',
  'translate(13 44) rotate(15) scale(0.7)',
];

function BlossomLayout({ palette }: LayoutProps): ReactNode {
  return (
    <>
      <Disc x={64} y={46} radius={30} palette={palette} />
      <Path
        d="M-2 94L22 74L13 46M14 81L52 86L80 92"
        fill="none"
        stroke={palette.shade}
        strokeWidth={3}
        strokeLinecap="round"
      />
      {BLOSSOM_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path d={PETALS_PATH} fill={palette.paper} />
          <Circle r={3} fill={palette.accent} />
        </G>
      ))}
    </>
  );
}

export const LAYOUTS = [
  WavesLayout,
  MountainLayout,
  DieCutLayout,
  SpotlightLayout,
  RibbonLayout,
  SkylineLayout,
  KeyboardLayout,
  BlossomLayout,
];
