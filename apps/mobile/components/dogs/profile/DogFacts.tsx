import type { Dog } from '@dos/core/api/dogs';
import { GROUPS_BY_IMPORTANCE, tagsInGroup } from '@dos/core/dogs/temperament';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TemperamentTags } from '@/components/dogs/TemperamentTags';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { neuteredText } from '@/hooks/dogs/detail-wording';
import { formatDay } from '@/lib/i18n/dates';
import { dotted } from '@/lib/i18n/dotted';
import { LivesWith } from './LivesWith';

/** How to approach the dog is at the top of the page. */
const GROUPS = GROUPS_BY_IMPORTANCE.filter((group) => group !== 'approach');

interface Props {
  dog: Dog;
}

export function DogFacts({ dog }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = GROUPS.map((group) => ({
    title: t(`dogs.temperamentGroup.${group}`),
    tags: tagsInGroup(dog.temperament, group),
  })).filter(({ tags }) => tags.length > 0);

  return (
    <>
      {dog.notes !== '' && (
        <Section title={t('dogs.profile.notes')}>
          <Card>
            <Text selectable>{dog.notes}</Text>
          </Card>
        </Section>
      )}
      {groups.length > 0 && (
        <Section title={t('dogs.editor.temperament')}>
          <Card>
            {groups.map(({ title, tags }) => (
              <Stack key={title} role="group" aria-label={title} gap="xs">
                <Text variant="footnote" colour="secondary">
                  {title}
                </Text>
                <TemperamentTags tags={tags} />
              </Stack>
            ))}
          </Card>
        </Section>
      )}
      <Section title={t('dogs.profile.details')}>
        <RowGroup>
          <Row
            icon={dog.sex}
            label={t('dogs.editor.sex')}
            value={dotted(t(`dogs.sex.${dog.sex}`), neuteredText(dog))}
          />
          <Row
            icon="paw"
            label={t('dogs.editor.size')}
            value={`${t(`dogs.size.${dog.size}`)}\n${t(`dogs.bothWeights.${dog.size}`)}`}
          />
          {!dog.isBirthDateEstimated && (
            <Row icon="gift" label={t('dogs.profile.born')} value={formatDay(dog.birthDate)} />
          )}
        </RowGroup>
      </Section>
      <LivesWith dog={dog} />
      <Section title={t('dogs.profile.owner')}>
        <RowGroup>
          <Row
            leading={<Avatar person={dog.owner} />}
            label={dog.owner.displayName}
            onPress={() => navigation.navigate('Person', { userId: dog.ownerId })}
          />
        </RowGroup>
      </Section>
    </>
  );
}
