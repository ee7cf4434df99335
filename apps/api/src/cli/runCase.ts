import type { Finding, RejectReason } from '@potato/core';
import type { Diagnoser, Voice } from '@potato/diagnosis';
import { readFile, stat } from 'node:fs/promises';
import { errorCode } from '../errors.ts';
import type { Case } from './case.schema.ts';

/** More than any photo within the pixel limit needs; it keeps a stray video out of memory. */
const MAX_FILE_BYTES = 400e6;

export interface CaseResult {
  id: Case['id'];
  evaluable: boolean;
  rejectReason: RejectReason | null;
  tips: string[];
  ms: number;
  replies: string[];
  findings: Finding[];
}

async function readPhoto(path: string): Promise<Buffer> {
  const file = await stat(path).catch((error: unknown) => {
    throw errorCode(error) === 'ENOENT' ? new Error(`There is no file at ${path}.`) : error;
  });
  if (file.isDirectory()) throw new Error(`${path} is a folder, not a photo.`);
  if (file.size > MAX_FILE_BYTES) {
    throw new Error(`The file is over the limit of ${MAX_FILE_BYTES / 1e6} MB.`);
  }
  return readFile(path);
}

/** Takes a case through the steps that the API takes: see, conclude, open the chat, reply. */
export async function runCase(diagnoser: Diagnoser, given: Case): Promise<CaseResult> {
  const startedAt = performance.now();
  const elapsed = () => Math.round(performance.now() - startedAt);
  const { id, scope, stage, photo } = given;
  const messages = given.messages ?? [];
  const voice: Voice = { locale: given.lang ?? 'en', units: given.units ?? 'C' };

  const look = photo ? await diagnoser.see(await readPhoto(photo), scope) : null;
  if (look && !look.evaluable) {
    const { rejectReason } = look;
    const { message, tips } = diagnoser.presentRejection(rejectReason, voice.locale);
    const replies = messages.map(() => message);
    return { id, evaluable: false, rejectReason, tips, ms: elapsed(), replies, findings: [] };
  }

  const sight = look?.sight ?? null;
  const evidence = diagnoser.startCase({ scope, stage, sight, weather: given.weather ?? [] });
  let turn =
    messages.length > 0
      ? diagnoser.openChat(evidence, voice)
      : { evidence, verdict: diagnoser.conclude(evidence) };
  const replies: string[] = [];
  for (const message of messages) {
    const next = await diagnoser.chat(turn.evidence, message, voice);
    replies.push(next.reply);
    turn = next;
  }
  const { findings } = diagnoser.present(turn.verdict, voice);
  return { id, evaluable: true, rejectReason: null, tips: [], ms: elapsed(), replies, findings };
}
