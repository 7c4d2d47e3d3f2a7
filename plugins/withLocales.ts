import { type ConfigPlugin, withPlugins } from 'expo/config-plugins';

import type { Language } from '../src/schedule/languages';

interface PermissionTexts {
  voice: string;
  photos: string;
}

const PERMISSION_TEXTS: Record<Language, PermissionTexts> = {
  en: {
    voice: 'Lets you say changes to the rota. Speech becomes text on this device, and audio never leaves it.',
    photos: 'Lets you save a picture of the rota to your photos.',
  },
  es: {
    voice:
      'Te permite dictar cambios de turnos. La voz se convierte en texto en este dispositivo y el audio nunca sale de él.',
    photos: 'Te permite guardar una imagen de los turnos en tus fotos.',
  },
  fr: {
    voice:
      'Permet de dicter les changements du planning. La voix est transcrite sur cet appareil et l’audio ne le quitte jamais.',
    photos: 'Permet d’enregistrer une image du planning dans vos photos.',
  },
  de: {
    voice:
      'Zum Diktieren von Änderungen am Dienstplan. Sprache wird auf diesem Gerät in Text umgewandelt, die Aufnahme verlässt es nie.',
    photos: 'Zum Sichern des Dienstplans als Bild in den Fotos.',
  },
  it: {
    voice:
      'Ti permette di dettare le modifiche ai turni. La voce viene trascritta su questo dispositivo e l’audio non lo lascia mai.',
    photos: 'Ti permette di salvare un’immagine dei turni nelle tue foto.',
  },
  pt: {
    voice:
      'Permite ditar alterações na escala. A fala é transcrita neste dispositivo e o áudio nunca sai dele.',
    photos: 'Permite salvar uma imagem da escala nas suas fotos.',
  },
  ru: {
    voice:
      'Позволяет диктовать изменения в графике. Речь распознаётся на этом устройстве, и звук никуда не отправляется.',
    photos: 'Позволяет сохранить изображение графика в «Фото».',
  },
  tr: {
    voice:
      'Vardiya değişikliklerini sesle girmenizi sağlar. Konuşma bu cihazda yazıya çevrilir ve ses cihazdan asla çıkmaz.',
    photos: 'Vardiya çizelgesinin resmini fotoğraflarınıza kaydetmenizi sağlar.',
  },
  ar: {
    voice:
      'يتيح لك إملاء التغييرات على جدول المناوبات. يتحول الكلام إلى نص على هذا الجهاز، ولا يغادره الصوت أبدًا.',
    photos: 'يتيح لك حفظ صورة من جدول المناوبات في صورك.',
  },
  hi: {
    voice: 'इससे आप बोलकर रोस्टर बदल सकते हैं। आवाज़ इसी डिवाइस पर टेक्स्ट में बदलती है और ऑडियो कभी बाहर नहीं जाता।',
    photos: 'इससे आप रोस्टर की तस्वीर अपनी फ़ोटो में सेव कर सकते हैं।',
  },
  ja: {
    voice:
      'シフトの変更を音声で入力するために使用します。音声はこの端末上で文字に変換され、外部には送信されません。',
    photos: 'シフト表の画像を写真に保存するために使用します。',
  },
  ko: {
    voice:
      '근무표 변경 내용을 음성으로 입력하는 데 사용합니다. 음성은 이 기기에서 텍스트로 변환되며 외부로 전송되지 않습니다.',
    photos: '근무표 이미지를 사진에 저장하는 데 사용합니다.',
  },
  zh: {
    voice: '用于通过语音修改排班。语音在本设备上转为文字，音频绝不会离开本设备。',
    photos: '用于将排班表图片保存到照片。',
  },
};

/**
 * The Info.plist entries for one language. The app itself asks only for the microphone, and the share
 * sheet's Save Image asks to add a photo. The App Store requires the other two of any app that links
 * the Speech and Photos frameworks, as expo-speech-recognition and react-native-fs do.
 */
function getUsageDescriptions({ voice, photos }: PermissionTexts): Record<string, string> {
  return {
    NSMicrophoneUsageDescription: voice,
    NSSpeechRecognitionUsageDescription: voice,
    NSPhotoLibraryAddUsageDescription: photos,
    NSPhotoLibraryUsageDescription: photos,
  };
}

/** Declares the interface languages to both systems, with the permission texts in each. */
const withLocales: ConfigPlugin = (config) => {
  const locales = Object.fromEntries(
    Object.entries(PERMISSION_TEXTS).map(([language, texts]) => [
      language === 'zh' ? 'zh-Hans' : language,
      { ios: getUsageDescriptions(texts) },
    ]),
  );
  const infoPlist = { ...config.ios?.infoPlist, ...getUsageDescriptions(PERMISSION_TEXTS.en) };
  return withPlugins({ ...config, locales, ios: { ...config.ios, infoPlist } }, [
    // The app mirrors its own layout, so that the language setting needs no restart.
    ['expo-localization', { supportsRTL: false, supportedLocales: Object.keys(locales) }],
  ]);
};

export default withLocales;
