import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** A mobile number as E.164. Without a country code it is taken as Chinese. */
export function parsePhone(text: string): string | null {
  // Numbers pasted from a contact card carry invisible direction marks.
  const clean = text.normalize('NFKC').replace(/[\s()\p{Cf}]/gu, '');
  const phone = parsePhoneNumberFromString(clean, { defaultCountry: 'CN', extract: false });
  return phone?.isValid() ? phone.number : null;
}

export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  return phone.countryCallingCode === '86' ? phone.formatNational() : phone.formatInternational();
}
