import { createApiClient, readBody } from '../api/client';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';

interface SignInActions {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
}

/** Both actions reject with `ApiError`, or with `NetworkError` after at most 15 s. */
export function useSignIn(): SignInActions {
  const api = createApiClient(useServices());
  const { startSession } = useSession();
  return {
    async requestCode(email) {
      await api.POST('/auth/code', { body: { email } });
    },
    async verifyCode(email, code) {
      await startSession(await readBody(api.POST('/auth/verify', { body: { email, code } })));
    },
  };
}
