import type { DogValues } from '@/stores/dogs/form-values';

/** A control for some of a dog's optional answers. The editor and the suggestions share them. */
export interface AnswerProps<Field extends keyof DogValues> {
  value: Pick<DogValues, Field>;
  onChange: (change: Partial<Pick<DogValues, Field>>) => void;
}
