import { useState } from 'react';

import { getErrorMessage } from '../api/errorMessages';
import { ApiError } from '../api/errors';
import { useSignIn } from './useSignIn';

type CodeRequest = 'verify' | 'resend';

interface CodeNotice {
  kind: 'invalidCode' | 'verifyFailed' | 'resendFailed' | 'resent';
  message: string;
}

interface CodeEntry {
  code: string;
  notice: CodeNotice | null;
  pendingRequest: CodeRequest | null;
  /** Verifies the code as soon as it is complete. */
  changeCode: (code: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

export const CODE_LENGTH = 6;

/** The state of the screen on which the user enters the code that was sent to `email`. */
export function useCodeEntry(email: string): CodeEntry {
  const signIn = useSignIn();
  const [code, setCode] = useState('');
  const [notice, setNotice] = useState<CodeNotice | null>(null);
  const [pendingRequest, setPendingRequest] = useState<CodeRequest | null>(null);

  async function verifyCode(completeCode: string): Promise<void> {
    setNotice(null);
    setPendingRequest('verify');
    try {
      await signIn.verifyCode(email, completeCode);
    } catch (error) {
      const isCodeInvalid = error instanceof ApiError && error.code === 'invalid_code';
      setNotice({
        kind: isCodeInvalid ? 'invalidCode' : 'verifyFailed',
        message: getErrorMessage(error),
      });
      // A full input would ignore the next typed or pasted code.
      if (isCodeInvalid) setCode('');
    } finally {
      setPendingRequest(null);
    }
  }

  async function resendCode(): Promise<void> {
    setNotice(null);
    setPendingRequest('resend');
    try {
      await signIn.requestCode(email);
      setCode('');
      setNotice({ kind: 'resent', message: 'We sent you a new code.' });
    } catch (error) {
      setNotice({ kind: 'resendFailed', message: getErrorMessage(error) });
    } finally {
      setPendingRequest(null);
    }
  }

  function changeCode(newCode: string): void {
    if (pendingRequest || newCode === code) return;
    setCode(newCode);
    setNotice(null);
    if (newCode.length === CODE_LENGTH) void verifyCode(newCode);
  }

  return {
    code,
    notice,
    pendingRequest,
    changeCode,
    submitCode: () => verifyCode(code),
    resendCode,
  };
}
