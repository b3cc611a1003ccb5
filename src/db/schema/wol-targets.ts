import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const wolTargets = sqliteTable('wol_targets', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  mac: text('mac').notNull(),
  broadcastIp: text('broadcast_ip').notNull(),
  port: integer('port').notNull().default(9),
  /** The machine's own address, if known, which is polled after the packet is sent. */
  deviceIp: text('device_ip'),
});

export type WolTarget = typeof wolTargets.$inferSelect;
