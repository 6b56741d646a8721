import type {
  OrderStage,
  SampleOrder,
  SubmissionFailure,
  SubmissionResult,
} from '@/types/order.types';
import { getOrderStage } from '@/utils/orders/order-stage';

export type PaymentProblem = SubmissionFailure['type'] | Exclude<OrderStage, 'paid' | 'shipped'>;

/** What the form reports. `lastResult` is that of its last tap on Pay, or null before the first. */
export function getPaymentProblem(
  lastResult: SubmissionResult | null,
  unpaidOrder: SampleOrder | undefined,
): PaymentProblem | null {
  const resultType = lastResult?.type;
  if (resultType && resultType !== 'responded' && resultType !== 'cancelled') return resultType;

  const stage = unpaidOrder && getOrderStage(unpaidOrder);
  if (!stage || stage === 'paid' || stage === 'shipped') return null;
  // An order that Pay has just created cannot have expired, so its failure is a decline.
  const wasDeclined =
    lastResult?.type === 'responded' && getOrderStage(lastResult.order) === 'closed';
  return wasDeclined ? 'declined' : stage;
}
