import type { Reading } from './reading.ts';

const PALA = /\bpaa?la\b|\bpaa?le (se|ki|ka)\b|पाल[ाे]/;
const ICE =
  /\b(ice|frost|hela\w+|helo|gea\w+|geou|baa?ra?[fp]h?|jam\w*|papdi|parat)\b|बर्फ|जम|पपडी|परत/;
const EVEN = 0.5;

/** Hindi also says pala for the cold fog that brings blight, so without a word of ice both stay open. */
export function doubtPala(reading: Reading, normalised: string): Reading {
  const { frost_night: frost } = reading.facts;
  if (
    frost?.value !== 'yes' ||
    frost.celsius !== undefined ||
    !PALA.test(normalised) ||
    ICE.test(normalised)
  )
    return reading;
  const { frost: frostShare = 0, late_blight: blightShare = 0 } = reading.causes;
  return {
    ...reading,
    facts: { ...reading.facts, frost_night: { ...frost, certainty: EVEN * frost.certainty } },
    causes: {
      ...reading.causes,
      frost: EVEN * frostShare,
      late_blight: blightShare + EVEN * frostShare,
    },
  };
}
