/** The colour of each letter in a pixel drawing. Any other character is left clear. */
export const pixelInks: Record<string, string> = {
  o: '#4A2C14', // potato outline
  p: '#E3B56B', // skin
  l: '#F5D699', // lit skin
  s: '#C48F47', // shaded skin
  e: '#96632B', // eyes of the tuber
  c: '#EE8F72', // cheeks
  k: '#23180F', // face
  w: '#FFFFFF',
  d: '#17450A', // leaf outline
  g: '#4E9A2A', // leaf
  m: '#37791C', // shaded leaf
  h: '#8CCB52', // lit leaf
  y: '#F2C94C', // yellowing
  r: '#B3401E', // damage
  b: '#7A5230', // soil
  t: '#EADBB8', // pale soil
  u: '#C9B183', // low ground
  a: '#6FB7EA', // water
};
