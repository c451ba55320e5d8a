import type { Account } from '@/types/sharing';

import { getFirstRow, type SqlExecutor } from './database';

export function findAccount(executor: SqlExecutor): Promise<Account | null> {
  return getFirstRow(
    executor,
    'SELECT user_id AS userId, handle, email, signed_in_at_ms AS signedInAtMs FROM account',
  );
}

export function replaceAccount(executor: SqlExecutor, account: Account): Promise<void> {
  return executor.runStatement(
    'REPLACE INTO account (id, user_id, handle, email, signed_in_at_ms) VALUES (1, ?, ?, ?, ?)',
    [account.userId, account.handle, account.email, account.signedInAtMs],
  );
}

export function deleteAccountRow(executor: SqlExecutor): Promise<void> {
  return executor.runStatement('DELETE FROM account');
}
