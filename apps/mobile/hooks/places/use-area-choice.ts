import { approximate, type Position } from '@dos/core/places/grid';
import { useRef, useState } from 'react';
import { useAccount } from '@/hooks/account/use-account';
import { locateApproximately, type LocateProblem } from './locate';

/** Receives an approximate position, and calls `done` once it has been kept. */
export type AreaReceiver = (position: Position, done: () => void) => void;

interface AreaChoice {
  isLocating: boolean;
  isPicking: boolean;
  /** Why the city picker opened by itself. */
  problem: LocateProblem | null;
  locate: () => Promise<void>;
  openPicker: () => void;
  closePicker: () => void;
  pick: (position: Position) => void;
}

/** The two ways to an area. When the device gives no position, the city picker takes over. */
export function useAreaChoice(onChoose: AreaReceiver): AreaChoice {
  const { locationOffset } = useAccount();
  const [step, setStep] = useState<'idle' | 'locating' | 'picking'>('idle');
  const [problem, setProblem] = useState<LocateProblem | null>(null);
  const attempts = useRef(0);

  function openPicker(reason: LocateProblem | null): void {
    attempts.current++;
    setProblem(reason);
    setStep('picking');
  }
  const closePicker = (): void => setStep('idle');

  return {
    isLocating: step === 'locating',
    isPicking: step === 'picking',
    problem,
    async locate() {
      const attempt = ++attempts.current;
      setStep('locating');
      const result = await locateApproximately(locationOffset);
      // A late answer must not replace a city that the user went on to choose.
      if (attempt !== attempts.current) return;
      if ('problem' in result) return openPicker(result.problem);
      setStep('idle');
      onChoose(result.position, () => undefined);
    },
    openPicker: () => openPicker(null),
    closePicker,
    pick: (position) => onChoose(approximate(position, locationOffset), closePicker),
  };
}
