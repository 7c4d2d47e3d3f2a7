import type { SpeechRecognizer } from '../../src/ports/speech';
import { SimulatedRecognizer, SPEECH_SCENARIOS, type SpeechScenario } from '../speech/simulatedRecognizer';
import { createElement, showNotice } from './dialogs';

const SCENARIO_PARAMETER = 'speech';

function readScenario(): SpeechScenario {
  const name = new URLSearchParams(location.search).get(SCENARIO_PARAMETER) ?? '';
  return name in SPEECH_SCENARIOS ? (name as SpeechScenario) : 'ios';
}

/**
 * A browser's own recogniser sends audio to a server, so a panel replaces the microphone: what is typed
 * there is heard. The panel stays open while a failing phone is selected, which `?speech=NAME` also does.
 */
export function createBrowserRecognizer(): SpeechRecognizer {
  const recognizer = new SimulatedRecognizer(readScenario());
  const input = createElement('input', {
    ariaLabel: 'Spoken words',
    placeholder: 'Type what is said. Enter is a pause.',
  });
  const select = createElement('select', { ariaLabel: 'Simulated phone' });
  select.append(
    ...Object.entries(SPEECH_SCENARIOS).map(([name, description]) => new Option(description, name)),
  );
  select.value = recognizer.scenario;
  const panel = createElement('aside', { className: 'speech', ariaLabel: 'Simulated microphone' });
  panel.append(createElement('strong', { textContent: 'Simulated microphone' }), input, select);
  document.body.append(panel);

  const updatePanel = (): void => {
    input.hidden = recognizer.recording === null;
    panel.hidden = input.hidden && recognizer.scenario === 'ios';
    if (input.hidden) input.value = '';
    else input.focus();
  };
  input.addEventListener('input', () => recognizer.hearWords(input.value));
  input.addEventListener('keydown', ({ key }) => {
    if (key !== 'Enter') return;
    recognizer.finishPhrase();
    input.value = '';
  });
  select.addEventListener('change', () => {
    recognizer.scenario = select.value as SpeechScenario;
    updatePanel();
  });
  recognizer.addListener(updatePanel);
  recognizer.openSettings = () =>
    showNotice({ kind: 'done', text: 'A phone opens the app’s settings here.' });
  updatePanel();
  return recognizer;
}
