import { StartupError } from '../../startup';
import type { Feature } from '../types';
import { listLedgerViolations } from './ledgerChecks';

export const auditFeature: Feature = {
  routes: [],
  adminCommands: [
    {
      name: 'check-ledger',
      usage: 'check-ledger',
      async run(runtime) {
        const violations = await listLedgerViolations(runtime.poolAccess);
        if (violations.length > 0) throw new StartupError(violations.join('\n'));
        return 'The ledger and all balances agree.';
      },
    },
  ],
};
