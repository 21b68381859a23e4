import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import { useState } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

import { getRequestTitle } from '../requestText';
import type { RetainRequest } from '../useRetainedRequests';
import { ApprovalForm } from './ApprovalForm';
import { RejectionForm } from './RejectionForm';

export interface DecisionTarget {
  request: ApprovalRequest;
  mode: 'approve' | 'reject';
}

interface DecisionSheetProps {
  target: DecisionTarget;
  onDecided: RetainRequest;
  onClose(): void;
}

export function DecisionSheet({ target, onDecided, onClose }: DecisionSheetProps) {
  const { t, formatInstant } = useLocale();
  const { family, members } = useOverview();
  const [mode, setMode] = useState(target.mode);
  const { request } = target;
  const member = members.find(({ id }) => id === request.memberId);
  if (!member) return null;

  const finishDecision: RetainRequest = (decidedRequest, actionId) => {
    onDecided(decidedRequest, actionId);
    onClose();
  };

  const time = formatInstant(request.doneAt ?? request.createdAt, family.timeZone);
  return (
    <Sheet
      title={getRequestTitle(request, t)}
      description={t('approvals.request.byline', { name: member.name, time })}
      onClose={onClose}
    >
      {mode === 'approve' ? (
        <ApprovalForm
          request={request}
          member={member}
          onDecided={finishDecision}
          onReject={() => setMode('reject')}
        />
      ) : (
        <RejectionForm request={request} member={member} onDecided={finishDecision} onCancel={onClose} />
      )}
    </Sheet>
  );
}
