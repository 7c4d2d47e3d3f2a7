import type { Mention, RequestContext, Span } from '../mentions';
import type { LabelledMention } from '../pattern';
import type { Label } from '../plan/vocabulary';
import type { Answer, Draft } from '../proposal';

/** What every part of the resolver reads. */
export interface Scope {
  draft: Pick<Draft, 'text' | 'mentions' | 'answers'>;
  context: RequestContext;
}

export function findMention<Type extends Mention['type']>(
  { draft }: Scope,
  label: Label | undefined,
  ...types: Type[]
): (LabelledMention & { type: Type }) | undefined {
  const mention = draft.mentions.find((candidate) => candidate.label === label);
  return types.some((type) => type === mention?.type)
    ? (mention as LabelledMention & { type: Type })
    : undefined;
}

export function findAnswer<Kind extends Answer['kind']>(
  { draft }: Scope,
  questionId: string,
  kind: Kind,
): Extract<Answer, { kind: Kind }> | undefined {
  const answer = draft.answers[questionId];
  return answer?.kind === kind ? (answer as Extract<Answer, { kind: Kind }>) : undefined;
}

export function listSpans({ draft }: Scope, labels: readonly Label[]): Span[] {
  return draft.mentions
    .filter(({ label }) => labels.includes(label))
    .map(({ start, end }) => ({ start, end }))
    .sort((first, second) => first.start - second.start);
}
