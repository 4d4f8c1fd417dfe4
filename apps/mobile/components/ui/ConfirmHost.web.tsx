import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenQuestion } from '@/lib/device/confirm/open-question';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const { open } = useOpenQuestion();
  if (!open) return null;
  const { title, message, confirmLabel, cancelLabel, destructive = true, also, answer } = open;
  return (
    <Sheet visible title={title} onClose={() => answer(false)}>
      <Text>{message}</Text>
      <Stack gap="sm">
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'filled'}
          onPress={() => answer(true)}
        />
        {also && (
          <Button
            label={also.label}
            variant="tinted"
            onPress={() => {
              also.onChoose();
              answer(true);
            }}
          />
        )}
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="neutral"
          onPress={() => answer(false)}
        />
      </Stack>
    </Sheet>
  );
}
