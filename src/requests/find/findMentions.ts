import type { FoundMentions, Mention, RequestContext } from '../mentions';
import {
  attachNearbyDayParts,
  includeArticles,
  markEndTimes,
  removeUnsupported,
  shareFrames,
} from './applyContext';
import { type Candidate, selectCandidates } from './candidates';
import { detectLanguages } from './detectLanguages';
import { joinTitleRanges } from './joinTitleRanges';
import { listChartCandidates } from './listChartCandidates';
import { parseText } from './parseText';
import { findMembers } from './people/findMembers';
import { findStrangers } from './people/findStrangers';
import { createNameScanner, type NameScanner } from './people/nameScanner';
import { getTeamIndex } from './people/teamIndex';
import { findPresets } from './presets/findPresets';
import { rebaseDependentDays } from './rebaseDependentDays';
import { removePartialDays } from './removePartialDays';
import { settleHomonyms } from './settleHomonyms';
import { splitText, toOriginalSpan } from './splitText';

/** Every mention of `request` but the strangers, who are looked for in what is left. */
export function selectKnownCandidates(
  request: string,
  context: RequestContext,
): { known: Candidate[]; scanner: NameScanner } {
  const text = splitText(request);
  const team = getTeamIndex(context.team);
  const languages = detectLanguages(
    text.words.filter((word) => !team.partsByText.has(word.text)),
    context,
  );
  const chart = parseText(text, languages, context);
  const scanner = createNameScanner(chart, team, languages);

  const chartCandidates = listChartCandidates(chart, languages);
  const chartReading = selectCandidates(chartCandidates);
  const members = findMembers(scanner);
  const presets = findPresets(text, context.presets, languages, [...members, ...chartReading]);
  const names = settleHomonyms([...members, ...presets], chartReading, chart);
  return { known: selectCandidates([...names, ...chartCandidates]), scanner };
}

/** The people, days, hours and lengths that `request` mentions. It errs towards finding too much. */
export function findMentions(request: string, context: RequestContext): FoundMentions {
  const { known, scanner } = selectKnownCandidates(request, context);
  const { text, chart, languages } = scanner;
  const strangers = findStrangers(scanner, known);
  const supported = removeUnsupported(
    [...known, ...strangers].sort((first, second) => first.start - second.start),
    chart,
  );
  const selected = joinTitleRanges(removePartialDays(supported, chart), chart);

  shareFrames(selected, chart);
  rebaseDependentDays(selected, chart);
  attachNearbyDayParts(selected, chart);
  markEndTimes(selected, chart);
  includeArticles(selected, chart);
  const mentions = selected.flatMap((candidate): Mention[] =>
    candidate.mention ? [{ ...candidate.mention, ...toOriginalSpan(text, candidate) }] : [],
  );
  return { mentions, language: languages[0] ?? context.language };
}
