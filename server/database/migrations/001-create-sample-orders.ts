import { sql, type Migration } from 'kysely';

/** One repeatable statement, because MySQL cannot roll back an interrupted migration. */
export const createSampleOrders: Migration = {
  async up(database) {
    await sql`
      create table if not exists sample_orders (
        id char(32) collate ascii_bin not null,
        order_number varchar(16) collate ascii_bin not null,
        idempotency_key varchar(255) collate ascii_bin,
        replaces_order_id char(32) collate ascii_bin,
        state varchar(20) collate ascii_bin not null,
        color_id varchar(200) not null,
        paint_brand varchar(200) not null,
        paint_name varchar(200) not null,
        paint_code varchar(200) not null,
        name varchar(100) not null,
        line1 varchar(200) not null,
        city varchar(100) not null,
        region char(2) not null,
        postal varchar(10) not null,
        email varchar(254) not null,
        amount_cents int unsigned not null,
        currency char(3) not null,
        checkout_attempt int unsigned not null,
        checkout_id varchar(255),
        checkout_url text,
        created_at datetime(3) not null,
        updated_at datetime(3) not null,
        primary key (id),
        unique key order_number_unique (order_number),
        unique key idempotency_key_unique (idempotency_key),
        key state_index (state, id)
      ) engine = InnoDB, character set utf8mb4 collate utf8mb4_bin
    `.execute(database);
  },
};
