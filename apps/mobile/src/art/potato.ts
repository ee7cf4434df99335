import { overlay, type Drawing } from './drawing.ts';

const body: Drawing = [
  '...............dddd.....',
  '......dddd...ddhhhgd....',
  '.....dhhhgd.dhhgggmd....',
  '.....dghggmddhggmmd.....',
  '......dmggmdgmmmdd......',
  '.......dddmgdddd........',
  '..........dgd...........',
  '.......ooodgdoooo.......',
  '.....oolllpmpppppoo.....',
  '....olllllpppppepppo....',
  '...olllpppppppppppppo...',
  '..ollepppppppppppppppo..',
  '..ollppppppppppppppppso.',
  '.ollpppppppppppppppppso.',
  '.olppppppppppppppppppso.',
  '.olppppppppppppppppppso.',
  '.opppccppppppppppccppso.',
  '.oppppppppppppppppppsso.',
  '.osppppppppppppppppsso..',
  '..osppeppppppppppessso..',
  '...osspppppppppssssso...',
  '....oosssssssssssooo....',
  '......ooooooooooo.......',
  '........................',
];

const withFace = (face: Drawing) => overlay(body, face, 7, 12);

// prettier-ignore
export const potato = {
  happy: withFace([
    '..........',
    'wk......wk',
    'kk......kk',
    'kk......kk',
    '...k..k...',
    '....kk....',
  ]),
  curious: withFace([
    '.......ooo',
    'kw........',
    'kk......kw',
    'kk......kk',
    '..........',
    '....kk....',
    '....kk....',
  ]),
  worried: withFace([
    '.oo....oo...a',
    'o........o..a',
    'wk......wk.aaa',
    'kk......kk.aaa',
    '..........',
    '....kk....',
    '...k..k...',
  ]),
  asleep: withFace([
    '..........',
    '..........',
    '..........',
    'kkk....kkk',
    '..........',
    '....kk....',
  ]),
};

export type Mood = keyof typeof potato;
