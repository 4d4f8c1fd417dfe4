import type { DogProfile } from '../api/dogs';
import { tagsInGroup } from './temperament';

type Answers = Pick<DogProfile, 'temperament' | 'walkTimes' | 'isNeutered' | 'pace'>;

/** Those that settle the most reasons and cautions of fit come first. */
const IS_ANSWERED = {
  energy: (dog) => tagsInGroup(dog.temperament, 'energy').length > 0,
  walkTimes: (dog) => dog.walkTimes.length > 0,
  dogs: (dog) => tagsInGroup(dog.temperament, 'dogs').length > 0,
  isNeutered: (dog) => dog.isNeutered !== null,
  pace: (dog) => dog.pace !== null,
} satisfies Record<string, (dog: Answers) => boolean>;

export type Question = keyof typeof IS_ANSWERED;

/** What the profile leaves open, with the answer that would most improve its matches first. */
export function openQuestions(dog: Answers): Question[] {
  return (Object.keys(IS_ANSWERED) as Question[]).filter((question) => !IS_ANSWERED[question](dog));
}
