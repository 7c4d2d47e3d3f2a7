import type { Mention, RequestContext, Span } from '../mentions';
import type { Label } from '../plan/vocabulary';
import type { Answer, Draft } from '../proposal';

/** What every part of the resolver reads. */
export interface Scope {
  draft: Draft;
  context: RequestContext;
}

export function findMention<Type extends Mention['type']>(
  { draft }: Scope,
  label: Label | undefined,
  ...types: Type[]
): Extract<Mention, { type: Type }> | undefined {
  const mention: Mention | undefined = draft.mentions.find((candidate) => candidate.label === label);
  return types.some((type) => type === mention?.type)
    ? (mention as Extract<Mention, { type: Type }>)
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
    .map(({ start, end }) => ({ start, end }));
}
