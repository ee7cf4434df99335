import sharp from 'sharp';
import { colors } from '../constants/colors.ts';
import { inkPaths } from '../src/art/drawing.ts';
import { potato } from '../src/art/potato.ts';

function potatoImage(margin: number) {
  const side = potato.happy.length + 2 * margin;
  const paths = inkPaths(potato.happy).map(
    ({ fill, path }) => `<path fill="${fill}" d="${path}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"
    viewBox="${-margin} ${-margin} ${side} ${side}" shape-rendering="crispEdges">${paths.join('')}</svg>`;
  return sharp(Buffer.from(svg));
}

void potatoImage(4).flatten({ background: colors.tint }).toFile('assets/icon.png');
// Android crops the outer third of an adaptive icon.
void potatoImage(10).toFile('assets/potato.png');
