import { SimulatedRecognizer } from '../../../dev/speech/simulatedRecognizer';
import { prepareDictation } from './prepareDictation';

test.each([
  ['ios', 'en', 'GB', 'en-GB'],
  ['ios', 'en', 'DE', 'en-US'],
  ['ios', 'es', 'US', 'es-US'],
  ['ios', 'hi', 'IN', 'hi-IN'],
  ['ios', 'zh', 'TW', 'zh-CN'],
  ['android', 'zh', null, 'cmn-Hans-CN'],
  ['android', 'pt', 'PT', 'pt-BR'],
])('on %s, language %s in region %s is recognised as %s', async (scenario, language, region, locale) => {
  expect(await prepareDictation(new SimulatedRecognizer(scenario), language, region)).toEqual({
    status: 'ready',
    locale,
  });
});

test('iOS takes another variety when only that one works on the device', async () => {
  const recognizer = new SimulatedRecognizer();
  recognizer.getPlatform = () => ({
    name: 'ios',
    supportsLocaleOnDevice: async (locale) => locale === 'en-US',
  });
  expect(await prepareDictation(recognizer, 'en', 'GB')).toEqual({ status: 'ready', locale: 'en-US' });
});

test.each([
  ['android12', 'en', 'systemTooOld'],
  ['android', 'ar', 'languageUnsupported'],
  ['iosServerOnly', 'en', 'dictationNotSetUp'],
  ['iosUnpatched', 'en', 'noOnDeviceRecognizer'],
])(
  '%s with language %s is refused as %s before the microphone is requested',
  async (scenario, language, problem) => {
    const recognizer = new SimulatedRecognizer(scenario);
    expect(await prepareDictation(recognizer, language, 'GB')).toEqual({ status: 'refused', problem });
    expect(recognizer.permissionRequestCount).toBe(0);
  },
);

test('a failed locale query is a refusal', async () => {
  const recognizer = new SimulatedRecognizer('android');
  recognizer.listLocales = () => Promise.reject(new Error('error_14'));
  expect(await prepareDictation(recognizer, 'en', 'GB')).toEqual({
    status: 'refused',
    problem: 'recognizerFailed',
  });
});

test('a missing Android language pack can be downloaded and then used', async () => {
  const recognizer = new SimulatedRecognizer('androidPackMissing');
  const setup = await prepareDictation(recognizer, 'en', 'GB');
  expect(setup.status).toBe('packMissing');
  await setup.downloadPack();
  expect(await prepareDictation(recognizer, 'en', 'GB')).toEqual({ status: 'ready', locale: 'en-GB' });
});
