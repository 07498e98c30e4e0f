import type { Language } from '../../../domain/fields';

export interface CodeMessage {
  phone: string;
  code: string;
  language: Language;
  validMinutes: number;
}

export interface SmsGateway {
  /** The wording is the provider's, since Chinese carriers deliver only approved templates. */
  sendCode(message: CodeMessage): Promise<'sent' | 'throttled'>;
}
