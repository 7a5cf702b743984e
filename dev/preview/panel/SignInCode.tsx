import { useEffect, useState, type ReactNode } from 'react';
import { z } from 'zod';

import { useCodeRequests } from '../stand-ins/api-transport';

const messageSchema = z.object({ email: z.string(), code: z.string() });

interface CodeStatus {
  code: string | null;
  caption: string;
}

async function fetchLastCode(apiBaseUrl: string): Promise<CodeStatus> {
  const response = await fetch(`${apiBaseUrl}/dev/last-code`);
  const { email, code } = messageSchema.parse(await response.json());
  return { code, caption: `For ${email}` };
}

export function SignInCode({ apiBaseUrl }: { apiBaseUrl: string }): ReactNode {
  const { requestCount } = useCodeRequests();
  const [status, setStatus] = useState<CodeStatus>({
    code: null,
    caption: 'Sign in with any address. The code appears here instead of in an email.',
  });

  useEffect(() => {
    if (requestCount === 0) return;
    fetchLastCode(apiBaseUrl).then(setStatus, () =>
      setStatus({ code: null, caption: `No code from ${apiBaseUrl}. Is the server running?` }),
    );
  }, [apiBaseUrl, requestCount]);

  return (
    <>
      {status.code !== null && <output aria-label="Last sign-in code">{status.code}</output>}
      <p>{status.caption}</p>
    </>
  );
}
