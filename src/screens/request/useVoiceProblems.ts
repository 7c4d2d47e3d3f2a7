import { useFormatter } from '../../i18n/FormatterContext';
import type { DictationSetup, VoiceProblem } from '../../requests/voice/prepareDictation';
import { useDevice } from '../../ui/DeviceContext';

interface VoiceProblemHandlers {
  showProblem: (problem: VoiceProblem) => Promise<void>;
  offerLanguagePack: (setup: Extract<DictationSetup, { status: 'packMissing' }>) => Promise<void>;
}

/** Tells the user why nothing was recorded, with the step that resolves it. */
export function useVoiceProblems(languageName: string): VoiceProblemHandlers {
  const { t } = useFormatter();
  const { speech, showDialog, showNotice } = useDevice();
  return {
    async showProblem(problem) {
      const message = t(`voice.problem.${problem}`, { language: languageName });
      if (problem === 'noSpeech' || problem === 'recognizerFailed')
        return showNotice({ kind: 'error', text: message });
      const isPermissionDenied = problem === 'permissionDenied';
      const opensSettings = await showDialog({
        title: t(isPermissionDenied ? 'voice.permissionTitle' : 'voice.unavailableTitle'),
        message,
        cancelLabel: t('common.close'),
        buttons: isPermissionDenied ? [{ label: t('voice.openSettings'), value: true }] : [],
      });
      if (opensSettings) speech.openSettings();
    },

    async offerLanguagePack({ downloadPack }) {
      const isAccepted = await showDialog({
        title: t('voice.packTitle', { language: languageName }),
        message: t('voice.packMessage'),
        cancelLabel: t('common.cancel'),
        buttons: [{ label: t('voice.download'), value: true }],
      });
      if (!isAccepted) return;
      showNotice({ kind: 'done', text: t('voice.packDownloading') });
      try {
        if ((await downloadPack()) === 'download_success')
          showNotice({ kind: 'done', text: t('voice.packReady') });
      } catch {
        showNotice({ kind: 'error', text: t('voice.packFailed') });
      }
    },
  };
}
