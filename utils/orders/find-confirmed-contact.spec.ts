import { CONTACT, createOrder } from '@/test/create-order';
import { findConfirmedContact } from '@/utils/orders/find-confirmed-contact';

it('matches the contact of a paid order, however it was typed', () => {
  expect(findConfirmedContact([createOrder()], { ...CONTACT, region: 'massachusetts ' })).toEqual(
    CONTACT,
  );
});

it.each([
  ['was edited since', 'paid', { ...CONTACT, line1: '12 El' }],
  ['is incomplete', 'paid', { ...CONTACT, postal: '021' }],
  ['belongs to a failed order', 'failed', CONTACT],
])('returns null for a contact that %s', (_case, status, formValues) => {
  expect(findConfirmedContact([createOrder({ status })], formValues)).toBeNull();
});
