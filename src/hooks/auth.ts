import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { jwtDecode } from 'jwt-decode';
import { useDispatch } from 'react-redux';

import { useDependencies } from '../context/DependenciesContext';
import { endSession, startSession } from '../features/sessionSlice';
import {
  acceptInvite,
  type AcceptInviteRequest,
  type CurrentMemberRead,
  type ForgotPasswordRequest,
  logIn,
  type LoginRequest,
  requestPasswordReset,
  resetPassword,
  type ResetPasswordRequest,
  signUp,
  type SignupRequest,
  type TokenPair,
} from '../services/generated';
import { getCurrentMemberOptions } from '../services/queries';
import { type ApiMutation, useApiMutation } from './useApiMutation';

/** Returns the function that signs the phone in with freshly issued tokens. */
function useStartSession(): (tokenPair: TokenPair) => Promise<void> {
  const { tokens } = useDependencies();
  const dispatch = useDispatch();
  return async tokenPair => {
    await tokens.saveTokens(tokenPair);
    const claims = jwtDecode<{ sub: string; branchIds: string[] }>(tokenPair.accessToken);
    dispatch(startSession({ memberId: claims.sub, branchId: claims.branchIds[0] }));
  };
}

export function useSignIn(): ApiMutation<LoginRequest, TokenPair> {
  return useApiMutation(body => logIn({ body }), useStartSession());
}

export function useSignUp(): ApiMutation<SignupRequest, TokenPair> {
  return useApiMutation(body => signUp({ body }), useStartSession());
}

export function useAcceptInvite(): ApiMutation<AcceptInviteRequest, TokenPair> {
  return useApiMutation(body => acceptInvite({ body }), useStartSession());
}

export function useRequestPasswordReset(): ApiMutation<ForgotPasswordRequest, void> {
  return useApiMutation(body => requestPasswordReset({ body }));
}

export function useResetPassword(): ApiMutation<ResetPasswordRequest, TokenPair> {
  return useApiMutation(body => resetPassword({ body }), useStartSession());
}

export function useSignOut(): () => Promise<void> {
  const { tokens } = useDependencies();
  const dispatch = useDispatch();
  return async () => {
    await tokens.revokeTokens();
    dispatch(endSession());
  };
}

export function useCurrentMemberQuery(): UseQueryResult<CurrentMemberRead> {
  return useQuery(getCurrentMemberOptions());
}
