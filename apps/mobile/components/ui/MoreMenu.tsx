import { useState, type ComponentProps, type ReactNode } from 'react';
import type { MenuItem } from '@/hooks/ui/menu-item';
import { IconButton } from './IconButton';
import { MenuSheet } from './MenuSheet';

interface Props extends Omit<ComponentProps<typeof IconButton>, 'icon' | 'onPress'> {
  title: string;
  items: MenuItem[];
}

/** The three dots, with the menu that they open. */
export function MoreMenu({ title, items, ...button }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton {...button} icon="ellipsis-horizontal" onPress={() => setIsOpen(true)} />
      <MenuSheet title={title} visible={isOpen} onClose={() => setIsOpen(false)} items={items} />
    </>
  );
}
