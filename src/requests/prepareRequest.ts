import type { Language } from '../schedule/languages';
import { findMentions } from './find/findMentions';
import type { RequestContext, Span } from './mentions';
import { buildPattern, labelMentions, type LabelledMention } from './pattern';
import type { Label } from './plan/vocabulary';
import { splitList } from './splitList';
import { flattenTable } from './tables/flattenTable';

/** What the model reads in one pass. */
export interface Section {
  /** The request with the other sections blanked. The spans of `mentions` are into it. */
  text: string;
  pattern: string;
  /** Numbered from 1 within the section. */
  mentions: LabelledMention[];
  /** The label that each of the section's labels has in the whole request. */
  requestLabels: Map<Label, Label | undefined>;
}

export interface PreparedRequest {
  /** Their spans are into the text as it was entered. */
  mentions: LabelledMention[];
  language: Language;
  /** More than one only for a long list. */
  sections: Section[];
}

function createSection(
  text: string,
  requestMentions: readonly LabelledMention[],
  spans: readonly Span[],
): Section {
  const isInSection = (offset: number): boolean =>
    spans.some(({ start, end }) => offset >= start && offset < end);
  const included = requestMentions.filter((mention) => isInSection(mention.start));
  const mentions = labelMentions(included);
  // Blanking the other sections keeps the offsets of the mentions valid.
  const sectionText = text.replace(/[^ ]/g, (unit, offset: number) => (isInSection(offset) ? unit : ' '));
  return {
    text: sectionText,
    pattern: buildPattern(sectionText, mentions),
    mentions,
    requestLabels: new Map(mentions.map(({ label }, index) => [label, included[index]?.label])),
  };
}

/** Everything that precedes the model. */
export function prepareRequest(enteredText: string, context: RequestContext): PreparedRequest {
  const { text, sourceOffsets } = flattenTable(enteredText, context);
  const found = findMentions(text, context);
  const mentions = labelMentions(found.mentions);
  return {
    mentions: mentions.map((mention) => {
      // The cells of a start and an end can be in either order.
      const offsets = sourceOffsets.slice(mention.start, mention.end);
      return { ...mention, start: Math.min(...offsets), end: Math.max(...offsets) + 1 };
    }),
    language: found.language,
    sections: splitList(text, mentions).map((spans) => createSection(text, mentions, spans)),
  };
}
