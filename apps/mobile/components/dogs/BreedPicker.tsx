import { OTHER_BREED } from '@dos/core/breeds/catalogue';
import { breedLabel } from '@dos/core/breeds/label';
import type { BreedSuggestion } from '@dos/core/breeds/search';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useBreedSuggestions } from '@/hooks/dogs/use-breed-suggestions';
import { toggled } from '@/lib/toggled';
import { space } from '@/theme/tokens';
import { BreedOption } from './BreedOption';

interface Props {
  /** Breed ids. */
  value: readonly string[];
  /** `typed` is the search text, which names the breed when "Other" is chosen. */
  onChange: (ids: string[], typed: string) => void;
  /** Given this, "lab mix" and "lab x poodle" are offered as such, and chosen through it. */
  onChooseMix?: (breed: string, secondBreed: string | undefined) => void;
  onClose: () => void;
  /** Stays open and toggles breeds, instead of closing on the first. */
  multiple?: boolean;
}

function labelOf({ breed, secondBreed, isMix }: BreedSuggestion): string {
  return breedLabel({
    breed: breed.id,
    secondBreed: secondBreed?.id ?? null,
    breedOther: '',
    isMix,
  });
}

/** A sheet that searches the breeds. It is open for as long as it is rendered. */
export function BreedPicker({
  value,
  onChange,
  onChooseMix,
  onClose,
  multiple = false,
}: Props): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlatList<BreedSuggestion>>(null);
  const [typed, setTyped] = useState('');
  // Fixed on opening, so that rows do not jump from under the finger.
  const [chosenAtFirst] = useState(value);
  const query = typed.trim();
  const suggestions = useBreedSuggestions(query, chosenAtFirst, onChooseMix !== undefined);
  const role = multiple ? 'checkbox' : 'radio';

  function choose(id: string, ownWords = ''): void {
    if (multiple) {
      onChange(toggled(value, id), '');
    } else {
      onChange([id], ownWords);
      onClose();
    }
  }

  function accept({ breed, secondBreed, isMix }: BreedSuggestion): void {
    if (!isMix) return choose(breed.id);
    onChooseMix?.(breed.id, secondBreed?.id);
    onClose();
  }

  return (
    <Sheet
      visible
      tall
      title={t(multiple ? 'dogs.breedPicker.titleMany' : 'dogs.breedPicker.title')}
      onClose={onClose}
      footer={multiple && <Button label={t('common.done')} onPress={onClose} />}
    >
      <View style={styles.inset}>
        <TextField
          label={t('dogs.breedPicker.search')}
          placeholder={t('dogs.breedPicker.placeholder')}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            list.current?.scrollToOffset({ offset: 0, animated: false });
          }}
          onSubmitEditing={() => query && suggestions?.[0] && accept(suggestions[0])}
          autoFocus
          autoCorrect={false}
          autoCapitalize="words"
          returnKeyType="done"
          clearButtonMode="while-editing"
        />
      </View>
      <FlatList
        ref={list}
        data={suggestions}
        extraData={value}
        keyExtractor={labelOf}
        renderItem={({ item }) => (
          <BreedOption
            label={labelOf(item)}
            role={role}
            isChosen={!item.isMix && value.includes(item.breed.id)}
            onPress={() => accept(item)}
          />
        )}
        ListEmptyComponent={
          <Text variant="detail" colour="secondary" style={styles.none}>
            {suggestions && t('dogs.breedPicker.none', { query })}
          </Text>
        }
        ListFooterComponent={
          !suggestions || suggestions.some(({ breed }) => breed.id === OTHER_BREED) ? null : (
            <BreedOption
              label={
                query && !multiple
                  ? t('dogs.breedPicker.otherNamed', { query })
                  : t('dogs.breedPicker.other')
              }
              role={role}
              isChosen={multiple && value.includes(OTHER_BREED)}
              onPress={() => choose(OTHER_BREED, query)}
            />
          )
        }
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  none: { paddingHorizontal: space.xs, paddingVertical: space.lg },
});
