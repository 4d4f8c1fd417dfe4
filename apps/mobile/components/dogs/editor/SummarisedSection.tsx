import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/theme/icons';

interface Props {
  icon: IconName;
  title: string;
  summary: string;
  children: ReactNode;
}

/** A row that sums up some answers and opens them in a sheet. Each tap there goes into the draft. */
export function SummarisedSection({ icon, title, summary, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Row
        icon={icon}
        label={title}
        detail={summary}
        detailLines={1}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <Sheet
        title={title}
        visible={isOpen}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        {children}
        <Text variant="footnote" colour="secondary" centred>
          {t('dogs.editor.visibility')}
        </Text>
      </Sheet>
    </>
  );
}
