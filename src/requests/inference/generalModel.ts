import type { ChatMessage, CompletionParams, SamplingParams } from '../../ports/llama';
import { buildPlanGrammar } from '../plan/grammar';

export const GREEDY_SAMPLING: SamplingParams = {
  temperature: 0,
  top_k: 1,
  top_p: 1,
  min_p: 0,
  n_probs: 0,
  seed: 0,
};

const INSTRUCTIONS = `Turn a manager's rota request, in any language, into a JSON array of steps. Answer [] if it asks for no change.
Labels: {P1} a person, {D2} days, {H3} hours, {T4} one time, {L5} a length of time, {N6} a number of days.
After a label: {?} not on the team, {~} not the subject, {*} a named shift, {+} several days, {#} a week or month, {1} the same person or day as every other {1}. {/} is a line break.
Steps:
shift|break WHO DAYS HOURS
off|delete|confirm WHO DAYS
swap P P DAYS
cover P P DAYS (the second takes the first one's shift)
start|end WHO DAYS, then T or earlier L or later L
slide WHO DAYS earlier|later L
move WHO D D HOURS
WHO: people, or all and those left out. HOURS: H, T T, T L, like P or like D.
DAYS: days, until D, before D or for N; then within DAYS; then except DAYS.
Leave out what was not said. End a second shift with also and a tentative step with maybe.`;

const EXAMPLES: [pattern: string, plan: string][] = [
  ['{P1} is ill {D2} , {P3} takes over', '[["off","P1","D2"],["cover","P1","P3","D2"]]'],
  ['quizas {P1} trabaje {D2} y {D3} de {H4}', '[["shift","P1","D2","D3","H4","maybe"]]'],
  ['who closes on {D1} ?', '[]'],
  ['alle ausser {P1} gehen am {D2} {L3} fruher', '[["end","all","P1","D2","earlier","L3"]]'],
];

/** The request comes last, so that llama.cpp keeps everything before it cached. */
export function buildChatMessages(pattern: string): ChatMessage[] {
  return [
    { role: 'system', content: INSTRUCTIONS },
    ...EXAMPLES.flatMap(([request, plan]): ChatMessage[] => [
      { role: 'user', content: request },
      { role: 'assistant', content: plan },
    ]),
    { role: 'user', content: pattern },
  ];
}

/** Caches the instructions and examples, which take a general model seconds to evaluate. */
export const WARM_UP_PARAMS: CompletionParams = {
  ...GREEDY_SAMPLING,
  messages: buildChatMessages('hello'),
  enable_thinking: false,
  grammar: buildPlanGrammar([]),
  n_predict: 1,
};
