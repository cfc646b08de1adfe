import type { ListStatus } from '@inkgrove/domain';

/** The order in which a list is presented to other readers. */
export const STATUS_PRIORITY: readonly ListStatus[] = ['reading', 'read', 'want'];
