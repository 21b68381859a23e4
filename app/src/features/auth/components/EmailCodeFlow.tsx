import { useState } from 'react';

import type { ScreenHeaderProps } from '@/components/layout/ScreenHeader';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface EmailCodeFlowProps {
  header: ScreenHeaderProps;
  verifyCode(body: { email: string; code: string }): Promise<unknown>;
}

/** Asks for an e-mail address, sends a code to it, and passes both to `verifyCode`. */
export function EmailCodeFlow(props: EmailCodeFlowProps) {
  const [{ email, isSent }, setProgress] = useState({ email: '', isSent: false });
  if (isSent)
    return <CodeStep {...props} email={email} onChangeEmail={() => setProgress({ email, isSent: false })} />;
  return (
    <EmailStep
      header={props.header}
      email={email}
      onSent={(sentEmail) => setProgress({ email: sentEmail, isSent: true })}
    />
  );
}
