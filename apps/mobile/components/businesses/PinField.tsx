import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/components/forms/PickerField';
import type { PinState } from '@/hooks/businesses/use-listing-pin';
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
        return { value: '', hint: t('businesses.console.pin.followsAddress') };
      case 'finding':
        return { value: '', hint: t('businesses.console.pin.finding') };
      case 'failed':
        return { value: '', hint: failureMessage(state.error) };
      case 'found': {
        const { label, precision } = state.position;
        return { value: label, hint: t(`businesses.console.pin.precision.${precision}`) };
      }
      case 'outdated':
        return {
          value: t('businesses.console.pin.saved'),
          hint: state.found
            ? t('businesses.console.pin.foundElsewhere', { place: state.found.label })
            : t('businesses.console.pin.asksFirst'),
        };
      case 'saved':
      case 'placed':
        return {
          value: t(`businesses.console.pin.${state.kind}`),
          hint: t('businesses.console.pin.movable'),
        };
    }
  }

  return (
    <PickerField
      label={t('businesses.console.pin.label')}
      placeholder={t('businesses.console.pin.choose')}
      icon="map-outline"
      onPress={onPress}
      {...describe()}
    />
  );
}
