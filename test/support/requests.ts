import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, typeText } from './renderApp';

export const REQUEST_FIELD_LABEL = 'Tell me the change…';

export function listProposalLines() {
  return screen.queryAllByTestId('proposal-line');
}

function waitForReply() {
  return waitFor(() => expect(screen.queryAllByText('Reading…')).toHaveLength(0));
}

/** Types and sends `text`, and resolves the lines of its proposal. */
export async function sendRequest(text) {
  await typeText(REQUEST_FIELD_LABEL, text);
  await pressButton('Send');
  await waitForReply();
  return listProposalLines();
}
