import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/components/forms/PickerField';
import type { PinState } from '@/hooks/use-listing-pin';
import { failureMessage } from '@/lib/api/failures';

interface Props {
  state: PinState;
  onPress: () => void;
}

/** Says where the address landed, and how precisely. */
export function PinField({ state, onPress }: Props): ReactNode {
  const { t } = useTranslation();

  function describe(): { value: string; hint: string } {
    switch (state.kind) {
      case 'empty':
        return { value: '', hint: t('business.pin.followsAddress') };
      case 'finding':
        return { value: '', hint: t('business.pin.finding') };
      case 'failed':
        return { value: '', hint: failureMessage(state.error) };
      case 'found': {
        const { label, precision } = state.position;
        return { value: label, hint: t(`business.pin.precision.${precision}`) };
      }
      case 'saved':
      case 'placed':
        return { value: t(`business.pin.${state.kind}`), hint: t('business.pin.movesWithAddress') };
    }
  }

  return (
    <PickerField
      label={t('business.pin.label')}
      placeholder={t('business.pin.choose')}
      icon="map-outline"
      onPress={onPress}
      {...describe()}
    />
  );
}
