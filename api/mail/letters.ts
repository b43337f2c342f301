import type { Language } from '../../domain/auth';
import { fillIn, wordTime } from '../../domain/events/wording';
import type { Alert } from '../alerts/alert';
import en from './locales/en.json';
import ptBR from './locales/pt-BR.json';
import type { Letter } from './mailer';

/** Letters are plain text, so that an account's label can never become markup. */

const LOCALES: Record<Language, typeof en> = { en, 'pt-BR': ptBR };

export function codeLetter(code: string, minutes: number, language: Language): Letter {
  const { subject, text } = LOCALES[language].code;
  return { subject, text: fillIn(text, { code, minutes }) };
}

export function alertLetter({ title, body, label, event, reader }: Alert): Letter {
  const { text } = LOCALES[reader.language].alert;
  return { subject: title, text: fillIn(text, { body, label, time: wordTime(event.at, reader) }) };
}
