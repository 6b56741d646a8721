import type { Order } from '@/server/database/schema.types';
import { describeOrderedPaint } from '@/server/orders/describe-ordered-paint';

/** Characters that a terminal executes, or that break or reorder a line. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Control}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

function escapeTerminalText(text: string): string {
  return text.replace(
    UNSAFE_CHARACTER_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Every line of the buyer's text is indented, so none can pass for another order's first line. */
export function formatOrder(order: Order): string {
  const lines = [
    `${order.orderNumber}  ${order.createdAt.toISOString()}`,
    `  Paint:    ${describeOrderedPaint(order)}`,
    `  Ship to:  ${order.name}`,
    `            ${order.line1}`,
    `            ${order.city}, ${order.region} ${order.postal}`,
    `  E-mail:   ${order.email}`,
  ];
  return lines.map(escapeTerminalText).join('\n');
}
