import { OTHER_BREED, findBreed, type Breed } from '@dos/core/breeds/catalogue';
import { searchBreeds } from '@dos/core/breeds/search';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';
import { BreedOption } from './BreedOption';

interface Props {
  /** Breed ids. */
  value: readonly string[];
  /** `typed` is the search text, which names the breed when "Other" is chosen. */
  onChange: (ids: string[], typed: string) => void;
  onClose: () => void;
  /** Stays open and toggles breeds, instead of closing on the first. */
  multiple?: boolean;
}

/** Before a search, the breeds that were already chosen lead the popular ones. */
function breedsToOffer(query: string, chosenIds: readonly string[]): Breed[] {
  const chosen = query === '' ? chosenIds.flatMap((id) => findBreed(id) ?? []) : [];
  return [...new Set([...chosen, ...searchBreeds(query)])];
}

/** A sheet that searches the breeds. It is open for as long as it is rendered. */
export function BreedPicker({ value, onChange, onClose, multiple = false }: Props): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlatList<Breed>>(null);
  const [typed, setTyped] = useState('');
  // Fixed on opening, so that rows do not jump from under the finger.
  const [chosenAtFirst] = useState(value);
  const query = typed.trim();
  const breeds = breedsToOffer(query, chosenAtFirst);
  const role = multiple ? 'checkbox' : 'radio';

  function choose(id: string, ownWords = ''): void {
    if (multiple) {
      onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id], '');
    } else {
      onChange([id], ownWords);
      onClose();
    }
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
          onSubmitEditing={() => query && breeds[0] && choose(breeds[0].id)}
          autoFocus
          autoCorrect={false}
          autoCapitalize="words"
          returnKeyType="done"
          clearButtonMode="while-editing"
        />
      </View>
      <FlatList
        ref={list}
        data={breeds}
        extraData={value}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, name } }) => (
          <BreedOption
            label={name}
            role={role}
            isChosen={value.includes(id)}
            onPress={() => choose(id)}
          />
        )}
        ListEmptyComponent={
          <Text variant="detail" colour="secondary" style={styles.none}>
            {t('dogs.breedPicker.none', { query })}
          </Text>
        }
        ListFooterComponent={
          breeds.some(({ id }) => id === OTHER_BREED) ? null : (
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
