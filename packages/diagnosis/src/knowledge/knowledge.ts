import { SUSPECTS, type Suspect } from '@potato/core';
import { z } from 'zod';
import { CAUSE_IDS, type CauseId, type FactId } from '../ids.ts';
import {
  causeSchema,
  choiceSchema,
  FACT_GROUPS,
  factSchema,
  textSchema,
  TOPICS,
  type FactGroup,
  type Text,
  type Topic,
} from './knowledge.schema.ts';
import { readData } from './readData.ts';

export interface Fact extends z.infer<typeof factSchema> {
  id: FactId;
  group: FactGroup;
}

export interface Cause extends Omit<z.infer<typeof causeSchema>, 'facts' | 'answers'> {
  id: CauseId;
  /** How often each listed fact holds when this is the cause. */
  likelihoods: Map<FactId, number>;
  answers: Record<Topic, Text>;
}

/** A question whose answers are facts. */
export interface Choice extends z.infer<typeof choiceSchema> {
  id: string;
}

export interface Knowledge {
  causes: Cause[];
  facts: Map<FactId, Fact>;
  choices: Map<string, Choice>;
  cause(id: CauseId): Cause;
  fact(id: FactId): Fact;
}

const FREQUENCIES = [
  ['always', 0.9],
  ['usually', 0.7],
  ['sometimes', 0.35],
  ['seldom', 0.12],
] as const;
const RARELY = 0.02;

export const asSuspect = (id: CauseId): Suspect | null =>
  SUSPECTS.find((suspect) => suspect === id) ?? null;

function required<Key, Value>(entries: Map<Key, Value>, key: Key, where: string): Value {
  const value = entries.get(key);
  if (value === undefined) throw new Error(`"${String(key)}" is not in data/${where}`);
  return value;
}

function readEntries<Schema extends z.ZodType>(file: string, schema: Schema) {
  return Object.entries(readData(file, z.record(z.string(), schema)));
}

function readCause(
  id: CauseId,
  vocabulary: Map<FactId, Fact>,
  commonAnswers: Map<string, Text>,
): Cause {
  const { facts, answers, ...cause } = readData(
    `${asSuspect(id) ? 'suspects' : 'causes'}/${id}.yaml`,
    causeSchema,
  );
  const ownOrCommon = (topic: Topic) => {
    const answer = answers[topic];
    return typeof answer === 'string'
      ? required(commonAnswers, `${topic}/${answer}`, 'answers')
      : answer;
  };
  return {
    ...cause,
    id,
    likelihoods: new Map([
      ...FREQUENCIES.flatMap(([word, rate]) => facts[word].map((fact) => [fact, rate] as const)),
      ...facts.rarely.map(
        (fact) =>
          [fact, Math.min(RARELY, required(vocabulary, fact, 'facts').background / 2)] as const,
      ),
    ]),
    answers: Object.fromEntries(
      TOPICS.map((topic) => [topic, ownOrCommon(topic)]),
    ) as Cause['answers'],
  };
}

export function loadKnowledge(): Knowledge {
  const facts = new Map(
    FACT_GROUPS.flatMap((group) =>
      readEntries(`facts/${group}.yaml`, factSchema).map(([id, fact]) => [
        id,
        { ...fact, id, group },
      ]),
    ),
  );
  const choices = new Map(
    readEntries('choices.yaml', choiceSchema).map(([id, choice]) => [id, { ...choice, id }]),
  );
  const commonAnswers = new Map(
    TOPICS.flatMap((topic) =>
      readEntries(`answers/${topic}.yaml`, textSchema).map(([key, text]) => [
        `${topic}/${key}`,
        text,
      ]),
    ),
  );
  const causes = new Map(CAUSE_IDS.map((id) => [id, readCause(id, facts, commonAnswers)]));
  const knowledge: Knowledge = {
    causes: [...causes.values()],
    facts,
    choices,
    cause: (id) => required(causes, id, 'causes'),
    fact: (id) => required(facts, id, 'facts'),
  };
  mentionedFacts(knowledge).forEach(knowledge.fact);
  return knowledge;
}

function mentionedFacts({ causes, facts, choices }: Knowledge): FactId[] {
  return [
    ...causes.flatMap((cause) => [...cause.likelihoods.keys()]),
    ...causes.flatMap((cause) =>
      cause.situations.flatMap(({ given, without }) => [...given, ...without]),
    ),
    ...[...facts.values()].flatMap((fact) => fact.implies),
    ...[...choices.values()].flatMap((choice) => choice.facts),
  ];
}
