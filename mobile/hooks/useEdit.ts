import { useMutation } from '@tanstack/react-query';

import type { Edit } from '@/lib/operations/edit';

import { useAccount } from './useAccount';

/** A mutation that runs `operation` in one transaction. Local queries refresh by themselves. */
export function useEdit<Input = void, Result = void>(
  operation: (edit: Edit, input: Input) => Promise<Result>,
) {
  const account = useAccount();
  return useMutation({
    mutationFn: (input: Input) => account.edit((edit) => operation(edit, input)),
  });
}
