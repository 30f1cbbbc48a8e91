import {SIGN_IN_CODE} from '../../src/entities/Account/model';
import type {Language} from '../../src/shared/i18n/languages';
import type {Mail} from '../context';

const {minutes} = SIGN_IN_CODE;

const WORDS: Record<Language, {subject: string; advice: string}> = {
  en: {
    subject: 'Your Turnsplit sign-in code',
    advice: `It works once, for ${minutes} minutes. If you did not ask for it, ignore this message.`,
  },
  es: {
    subject: 'Tu código de acceso a Turnsplit',
    advice: `Sirve una sola vez y caduca en ${minutes} minutos. Si no lo has pedido, ignora este mensaje.`,
  },
  pt: {
    subject: 'Seu código de acesso ao Turnsplit',
    advice: `Ele vale uma única vez, por ${minutes} minutos. Se você não o pediu, ignore esta mensagem.`,
  },
  de: {
    subject: 'Dein Anmeldecode für Turnsplit',
    advice: `Er gilt einmal und läuft nach ${minutes} Minuten ab. Wenn du ihn nicht angefordert hast, ignoriere diese Nachricht.`,
  },
};

export function codeMail(to: string, code: string, language: Language): Mail {
  const {subject, advice} = WORDS[language];
  return {to, subject, text: `${subject}:\n\n${code}\n\n${advice}\n`};
}
