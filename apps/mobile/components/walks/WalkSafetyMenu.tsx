import type { Walk } from '@dos/core/api/walks';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useSafetyMenu } from '@/hooks/use-safety';

interface Props {
  walk: Walk;
}

/** Reports someone else's walk, or blocks its organiser. */
export function WalkSafetyMenu({ walk }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const items = useSafetyMenu({
    person: walk.organizer,
    target: { type: 'walk', id: walk.id },
    onBlocked: navigation.goBack,
  });
  return (
    <>
      <HeaderOptions>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.more')}
          onPress={() => setIsOpen(true)}
        />
      </HeaderOptions>
      <MenuSheet
        title={walk.title}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        items={items}
      />
    </>
  );
}
