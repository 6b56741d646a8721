import { US_REGION_NAMES } from '@/constants/us-regions';
import { CONTACT } from '@/test/create-order';
import { contactSchema } from '@/utils/orders/contact-schema';

describe('contactSchema', () => {
  it.each([
    ['name', 'Zoë O’Neil 🎨', 'Zoë O’Neil 🎨'],
    ['name', 'Zoe\u0308 👩‍🎨', 'Zoe\u0308 👩‍🎨'],
    ['name', '\u202A Ada Park\u202C\n', 'Ada Park'],
    ['region', 'ca', 'CA'],
    ['region', 'California', 'CA'],
    ['region', 'Calif.', 'CA'],
    ['region', ' new  york ', 'NY'],
    ['region', 'N.Y.', 'NY'],
    ['region', 'Washington DC', 'DC'],
    ['region', 'Washington', 'WA'],
    ['region', 'Hawaiʻi', 'HI'],
    ['postal', '02134-1234', '02134-1234'],
    ['postal', '02134 1234', '02134-1234'],
    ['postal', '02134–1234', '02134-1234'],
    ['postal', '02134 - 1234', '02134-1234'],
    ['postal', '021341234', '02134-1234'],
    ['postal', '02134-', '02134'],
    ['postal', '０２１３４', '02134'],
    ['email', ' A@Example.com ', 'A@Example.com'],
    ['email', "o'neil+paint@example.co.uk\u200B", "o'neil+paint@example.co.uk"],
  ])('parses %s %j as %j', (field, text, expected) => {
    const actual = contactSchema.parse({ ...CONTACT, [field]: text });

    expect(actual[field]).toBe(expected);
  });

  it.each([
    ['name', '  ', 'Enter your name.'],
    ['name', undefined, 'Enter your name.'],
    ['name', 'a'.repeat(101), 'Use 100 characters or fewer.'],
    ['name', 'Ada\u001B[2JPark', 'Retype this without line breaks or hidden characters.'],
    ['name', 'Ada \uD83C', 'Retype this without line breaks or hidden characters.'],
    ['line1', '12 Elm St\nApt 4', 'Retype this without line breaks or hidden characters.'],
    ['city', '', 'Enter your city.'],
    ['region', '', 'Enter your state.'],
    ['region', 'Ontario', 'Enter a US state, like CA.'],
    ['postal', '', 'Enter your ZIP code.'],
    ['postal', '2134', 'Enter a 5- or 9-digit ZIP code.'],
    ['postal', '02134-12', 'Enter a 5- or 9-digit ZIP code.'],
    ['email', '', 'Enter your e-mail address.'],
    ['email', 'ada@example', 'Enter an e-mail address like name@example.com.'],
  ])('rejects %s %j with one message', (field, text, message) => {
    const actual = contactSchema.safeParse({ ...CONTACT, [field]: text });

    expect(actual.error.issues).toMatchObject([{ path: [field], message }]);
  });

  it('maps every listed region name to its own code', () => {
    const mismatchedNames = Object.entries(US_REGION_NAMES).flatMap(([code, names]) =>
      [code, ...names].filter(
        (region) => contactSchema.parse({ ...CONTACT, region }).region !== code,
      ),
    );

    expect(mismatchedNames).toEqual([]);
  });
});
