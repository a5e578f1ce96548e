import pg from 'pg';

/** What row security lets a statement see. */
export interface Scope {
  userId: string | null;
  tenantIds: readonly string[];
  storeIds: readonly string[];
  roles: readonly string[];
}

export const NOBODY: Scope = { userId: null, tenantIds: [], storeIds: [], roles: [] };
export const SYSTEM = Symbol('system');
export type AnyScope = Scope | typeof SYSTEM;

const list = (values: readonly string[]): string => pg.escapeLiteral(`{${values.join(',')}}`);

export const enterScopeSql = (scope: AnyScope): string =>
  scope === SYSTEM
    ? 'set local role none'
    : `set local role latchway_app; set local app.user_id = ${pg.escapeLiteral(scope.userId ?? '')}; ` +
      `set local app.tenants = ${list(scope.tenantIds)}; set local app.stores = ${list(scope.storeIds)}; ` +
      `set local app.roles = ${list(scope.roles)}`;
