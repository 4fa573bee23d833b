import { useRef } from 'react';
import { resetPassword } from '../api/accountApi';
import { ConnectionError } from '../api/errors';
import { joinOrganization, logIn, registerOrganization } from '../api/sessionApi';
import { useSession } from '../context/SessionContext';

/** The requests of the signed-out screens. All but resetPassword start a session. */
export default function useAuthentication() {
  const { publicHttpClient, startSession } = useSession();
  const hasUnconfirmedAttemptRef = useRef(false);

  /**
   * An attempt whose response was lost can have created the account. The API refuses its repeat
   * with repeatErrorCode, and a sign-in with the same credentials then completes it.
   */
  async function createAccount(sendRequest, fields, repeatErrorCode) {
    try {
      return await sendRequest(publicHttpClient, fields);
    } catch (error) {
      if (error instanceof ConnectionError) {
        hasUnconfirmedAttemptRef.current = true;
      }
      if (!hasUnconfirmedAttemptRef.current || error.code !== repeatErrorCode) {
        throw error;
      }
      const { email, password } = fields;
      return logIn(publicHttpClient, { email, password }).catch(() => Promise.reject(error));
    }
  }

  return {
    signIn: (fields) => logIn(publicHttpClient, fields).then(startSession),
    registerOrganization: (fields) =>
      createAccount(registerOrganization, fields, 'email_in_use').then(startSession),
    joinOrganization: (fields) =>
      createAccount(joinOrganization, fields, 'not_found').then(startSession),
    resetPassword: (fields) => resetPassword(publicHttpClient, fields),
  };
}
