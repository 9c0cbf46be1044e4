import { formatHex, interpolate } from 'culori';
import { repeatMarkup } from './paths.js';

export interface Fabric {
  color: string;
  /** A repeating pattern over the color. */
  tile?: { width: number; height: number; markup: string };
}

export function darkenColor(color: string, amount: number): string {
  return formatHex(interpolate([color, '#0e0810'])(amount));
}

export function darkenFabric(fabric: Fabric, amount = 0.22): Fabric {
  return { ...fabric, color: darkenColor(fabric.color, amount) };
}

function createFabric(color: string, width: number, height: number, markup: string): Fabric {
  return { color, tile: { width, height, markup } };
}

function drawRelief(path: string, width: number, opacity: number): string {
  return `<g fill="none" stroke-width="${width}" stroke-linecap="round">
    <path d="${path}" stroke="#fff" opacity="${opacity * 0.5}" transform="translate(${width} 0)"/>
    <path d="${path}" stroke="#2b1a0c" opacity="${opacity}"/></g>`;
}

export function createRib(color: string, spacing = 9): Fabric {
  return createFabric(color, spacing, 20, drawRelief('M2,-5 V25', spacing / 3.6, 0.17));
}

export function createJersey(color: string): Fabric {
  return createFabric(color, 8, 7, drawRelief('M0,0 L4,6 L8,0', 1.2, 0.1));
}

export function createDenim(color: string): Fabric {
  const twill = '<path d="M0,7 L7,0" stroke="#fff" stroke-width="1.7" opacity=".17"/>';
  return createFabric(color, 7, 7, twill);
}

export function createWeave(color: string, size = 7): Fabric {
  const threads = `M0,1 H${size / 2} M${size * 0.7},${size / 2} V${size}`;
  return createFabric(color, size, size, drawRelief(threads, size / 6, 0.17));
}

export function createHerringbone(color: string): Fabric {
  return createFabric(color, 24, 8, drawRelief('M0,0 L12,8 L24,0', 1.8, 0.1));
}

export function createBretonStripes(color: string, stripeColor: string): Fabric {
  return createFabric(color, 50, 38, `<path d="M0,0 H50 V14 H0Z" fill="${stripeColor}"/>`);
}

export function createPinstripes(color: string, stripeColor: string): Fabric {
  return createFabric(color, 13, 50, `<path d="M0,0 V50 H4 V0Z" fill="${stripeColor}"/>`);
}

export function createCheck(color: string, bandColor: string, lineColor: string): Fabric {
  const markup = `<g fill="none"><g stroke="${bandColor}" opacity=".9" stroke-opacity=".55">
    <path d="M24,0 V96" stroke-width="42"/><path d="M0,24 H96" stroke-width="42"/></g>
    <path d="M70,0 V96 M0,70 H96" stroke="${lineColor}" stroke-width="3.5" opacity=".75"/>
    <path d="M24,0 V96 M0,24 H96" stroke="#fff" stroke-width="2" opacity=".35"/></g>`;
  return createFabric(color, 96, 96, markup);
}

export function createCableKnit(color: string): Fabric {
  const twists = repeatMarkup(
    3,
    (index) => `<g transform="translate(0 ${(index - 2) * 36})">
      <path d="M9,0 C-6,40 24,48 41,72 C56,32 26,24 9,0Z" fill="${color}" stroke="${darkenColor(color, 0.28)}" stroke-width="2"/>
      <path d="M12,16 Q16,32 34,48" fill="none" stroke="#fff" stroke-width="7" opacity=".45"/></g>`,
  );
  const mossStitch = repeatMarkup(3, (row) => `M68,${row * 12 + 2} h3 M78,${row * 12 + 8} h3`);
  const markup = `<path d="M0,0 H50 V36 H0Z" fill="${darkenColor(color, 0.13)}"/>${twists}
    ${drawRelief(`M59,-5 V45 M88,-5 V45 ${mossStitch}`, 3.4, 0.14)}`;
  return createFabric(color, 96, 36, markup);
}

export function createFloral(color: string, petalColor: string, leafColor: string): Fabric {
  const petals = repeatMarkup(
    6,
    (index) => `<ellipse cy="-8" rx="4.2" ry="7" transform="rotate(${index * 60})"/>`,
  );
  const flower = `<path d="M6,8 q22,0 24,18 q-20,2 -24,-18 M-6,8 q-4,16 -18,16 q0,-16 18,-16" fill="${leafColor}"/>
    <g fill="${petalColor}">${petals}</g><circle r="3.6" fill="#eab948"/>`;
  const positions = [
    '24 22) rotate(10',
    '82 44) rotate(150) scale(.7',
    '38 82) rotate(250) scale(.85',
    '92 96) rotate(60) scale(.5',
    '70 10) scale(.35',
  ];
  const markup = positions.map((position) => `<g transform="translate(${position})">${flower}</g>`);
  return createFabric(color, 112, 112, markup.join(''));
}
