import { readFileSync } from 'node:fs';
import { LABELS, LOCALES, SCOPES, STAGES, type Finding } from '@potato/core';
import type { Diagnoser, Evidence } from '@potato/diagnosis';
import { z } from 'zod';

export const settingSchema = z.object({
  id: z.string(),
  lang: z.enum(LOCALES),
  scope: z.enum(SCOPES),
  stage: z.enum(STAGES).optional(),
});

export const chatCaseSchema = settingSchema.extend({
  messages: z.array(z.string()),
  expect: z.array(z.enum(LABELS)),
});

export const readLines = <Schema extends z.ZodType>(
  path: string,
  schema: Schema,
): z.infer<Schema>[] =>
  readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map((line) => schema.parse(JSON.parse(line)));

/** A chat with no photo, driven through the same calls as the API and `replay`. */
export class Chat {
  readonly replies: string[] = [];
  private readonly diagnoser: Diagnoser;
  private readonly voice;
  private evidence: Evidence;

  constructor(diagnoser: Diagnoser, { lang, scope, stage }: z.infer<typeof settingSchema>) {
    this.diagnoser = diagnoser;
    this.voice = { locale: lang, units: 'C' } as const;
    this.evidence = diagnoser.openChat(
      diagnoser.startCase({ scope, stage, sight: null }),
      this.voice,
    ).evidence;
  }

  async send(text: string): Promise<void> {
    const { evidence, reply } = await this.diagnoser.chat(
      this.evidence,
      { text, contextTags: [] },
      this.voice,
    );
    this.evidence = evidence;
    this.replies.push(reply);
  }

  get question() {
    return this.diagnoser.presentChat(this.evidence, this.voice).question;
  }

  get findings(): Finding[] {
    return this.diagnoser.present(this.diagnoser.conclude(this.evidence), this.voice).findings;
  }
}
