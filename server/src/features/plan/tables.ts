export interface SubscriptionTable {
  familyId: string;
  /** When the billing service is next asked whether Premium is still paid. */
  nextCheckAt: string;
}

declare module '../../db/tables' {
  interface Tables {
    subscriptions: SubscriptionTable;
  }
}
