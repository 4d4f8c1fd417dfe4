import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { Loaded } from '@/components/layout/Loaded';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAllFriends } from '@/hooks/friends/use-friendships';
import { size } from '@/theme/tokens';
import { NameChips } from './NameChips';

interface Props {
  value: string[];
  onChange: (userIds: string[]) => void;
  error?: string;
}

export function InviteeField({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useAllFriends();
  const friends = query.data;

  // Someone who stops being a friend loses their chip, so could never be unticked.
  useEffect(() => {
    const kept = value.filter((id) => friends?.some(({ person }) => person.id === id) ?? true);
    if (kept.length < value.length) onChange(kept);
  }, [friends, value, onChange]);

  return (
    <Field
      label={t('walks.form.invite')}
      hint={friends?.length === 0 ? t('walks.form.noFriends') : undefined}
      error={error}
    >
      <Loaded query={query} skeleton={<Skeleton count={1} height={size.touch} />}>
        {(items) => (
          <NameChips
            options={items.map(({ person }) => ({ id: person.id, name: person.displayName }))}
            value={value}
            onChange={onChange}
          />
        )}
      </Loaded>
    </Field>
  );
}
