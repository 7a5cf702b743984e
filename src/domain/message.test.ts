import { createWhatsAppUrl } from './message';

describe('createWhatsAppUrl', () => {
  it('encodes ampersands, hashes, line breaks and emoji', () => {
    expect(createWhatsAppUrl('+393471234567', 'Cut & colour #2\n💅')).toBe(
      'whatsapp://send?phone=393471234567&text=Cut%20%26%20colour%20%232%0A%F0%9F%92%85',
    );
  });
});
