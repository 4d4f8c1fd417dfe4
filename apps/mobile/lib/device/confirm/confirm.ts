import { t } from 'i18next';
import { Alert } from 'react-native';
import type { Question } from './question';

export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  destructive = true,
  also,
}: Question): Promise<boolean> {
  return new Promise((answer) =>
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => answer(false) },
        {
          text: confirmLabel,
          style: destructive ? 'destructive' : 'default',
          onPress: () => answer(true),
        },
        ...(also
          ? [
              {
                text: also.label,
                onPress: () => {
                  also.onChoose();
                  answer(true);
                },
              },
            ]
          : []),
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    ),
  );
}
