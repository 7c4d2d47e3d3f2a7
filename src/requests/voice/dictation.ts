import type { SpeechEvent, SpeechRecognizer } from '../../ports/speech';
import type { Employee, Preset } from '../../schedule/types';
import type { VoiceProblem } from './prepareDictation';

export const MAX_DURATION_MS = 60_000;
export const FIRST_WORD_TIMEOUT_MS = 10_000;
/** A pause of this length ends the recording, so that a request takes one tap. */
export const SILENCE_TIMEOUT_MS = 3_000;
/** How long the recogniser gets to deliver its last result after a stop. */
export const STOP_TIMEOUT_MS = 2_000;
/** Apple's documented limit for contextual strings. */
const MAX_HINT_COUNT = 100;

/** Any other code is `recognizerFailed`. `network` is among them: on-device it means that a local process died. */
const PROBLEMS_BY_ERROR_CODE: Record<string, VoiceProblem> = {
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'dictationNotSetUp',
  'language-not-supported': 'dictationNotSetUp',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
};

export interface DictationOptions {
  locale: string;
  hints: string[];
  /** Called with all the words so far. */
  onTranscript: (transcript: string) => void;
  /** Exactly one of these two is called, unless the dictation is cancelled. */
  onComplete: (transcript: string) => void;
  onProblem: (problem: VoiceProblem) => void;
}

/** The words that a recogniser would not expect: names, then aliases, then presets. */
export function listSpeechHints(employees: readonly Employee[], presets: readonly Preset[]): string[] {
  const hints = [
    ...employees.map(({ name }) => name),
    ...employees.flatMap(({ aliases }) => aliases),
    ...presets.map(({ name }) => name),
  ];
  return [...new Set(hints)].slice(0, MAX_HINT_COUNT);
}

/** One recording. Words that were heard before an error are kept. */
export class Dictation {
  private readonly finalParts: string[] = [];
  private interimPart = '';
  private hasStarted = false;
  private state: 'recording' | 'stopping' | 'ended' = 'recording';
  private durationTimer: ReturnType<typeof setTimeout> | undefined;
  /** Waits for the next word while recording, and for the `end` event while stopping. */
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private removeListener: (() => void) | undefined;

  constructor(
    private readonly recognizer: SpeechRecognizer,
    private readonly options: DictationOptions,
  ) {}

  start(): void {
    const { locale, hints } = this.options;
    this.removeListener = this.recognizer.addListener((event) => this.handleEvent(event));
    this.durationTimer = setTimeout(() => this.stop(), MAX_DURATION_MS);
    this.restartIdleTimer(() => this.stop(), FIRST_WORD_TIMEOUT_MS);
    this.recognizer.start({ locale, hints });
  }

  stop(): void {
    if (this.state !== 'recording') return;
    this.state = 'stopping';
    this.restartIdleTimer(() => {
      this.reportResult('noSpeech');
      this.recognizer.abort();
    }, STOP_TIMEOUT_MS);
    this.recognizer.stop();
  }

  cancel(): void {
    if (this.state === 'ended') return;
    this.releaseResources();
    this.recognizer.abort();
  }

  private handleEvent(event: SpeechEvent): void {
    // The `aborted` error and an `end` before `start` come from the previous, cancelled recording.
    if (event.type === 'start') this.hasStarted = true;
    else if (event.type === 'result') this.addResult(event.transcript.trim(), event.isFinal);
    else if (event.type === 'end' && this.hasStarted) this.reportResult('noSpeech');
    else if (event.type === 'error' && event.code !== 'aborted')
      this.reportResult(PROBLEMS_BY_ERROR_CODE[event.code] ?? 'recognizerFailed');
  }

  private addResult(part: string, isFinal: boolean): void {
    const previousTranscript = this.getTranscript();
    // At a stop, the last final result can come again, or come empty while interim words are pending.
    const isRepeat = isFinal && this.interimPart === '' && part === this.finalParts.at(-1);
    if (part !== '' && !isRepeat) this.interimPart = part;
    if (isFinal && this.interimPart !== '') {
      this.finalParts.push(this.interimPart);
      this.interimPart = '';
    }
    if (this.getTranscript() === previousTranscript) return;
    this.options.onTranscript(this.getTranscript());
    if (this.state === 'recording') this.restartIdleTimer(() => this.stop(), SILENCE_TIMEOUT_MS);
  }

  private getTranscript(): string {
    return [...this.finalParts, this.interimPart].join(' ').trim();
  }

  private reportResult(problemWithoutWords: VoiceProblem): void {
    this.releaseResources();
    const transcript = this.getTranscript();
    if (transcript === '') this.options.onProblem(problemWithoutWords);
    else this.options.onComplete(transcript);
  }

  private restartIdleTimer(onTimeout: () => void, timeoutMs: number): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(onTimeout, timeoutMs);
  }

  private releaseResources(): void {
    this.state = 'ended';
    clearTimeout(this.durationTimer);
    clearTimeout(this.idleTimer);
    this.removeListener?.();
  }
}
