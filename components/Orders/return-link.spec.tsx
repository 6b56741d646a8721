import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
// eslint-disable-next-line import/order -- The testing library must first mock expo-linking.
import { router, Stack } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { unstable_settings } from '@/app/_layout';
import OrderSampleRoute from '@/app/order-sample';
import OrderRoute from '@/app/orders/[orderId]';
import OrdersRoute from '@/app/orders/index';
import { ORDER_DEEP_LINK_PREFIX } from '@/constants/sample-order';
import { ServicesContext } from '@/context/services-context';
import { orderContactStore } from '@/store/order-contact-store';
import { COLOR_ID, CONTACT } from '@/test/create-order';
import { createOrderResult, createOrderServices } from '@/test/create-order-services';

jest.mock('@/components/App/RootNavigator', () => ({}));
jest.mock('@/components/Icon/Icon');

const PAYABLE_RESULT = createOrderResult('paying', { checkoutUrl: 'https://checkout.test/1' });

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const listStackedRoutes = () =>
  screen.getRouterState().routes[0].state.routes.map(({ name }) => name);

/** Renders the native router, and taps Pay. As on iOS, the browser stays open over the active app. */
async function openPaymentPage() {
  const linkListeners = [];
  jest
    .spyOn(jest.requireMock('expo-linking'), 'addEventListener')
    .mockImplementation((_type, listener) => {
      linkListeners.push(listener);
      return { remove: () => linkListeners.splice(linkListeners.indexOf(listener), 1) };
    });
  const services = {
    ...(await createOrderServices()),
    haptics: { playFeedback: jest.fn() },
    links: { openBrowser: jest.fn(async () => undefined), closeBrowser: jest.fn() },
  };
  services.api.createOrder.mockResolvedValue(PAYABLE_RESULT);
  services.api.fetchOrder.mockResolvedValue(PAYABLE_RESULT);
  await orderContactStore.updateValue(() => CONTACT);
  const queryClient = new QueryClient();

  const Layout = () => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <Stack screenOptions={{ headerShown: false }} />
      </QueryClientProvider>
    </ServicesContext>
  );
  renderRouter({
    _layout: { default: Layout, unstable_settings },
    '(tabs)/_layout': () => <Stack />,
    '(tabs)/index': () => null,
    search: () => null,
    'order-sample': OrderSampleRoute,
    'orders/index': OrdersRoute,
    'orders/[orderId]': OrderRoute,
  });
  act(() => router.navigate('/search'));
  act(() => router.navigate(`/order-sample?colorId=${COLOR_ID}`));
  await act(async () => fireEvent.press(screen.getByLabelText('Pay $8.90')));
  await advanceTime(100);

  return {
    links: services.links,
    completePayment: () => services.api.fetchOrder.mockResolvedValue(createOrderResult('paid')),
    async openReturnLink(orderId = 'server-1') {
      const url = ORDER_DEEP_LINK_PREFIX + orderId;
      await act(() => Promise.all(linkListeners.map((listener) => listener({ url }))));
      await advanceTime(100);
    },
  };
}

it('shows one confirmation if the poll sees the payment before the link arrives', async () => {
  const { completePayment, openReturnLink } = await openPaymentPage();
  completePayment();

  await advanceTime(3100);
  expect(screen.getByText('Order confirmed')).toBeTruthy();
  await openReturnLink();

  expect(listStackedRoutes()).toEqual(['(tabs)', 'search', 'orders/[orderId]']);
});

it('shows one confirmation, with no form under it, if the link arrives first', async () => {
  const { completePayment, openReturnLink } = await openPaymentPage();
  completePayment();

  await openReturnLink();
  expect(screen.getByText('Order confirmed')).toBeTruthy();
  await advanceTime(3100);

  expect(listStackedRoutes()).toEqual(['(tabs)', 'search', 'orders/[orderId]']);
});

it('announces the confirmation to a screen reader', async () => {
  const { completePayment, openReturnLink } = await openPaymentPage();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  completePayment();

  await openReturnLink();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Order confirmed');
});

it('leads back to the same form if the link arrives without a payment', async () => {
  const { openReturnLink } = await openPaymentPage();
  await openReturnLink();

  fireEvent.press(screen.getByLabelText('Finish order'));
  await advanceTime(100);

  expect(listStackedRoutes()).toEqual(['(tabs)', 'search', 'order-sample']);
});

it.each([
  ['server-1', '/orders/server-1'],
  ['', '/orders'],
])('closes the browser when the link with id "%s" opens %s', async (orderId, expected) => {
  const { links, openReturnLink } = await openPaymentPage();

  await openReturnLink(orderId);

  expect(screen.getPathname()).toBe(expected);
  expect(links.closeBrowser).toHaveBeenCalledTimes(1);
});
