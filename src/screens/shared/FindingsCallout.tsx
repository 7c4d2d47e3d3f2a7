import type { ReactNode } from 'react';

import { describeFindings } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import type { Finding } from '../../schedule/rules/finding';
import { Callout } from '../../ui/Callout';

interface FindingsCalloutProps {
  tone: 'warning' | 'error';
  findings: readonly Finding[] | undefined;
}

/** One line for each finding; nothing when there are none. */
export function FindingsCallout({ tone, findings = [] }: FindingsCalloutProps): ReactNode {
  const formatter = useFormatter();
  return (
    findings.length > 0 && <Callout tone={tone} message={describeFindings(findings, formatter).join('\n')} />
  );
}
