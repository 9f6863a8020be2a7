import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

export type ApiMutation<Variables, Result> = UseMutationResult<Result, Error, Variables>;

/** Wraps a write. Whether it succeeds or not, all that is on screen is then fetched again. */
export function useApiMutation<Variables, Result>(
  sendRequest: (variables: Variables) => Promise<{ data: Result }>,
  onSuccess?: (result: Result) => unknown,
): ApiMutation<Variables, Result> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess,
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
