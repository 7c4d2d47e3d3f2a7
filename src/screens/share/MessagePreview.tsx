import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { RotaTable } from '../../formats/exports/rotaTable';
import { useFormatter } from '../../i18n/FormatterContext';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useDevice } from '../../ui/DeviceContext';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useShareAction } from './useShareAction';

const LINES_PER_PAGE = 100;

export function MessagePreview({ message }: { message: string }): ReactNode {
  const { t } = useFormatter();
  const [lineCount, setLineCount] = useState(LINES_PER_PAGE);
  const lines = message.split('\n');
  return (
    <Section title={t('share.preview')}>
      <Text variant="caption" style={styles.message}>
        {lines.slice(0, lineCount).join('\n')}
      </Text>
      {lines.length > lineCount && (
        <ListRow
          color="accent"
          title={t('share.showMore')}
          onPress={() => setLineCount(lineCount + LINES_PER_PAGE)}
        />
      )}
    </Section>
  );
}

/** Copy and Share for the `message` that was written from `rota`. Null disables both. */
export function MessageButtons({ rota, message }: { rota: RotaTable | null; message: string }): ReactNode {
  const { t } = useFormatter();
  const { showNotice } = useDevice();
  const shareAction = useShareAction(rota, (_rota, outbox) => outbox.shareText(message));
  const copyAction = useShareAction(rota, async (_rota, outbox) => {
    await outbox.copyText(message);
    showNotice({ kind: 'done', text: t('share.copied') });
  });
  return (
    <ButtonRow>
      <Button variant="secondary" label={t('share.copy')} icon={Copy} {...copyAction} />
      <Button label={t('share.submit')} icon={Share} {...shareAction} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ message: { padding: SPACING.lg, fontSize: 14, lineHeight: 20 } });
