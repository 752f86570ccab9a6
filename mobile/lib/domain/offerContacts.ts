import type { OfferContent } from '@/lib/api/generated';

type ContactFields = Pick<OfferContent, 'contactPhone' | 'contactEmail' | 'contactInstructions'>;

export interface Contact {
  label: string;
  url: string;
}

const NORTH_AMERICAN_NUMBER =
  /(?:\+?\b1[\s.-]?\(?|\(|\b)[2-9]\d\d\)?[\s.-]?\d{3}[\s.-]?\d{4}(?!\d)/;
const ANY_NUMBER = /\+?\d[\d\s().-]{5,}\d/;
const EMAIL_ADDRESS = /[\p{L}\d_%+-][\p{L}\d._%+'-]*@[\p{L}\d-]+(?:\.[\p{L}\d-]+)+/u;

/** Falls back to the first number in the instructions. An extension is shown and not dialled. */
export function findPhoneContact(offer: ContactFields): Contact | null {
  const label = offer.contactPhone ?? NORTH_AMERICAN_NUMBER.exec(offer.contactInstructions)?.[0];
  const number = label && (NORTH_AMERICAN_NUMBER.exec(label) ?? ANY_NUMBER.exec(label))?.[0];
  return label && number ? { label, url: `tel:${number.replace(/[^+\d]/g, '')}` } : null;
}

/** Falls back to the first address in the instructions. */
export function findEmailContact(offer: ContactFields, subject: string): Contact | null {
  const label = offer.contactEmail ?? EMAIL_ADDRESS.exec(offer.contactInstructions)?.[0];
  if (!label) return null;
  const recipient = label.split('@').map(encodeURIComponent).join('@');
  return { label, url: `mailto:${recipient}?subject=${encodeURIComponent(subject)}` };
}
