import type { Database } from '@/server/database/open-database';
import { findOrder, listOrders, updateOrder } from '@/server/database/order-queries';
import { formatOrder } from '@/server/operator/format-order';
import { normalizeOrderNumber } from '@/server/orders/order-number';

interface CommandResult {
  readonly exitCode: number;
  readonly output: string;
}

const USAGE = `Commands:
  list                 List the paid orders that have not shipped, oldest first
  ship <order number>  Mark one paid order as shipped`;

async function listPaidOrders(database: Database): Promise<CommandResult> {
  const orders = await listOrders(database, 'paid');
  const paragraphs = [...orders.map(formatOrder), `Orders to ship: ${orders.length}`];
  return { exitCode: 0, output: paragraphs.join('\n\n') };
}

async function shipOrder(database: Database, orderNumber: string): Promise<CommandResult> {
  const order = await findOrder(database, 'orderNumber', orderNumber);
  if (!order) return { exitCode: 1, output: `Order ${orderNumber} does not exist` };

  if (await updateOrder(database, order.id, ['paid'], { state: 'shipped' })) {
    return { exitCode: 0, output: `Order ${orderNumber} is marked as shipped` };
  }
  // With the state `paid`, a concurrent command shipped the order after the read above.
  const isShipped = order.state === 'shipped' || order.state === 'paid';
  const reason = isShipped ? 'has already shipped' : `is not paid (state: ${order.state})`;
  return { exitCode: 1, output: `Order ${orderNumber} ${reason}` };
}

export async function runOrderCommand(
  database: Database,
  [command, ...operands]: readonly string[],
): Promise<CommandResult> {
  if (command === 'list' && operands.length === 0) return listPaidOrders(database);
  if (command === 'ship' && operands.length === 1) {
    return shipOrder(database, normalizeOrderNumber(operands[0]));
  }
  return { exitCode: 2, output: USAGE };
}
