import { dogsApi, type CaredDog } from '@dos/core/api/dogs';
import { editBetween, fieldsIn, pick } from '@dos/core/edits';
import { useState } from 'react';
import { useApiMutation } from '@/hooks/api/use-api';
import type { ConflictChoice } from '@/hooks/saving/conflicts';
import { currentIn } from '@/lib/api/failures';
import { showFailure } from '@/lib/toast';
import { conflictOver } from './answer-wording';
import { showDog } from './save';

type Answers = Partial<
  Pick<CaredDog, 'temperament' | 'walkTimes' | 'pace' | 'isNeutered' | 'hasDied'>
>;

interface DogChange {
  change: (fields: Answers, onSaved?: () => void) => void;
  isPending: boolean;
  choice: ConflictChoice | undefined;
}

interface Attempt {
  fields: Answers;
  onSaved?: () => void;
}

/** Saves one answer at once, outside the editor and its draft. */
export function useDogChange(dog: CaredDog): DogChange {
  const [clash, setClash] = useState<Attempt & { current: CaredDog }>();
  const { mutate, isPending } = useApiMutation(dogsApi.update, {
    onSuccess: showDog,
    onError: (error) => currentIn(error) ?? showFailure(error),
  });

  function send(from: CaredDog, attempt: Attempt): void {
    setClash(undefined);
    mutate(
      { params: { id: dog.id }, body: editBetween<Answers>(from, attempt.fields) },
      {
        onSuccess: () => attempt.onSaved?.(),
        onError: (error) => {
          const current = currentIn(error) as CaredDog | undefined;
          if (current) setClash({ ...attempt, current });
        },
      },
    );
  }

  return {
    change: (fields, onSaved) => send(dog, { fields, onSaved }),
    isPending,
    choice: clash && {
      conflicts: fieldsIn(clash.fields).map((field) =>
        conflictOver(field, { ...dog, ...clash.fields }, clash.current),
      ),
      resolve: (yielded) => {
        const fields = { ...clash.fields, ...pick(clash.current, yielded) };
        send(clash.current, { ...clash, fields });
      },
      dismiss: () => setClash(undefined),
    },
  };
}
