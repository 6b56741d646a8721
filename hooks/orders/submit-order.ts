import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import { refreshOrder, sendOrder, type OrderServices } from '@/hooks/orders/order-requests';
import { orderStore } from '@/store/order-store';
import type { OrderInput, SampleOrder, SubmissionResult } from '@/types/order.types';
import { getOrderStage, isOrderPaid } from '@/utils/orders/order-stage';
import { planOrderStep } from '@/utils/orders/plan-order-step';

interface Submission extends OrderServices {
  readonly input: OrderInput;
  readonly confirmRepeat: (recentOrder: SampleOrder) => Promise<boolean>;
}

/** A request outlives its screen, so a reopened form could otherwise race with it. */
const submissionMutex = new Mutex();

async function createOrder(
  submission: Submission,
  replacesOrderId?: string,
): Promise<SubmissionResult> {
  const draft: SampleOrder = {
    ...submission.input,
    id: createUuid(),
    createdAt: submission.clock.getNow().toISOString(),
    status: 'draft',
    replacesOrderId,
  };
  // Stored first, so that the key survives if the app is killed during the request.
  await orderStore.saveRecord(draft);
  return sendOrder(submission, draft);
}

async function resendOrder(submission: Submission, order: SampleOrder): Promise<SubmissionResult> {
  const result = await sendOrder(submission, order);
  const hasExpired =
    !!order.checkoutUrl && result.type === 'responded' && getOrderStage(result.order) === 'closed';
  return hasExpired ? runNextStep(submission) : result;
}

async function resolveOrder(submission: Submission, order: SampleOrder): Promise<SubmissionResult> {
  // Resending a draft that never arrived would order to the address that the buyer has corrected.
  // An order that the server has begun is resent, since only that completes it.
  const result = await (order.serverId ? sendOrder : refreshOrder)(submission, order);
  if (result.type === 'unknown-order') {
    await orderStore.deleteRecords([order.id]);
    return runNextStep(submission);
  }
  if (result.type !== 'responded' || isOrderPaid(result.order)) return result;
  const isStillProcessing = !!order.serverId && getOrderStage(result.order) === 'processing';
  return isStillProcessing ? result : runNextStep(submission);
}

async function runNextStep(submission: Submission): Promise<SubmissionResult> {
  const { input, clock, confirmRepeat } = submission;
  const step = planOrderStep(orderStore.listRecords(), input, clock.getNow());
  switch (step.action) {
    case 'confirm-repeat':
      return (await confirmRepeat(step.order)) ? createOrder(submission) : { type: 'cancelled' };
    case 'create':
      return createOrder(submission, step.replacesOrderId);
    case 'resend':
      return resendOrder(submission, step.order);
    case 'resolve':
      return resolveOrder(submission, step.order);
  }
}

/** Performs one tap on Pay. It rejects only if storage fails. */
export function submitOrder(submission: Submission): Promise<SubmissionResult> {
  return submissionMutex.runExclusive(() => runNextStep(submission));
}
