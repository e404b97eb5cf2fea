import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { AudioOutput, OutputList } from '../../services/music';
import { applyTimeout } from '../../services/timeout';
import { usePolledQuery, type PolledResult } from '../system/usePolledQuery';
import { useShowToast } from '../ui/useShowToast';

const OUTPUTS_KEY = ['music', 'outputs'];

interface Outputs extends PolledResult<AudioOutput[]> {
  setOutputSelected: (outputId: string, isSelected: boolean) => void;
}

export function useOutputs({ listOutputs, setOutputs }: OutputList): Outputs {
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const result = usePolledQuery('music', OUTPUTS_KEY, listOutputs);
  const { mutate } = useMutation({
    scope: { id: 'musicOutputs' },
    mutationFn: (outputIds: string[]) => applyTimeout(setOutputs(outputIds)),
    onError: () => {
      showToast({ message: 'Couldn’t change the speakers. Try again.' });
      result.retryRequest();
    },
  });

  const setOutputSelected = (outputId: string, isSelected: boolean): void => {
    const outputs = (result.data ?? []).map((output) =>
      output.id === outputId ? { ...output, isSelected } : output,
    );
    const selectedIds = outputs.filter((output) => output.isSelected).map(({ id }) => id);
    if (selectedIds.length === 0) {
      showToast({ message: 'Choose another speaker first.' });
      return;
    }
    queryClient.setQueryData(OUTPUTS_KEY, outputs);
    mutate(selectedIds);
  };
  return { ...result, setOutputSelected };
}
