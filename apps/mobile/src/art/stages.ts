import type { Stage } from '@potato/core';
import { overlay, type Drawing } from './drawing.ts';

const ridge: Drawing = [
  ...Array.from({ length: 9 }, () => '................'),
  '...ooooooooo....',
  '.oobbbbbbbbboo..',
  'obbbbbbbbbbbbbo.',
  'obbbbbbbbbbbbbo.',
  'obbbbbbbbbbbbbo.',
  'obbbbbbbbbbbbbo.',
  '.ooooooooooooo..',
];

// prettier-ignore
const shoot: Drawing = [
  '...............',
  '...............',
  '...............',
  '...............',
  '...............',
  '...............',
  '.....hh.hh.....',
  '......ggg......',
  '.......g.......',
  '.......g.......',
  '.......t.......',
  '.......t.......',
  '......lpp......',
  '......pps......',
];

// prettier-ignore
const youngPlant: Drawing = [
  '...............',
  '...............',
  '.......d.......',
  '......dhd......',
  '..ddd.dgd.ddd..',
  '.dhhgddgddghhd.',
  '..dggmgggmggd..',
  '...ddddgdddd...',
  '......dgd......',
  '.......g.......',
  '.......t.......',
  '.....ttttt.....',
  '....t..t..t....',
  '.......t.......',
];

// prettier-ignore
const canopy: Drawing = [
  '......ddd......',
  '.....dhhgd.....',
  '..ddddhggdddd..',
  '.dhhgddgddghhd.',
  '..dggggggggmd..',
  '.dddmmdgdmmddd.',
  'dhhgdddgdddghhd',
  '.dggmgggggmmgd.',
  '..dddddgddddd..',
  '.......g.......',
];

const FADED: Record<string, string> = { h: 'y', g: 'y', m: 's', d: 'e' };
const fadedCanopy = canopy.map((row) => row.replace(/[hgmd]/g, (ink) => FADED[ink] ?? ink));

// prettier-ignore
const smallTubers: Drawing = [
  '.......t.......',
  '....ttttttt....',
  '..lp...t...lp..',
  '.......lp......',
];

// prettier-ignore
const largeTubers: Drawing = [
  '.....ttttt.....',
  '..llp..t..llp..',
  '.lppps.t.lppps.',
  '..pss.llp.pss..',
  '......pps......',
];

const crate: Drawing = [
  '................',
  '................',
  '................',
  '......oooo......',
  '.....ollppo.....',
  '..oooolpepsooo..',
  '.ollppoppsollpo.',
  '.olpepsooolpeso.',
  '.opppssolpoppso.',
  'oooooooooooooooo',
  'ouuuuuuuuuuuuuuo',
  'obbbbbbbbbbbbbbo',
  'ouuuuuuuuuuuuuuo',
  'obbbbbbbbbbbbbbo',
  'ouuuuuuuuuuuuuuo',
  'oooooooooooooooo',
];

const planted = (plant: Drawing) => overlay(ridge, plant, 0, 0);

export const stageDrawings: Record<Stage, Drawing> = {
  sprouting: planted(shoot),
  vegetative: planted(youngPlant),
  tuber_initiation: planted([...canopy, ...smallTubers]),
  bulking: planted([...canopy, ...largeTubers]),
  maturation: planted([...fadedCanopy, ...largeTubers]),
  harvested: crate,
};
