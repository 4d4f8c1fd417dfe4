// Redraws the app's icon and splash image from the brand mark: `npx tsx scripts/draw-icons.ts`.
import sharp from 'sharp';
import { mark } from '../apps/mobile/theme/mark';

const toes = mark.toes.map(
  ({ cx, cy, rx, ry, transform }) =>
    `<ellipse cx="${cx}" cy="${cy}" rx="${rx}" ry="${ry}" transform="${transform}"/>`,
);
const ground = `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${mark.gradient[0]}"/><stop offset="1" stop-color="${mark.gradient[1]}"/></linearGradient><rect width="100" height="100" fill="url(#sky)"/>`;

async function draw(name: string, scale: number, background = ''): Promise<void> {
  const margin = 50 * (1 - scale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">${background}<g fill="#fff" transform="translate(${margin} ${margin}) scale(${scale})"><path d="${mark.pad}"/>${toes.join('')}</g></svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(`apps/mobile/assets/${name}.png`);
}

await draw('icon', 0.78, ground);
// Android masks an adaptive icon to its middle two thirds.
await draw('mark', 0.56);
