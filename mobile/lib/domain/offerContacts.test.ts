import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { findEmailContact, findPhoneContact } from './offerContacts';

test.each([
  ['819 555-0100', 'tel:8195550100'],
  ['+1 (819) 555-0100', 'tel:+18195550100'],
  ['1-800-555-0100', 'tel:18005550100'],
  ['819.555.0100 poste 204', 'tel:8195550100'],
  ['555-0100', 'tel:5550100'],
])('contactPhone "%s" dials %s', (contactPhone, url) => {
  expect(findPhoneContact({ contactPhone, contactInstructions: '' })).toEqual({
    label: contactPhone,
    url,
  });
});

test('a number and an address are found in the instructions', () => {
  const offer = { contactInstructions: 'Call (819) 555-0100 or write to jobs@example.com.' };

  expect(findPhoneContact(offer)).toEqual({ label: '(819) 555-0100', url: 'tel:8195550100' });
  expect(findEmailContact(offer, '')?.label).toBe('jobs@example.com');
});

test('a date or a long reference in the instructions is not a contact', () => {
  const offer = { contactInstructions: 'Come on 2026-06-17 @ 7:00, reference 20260617001234.' };

  expect(findPhoneContact(offer)).toBeNull();
  expect(findEmailContact(offer, '')).toBeNull();
});

test('an address and a subject cannot add fields to the mailto URL', () => {
  const offer = { contactEmail: 'a?bcc=b@example.com', contactInstructions: '' };

  expect(findEmailContact(offer, 'R&D')?.url).toBe('mailto:a%3Fbcc%3Db@example.com?subject=R%26D');
});

test('a tel URL holds only digits, whatever contactPhone holds', () => {
  const suffixes = fc.string({ unit: fc.constantFrom(...'0123456789 ()+-.*#,;x') });
  fc.assert(
    fc.property(suffixes, (suffix) => {
      const offer = { contactPhone: `555-0100${suffix}`, contactInstructions: '' };
      expect(findPhoneContact(offer)?.url).toMatch(/^tel:\+?\d{7,}$/);
    }),
    PROPERTY_OPTIONS,
  );
});
