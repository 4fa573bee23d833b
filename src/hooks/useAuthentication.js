import { resetPassword } from '../api/accountApi';
import { joinOrganization, logIn, registerOrganization } from '../api/sessionApi';
import { useSession } from '../context/SessionContext';

/** The requests of the signed-out screens. All but resetPassword start a session. */
export default function useAuthentication() {
  const { publicHttpClient, startSession } = useSession();

  return {
    signIn: (fields) => logIn(publicHttpClient, fields).then(startSession),
    registerOrganization: (fields) =>
      registerOrganization(publicHttpClient, fields).then(startSession),
    joinOrganization: (fields) => joinOrganization(publicHttpClient, fields).then(startSession),
    resetPassword: (fields) => resetPassword(publicHttpClient, fields),
  };
}
