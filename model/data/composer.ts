import { parseStep } from '../../src/requests/plan/step';
import { getLabelType, isLabel, type Label, type LabelType } from '../../src/requests/plan/vocabulary';
import { appendToGroup } from '../../src/requests/words/appendToGroup';
import type { Language } from '../../src/schedule/languages';
import { listConnectors } from './connectors';
import { listSlots, measureWording, renameLabels } from './editExample';
import { isSlot, parseExample, readExampleRows, type Example, type Slot } from './examples';
import type { Random } from './random';

const MAX_SHORT_WORDING = 42;
const MAX_JOINABLE_WORDING = 130;
const MIN_ASIDE_WORDING = 20;

function isOneLine({ parts }: Example): boolean {
  return parts.every((part) => isSlot(part) || !part.includes('\n'));
}

/** True when the first line starts with a sender, as in "Ana: can't come tomorrow". */
function isChat({ parts: [opening, sender, message] }: Example): boolean {
  return (
    !/[\p{L}\n]/u.test(String(opening)) &&
    isSlot(sender) &&
    getLabelType(sender.label) === 'P' &&
    /^ ?[:：]/.test(String(message))
  );
}

function isShort(example: Example): boolean {
  return example.plan.length > 0 && measureWording(example) <= MAX_SHORT_WORDING;
}

function hasOnePlainDay(example: Example): boolean {
  const steps = example.plan.map(parseStep);
  return (
    listSlots(example, 'D').length === 1 &&
    steps.every(({ days, within }) => !days[0]?.bound && within.length === 0)
  );
}

function startsWithOnlyPerson(example: Example): boolean {
  const [opening, slot, rest] = example.parts;
  const [person, another] = listSlots(example, 'P');
  return (
    opening === '' && slot === person && !another && !person?.isInflected && !/^['’a-z]/.test(String(rest))
  );
}

/** The opening clause of a long request, when it mentions nothing: "the dishwasher is leaking". */
function findAside(example: Example): string | undefined {
  const { parts, plan } = example;
  const isPlainRequest =
    plan.length > 0 && plan.every(([action, ...words]) => action === 'shift' && words.every(isLabel));
  const clause = /^([^,.!?;:\n，。、،।]{8,})[,.!，。、،।](?!\d)/.exec(String(parts[0]))?.[1];
  return isPlainRequest && clause && measureWording({ parts: [clause], plan }) >= MIN_ASIDE_WORDING
    ? clause
    : undefined;
}

const EXAMPLE_TESTS = {
  complete: () => true,
  oneLongDay: (example: Example) => example.plan.length > 0 && hasOnePlainDay(example),
  joinable: (example: Example) => measureWording(example) <= MAX_JOINABLE_WORDING,
  short: isShort,
  personFirstOneDay: (example: Example) =>
    isShort(example) && startsWithOnlyPerson(example) && hasOnePlainDay(example),
  oneDay: (example: Example) => isShort(example) && hasOnePlainDay(example),
  personFirst: (example: Example) => isShort(example) && startsWithOnlyPerson(example),
};

type ExampleKind = keyof typeof EXAMPLE_TESTS;

/** model/examples/README.md describes each kind. */
type FragmentKind =
  | 'title'
  | 'week'
  | 'notice'
  | 'reason'
  | 'remark'
  | 'signoff'
  | 'off'
  | 'delete'
  | 'unchanged'
  | 'maybe'
  | 'break';

/** Supplies one language's examples and slots under fresh labels, so that any of them can be combined. */
export class Composer {
  private labelCount = 0;
  private readonly asides: string[];
  private readonly examplesByKind = new Map<string, Example[]>();
  private readonly fragmentsByKind = new Map<string, Example[]>();

  constructor(
    readonly language: Language,
    private readonly examples: readonly Example[],
    readonly random: Random,
  ) {
    this.asides = examples.flatMap((example) => findAside(example) ?? []);
    // A step without a day would take the day of the request that it is joined to.
    const dated = examples.filter(({ plan }) => plan.every((step) => parseStep(step).days.length > 0));
    const complete = dated.filter(isOneLine);
    this.examplesByKind.set('chat', dated.filter(isChat));
    for (const [kind, test] of Object.entries(EXAMPLE_TESTS))
      this.examplesByKind.set(kind, complete.filter(test));
    for (const row of readExampleRows(language, 'fragments')) {
      const [kind = '', text] = row.split(/: (.*)/);
      appendToGroup(this.fragmentsByKind, kind, parseExample(`${text} => none`));
    }
  }

  createSlot(type: LabelType): Slot {
    this.labelCount += 1;
    return { label: `${type}${this.labelCount}` };
  }

  drawExample(kind: ExampleKind | 'chat' | 'any'): Example {
    return this.drawWithFreshLabels(this.examplesByKind.get(kind) ?? this.examples);
  }

  drawFragment(kind: FragmentKind): Example {
    return this.drawWithFreshLabels(this.fragmentsByKind.get(kind) ?? []);
  }

  private drawWithFreshLabels(examples: readonly Example[]): Example {
    const labels = new Map<Label, Label>();
    return renameLabels(this.random.drawItem(examples), (label) => {
      const freshLabel = labels.get(label) ?? this.createSlot(getLabelType(label)).label;
      labels.set(label, freshLabel);
      return freshLabel;
    });
  }

  /** A sentence that asks for nothing. */
  drawAside(): Example {
    return this.asides.length > 0 && this.random.drawBoolean(0.4)
      ? { parts: [this.random.drawItem(this.asides)], plan: [] }
      : this.drawFragment('notice');
  }

  drawConnector(kind: Parameters<typeof listConnectors>[1]): string {
    return this.random.drawItem(listConnectors(this.language, kind));
  }
}
