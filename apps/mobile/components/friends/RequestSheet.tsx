import type { Person } from '@dos/core/api/common';
import type { DogProfile } from '@dos/core/api/dogs';
import { fitHints, summariseFit } from '@dos/core/dogs/fit';
import { bestPair } from '@dos/core/friends/pairing';
import { REQUEST_REASONS, likeliestReason, type RequestReason } from '@dos/core/friends/reasons';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DogAvatar } from '@/components/dogs/DogAvatar';
import { FitLines } from '@/components/nearby/FitLines';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Inline';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useOwnListedDogs } from '@/hooks/friends/own-listed-dogs';
import { useFriendshipActions } from '@/hooks/friends/use-friendships';
import { useOwnDogs } from '@/hooks/nearby/use-own-dogs';
import { today } from '@/lib/i18n/dates';
import type { IconName } from '@/theme/icons';

const REASON_ICONS: Record<RequestReason, IconName> = {
  'walk-together': 'walk',
  play: 'tennisball',
  'calm-company': 'leaf',
  'puppy-socialising': 'paw',
};

export interface Recipient {
  person: Person;
  /** Those of their dogs that the request could name. */
  dogs: [DogProfile, ...DogProfile[]];
}

interface Props extends Recipient {
  onClose: () => void;
}

/** The second tap of a request: choosing a reason sends it. */
export function RequestSheet({ person, dogs, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { request } = useFriendshipActions(person, null);
  const ownDogs = useOwnListedDogs();
  const soughtFor = useOwnDogs().seeking.map(({ id }) => id);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const pair = bestPair<DogProfile>(dogs, ownDogs, [chosenIds, soughtFor], today());
  const [ours, theirs = dogs[0]] = [pair?.ours, pair?.theirs];
  const likeliest = ours && likeliestReason([ours, theirs], today());
  const fit = summariseFit(fitHints(theirs, ours ? [ours] : [], today()));

  function send(reason?: RequestReason): void {
    request({ viaDogId: theirs.id, fromDogId: ours?.id, reason });
    onClose();
  }

  const choice = (
    label: string,
    options: DogProfile[],
    chosen: DogProfile,
    other: DogProfile,
  ): ReactNode =>
    options.length > 1 && (
      <Section title={label}>
        <Inline wrap="chips" role="radiogroup" aria-label={label}>
          {options.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              selected={id === chosen.id}
              onPress={() => setChosenIds([id, other.id])}
            />
          ))}
        </Inline>
      </Section>
    );

  return (
    <Sheet visible title={t('friends.request')} onClose={onClose}>
      {ours && (
        <>
          <Card>
            <Inline wrap gap="md">
              <Inline gap="xs">
                <DogAvatar dog={ours} size={48} />
                <DogAvatar dog={theirs} size={48} />
              </Inline>
              <Text strong style={styles.names}>
                {t('friends.pair', { first: ours.name, second: theirs.name })}
              </Text>
            </Inline>
            {fit.cautions.length + fit.reasons.length > 0 && <FitLines fit={fit} room={1} />}
          </Card>
          {choice(t('friends.ask.ownDog'), ownDogs, ours, theirs)}
          {choice(t('friends.ask.theirDog'), dogs, theirs, ours)}
        </>
      )}
      <Section
        title={t('friends.ask.reasons')}
        footer={t('friends.ask.hint', { name: person.displayName })}
      >
        <RowGroup>
          {REQUEST_REASONS.map((reason) => (
            <Row
              key={reason}
              kind="action"
              icon={REASON_ICONS[reason]}
              label={t(`friends.reason.${reason}`)}
              detail={reason === likeliest ? t('friends.ask.suggested') : undefined}
              onPress={() => send(reason)}
            />
          ))}
          <Row
            kind="action"
            icon="paper-plane"
            label={t('friends.ask.noReason')}
            onPress={() => send()}
          />
        </RowGroup>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({ names: { flexGrow: 1, flexShrink: 1 } });
