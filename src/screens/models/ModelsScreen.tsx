import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useEffect, useState } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { useAppSelector } from '../../store/hooks';
import { selectOfferedRelease } from '../../store/model/modelSelectors';
import { setAiEnabled } from '../../store/model/sessionThunks';
import { useDevice } from '../../ui/DeviceContext';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { Screen } from '../shared/Screen';
import { useRunThunk } from '../shared/useRunThunk';
import { ModelCard } from './ModelCard';
import { useFormatBytes } from './useFormatBytes';

function AiSwitchSection(): ReactNode {
  const { t } = useFormatter();
  const runThunk = useRunThunk();
  const aiEnabled = useAppSelector((state) => state.settings.aiEnabled);
  return (
    <Section footer={t('models.useAiHint')}>
      <SwitchRow
        title={t('models.useAi')}
        value={aiEnabled}
        onChange={(value) => void runThunk(setAiEnabled(value))}
      />
    </Section>
  );
}

function FreeStorageSection(): ReactNode {
  const { t } = useFormatter();
  const formatBytes = useFormatBytes();
  const { modelStorage } = useDevice();
  const installState = useAppSelector((state) => state.model.install.state);
  const [freeBytes, setFreeBytes] = useState<number | null>(null);
  useEffect(() => {
    void modelStorage.getFreeBytes().then(setFreeBytes);
  }, [modelStorage, installState]);

  if (freeBytes === null) return null;
  return (
    <Section>
      <ListRow title={t('models.freeStorage')} value={formatBytes(freeBytes)} />
    </Section>
  );
}

export function ModelsScreen(): ReactNode {
  const { t } = useFormatter();
  const release = useAppSelector(selectOfferedRelease);
  const isEngineSupported = useAppSelector((state) => state.model.isEngineSupported);
  const unavailableReason = isEngineSupported ? 'noRelease' : 'unsupported';
  return (
    <Screen>
      {release ? (
        <>
          <ModelCard release={release} />
          <FreeStorageSection />
          <AiSwitchSection />
        </>
      ) : (
        <EmptyState
          icon={Sparkles}
          title={t(`models.${unavailableReason}Title`)}
          message={t(`models.${unavailableReason}Message`)}
        />
      )}
    </Screen>
  );
}
