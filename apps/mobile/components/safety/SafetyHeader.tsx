import type { Person } from '@dos/core/api/common';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useSafetyMenu, type SafetySubject } from '@/hooks/safety/use-safety';

interface Props extends Pick<SafetySubject, 'target'> {
  person: Person;
  /** Replaces the route's title. */
  title?: string;
}

/** A header whose menu reports what the screen shows, or blocks its author and leaves. */
export function SafetyHeader({ person, target, title }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const items = useSafetyMenu({ person, target, onBlocked: () => navigation.goBack() });
  return (
    <>
      <HeaderOptions title={title}>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.more')}
          onPress={() => setIsOpen(true)}
        />
      </HeaderOptions>
      <MenuSheet
        title={person.displayName}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        items={items}
      />
    </>
  );
}
