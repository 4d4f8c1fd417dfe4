import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/layout/Loaded';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDogsAtStake } from '@/hooks/account/use-leaving';

/** Who would lose which dog with this account. Nothing when no dog is shared. */
export function CarersAtStake(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Loaded query={useDogsAtStake()} skeleton={<Skeleton count={1} />}>
      {({ items }) =>
        items.length > 0 && (
          <Section
            title={t('account.settings.deletion.carers')}
            footer={t('account.settings.deletion.carersHint')}
          >
            <RowGroup>
              {items.map(({ id, name, coCarers }) => (
                <Row
                  key={id}
                  icon="paw"
                  label={name}
                  detail={coCarers.map(({ displayName }) => displayName).join(', ')}
                  onPress={() => navigation.navigate('Carers', { dogId: id })}
                />
              ))}
            </RowGroup>
          </Section>
        )
      }
    </Loaded>
  );
}
