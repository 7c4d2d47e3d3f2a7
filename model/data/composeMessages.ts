import type { Language } from '../../src/schedule/languages';
import type { Composer } from './composer';
import { concatenateExamples } from './editExample';
import type { Example } from './examples';

const EMAIL_HEADERS: Record<Language, [from: string, to: string, subject: string]> = {
  en: ['From', 'To', 'Subject'],
  es: ['De', 'Para', 'Asunto'],
  fr: ['De', 'À', 'Objet'],
  de: ['Von', 'An', 'Betreff'],
  it: ['Da', 'A', 'Oggetto'],
  pt: ['De', 'Para', 'Assunto'],
  ru: ['От', 'Кому', 'Тема'],
  tr: ['Kimden', 'Kime', 'Konu'],
  ar: ['من', 'إلى', 'الموضوع'],
  hi: ['प्रेषक', 'सेवा में', 'विषय'],
  ja: ['差出人', '宛先', '件名'],
  ko: ['보낸 사람', '받는 사람', '제목'],
  zh: ['发件人', '收件人', '主题'],
};

function composeChatPassage(composer: Composer): Example {
  const { random } = composer;
  if (random.drawBoolean(0.45)) return composer.drawExample('chat');
  const message = random.drawBoolean(0.6) ? composer.drawAside() : composer.drawExample('joinable');
  return { ...message, parts: [composer.createSlot('P'), ': ', ...message.parts] };
}

/** A group chat of several threads, between messages whose sender's shifts do not change. */
export function composeChat(composer: Composer): Example {
  const length = composer.random.drawInteger(2, 5);
  return concatenateExamples(
    Array.from({ length }, () => composeChatPassage(composer)),
    () => '\n',
  );
}

export function composeEmail(composer: Composer): Example {
  const { language, random } = composer;
  const [from, to, subject] = EMAIL_HEADERS[language];
  const parts = [
    `${from}: `,
    composer.createSlot('P'),
    `\n${to}: `,
    composer.createSlot('P'),
    `\n${subject}: `,
    ...composer.drawFragment('title').parts,
  ];
  const requests = Array.from({ length: random.drawInteger(1, 5) }, () => composer.drawExample('joinable'));
  return concatenateExamples(
    [{ parts, plan: [] }, ...requests, composer.drawFragment('signoff')],
    () => '\n',
  );
}
