import { useOpenQuestion } from './open-question';
import type { Question } from './question';

export async function confirm(question: Question): Promise<boolean> {
  const isConfirmed = await new Promise<boolean>((answer) =>
    useOpenQuestion.setState({ open: { ...question, answer } }),
  );
  useOpenQuestion.setState({ open: undefined });
  return isConfirmed;
}
