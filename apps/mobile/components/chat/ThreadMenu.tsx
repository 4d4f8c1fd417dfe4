import type { Person } from '@dos/core/api/common';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useSafetyMenu } from '@/hooks/use-safety';

interface Props {
  person: Person;
  /** The latest message from them. A report of it points the operator at the chat. */
  theirMessageId: string | undefined;
}

/** The header of a thread: who it is with, and reporting or blocking them. */
export function ThreadMenu({ person, theirMessageId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const items = useSafetyMenu({
    person,
    target: theirMessageId
      ? { type: 'message', id: theirMessageId }
      : { type: 'user', id: person.id },
    onBlocked: () => navigation.goBack(),
  });
  return (
    <>
      <HeaderOptions title={person.displayName}>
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
